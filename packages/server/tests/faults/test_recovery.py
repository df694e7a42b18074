"""After each fault, no confirmed write is lost or duplicated, and the phones recover unaided."""

from datetime import UTC, datetime

from tests.polling import wait_until


def is_later(timestamp, start_time):
    return datetime.fromisoformat(timestamp) > start_time


def test_each_message_is_stored_once_and_in_order(outing_after_fault):
    conversation_id = outing_after_fault.conversation_id
    outing_after_fault.sender.queue_message(conversation_id, "After the fault")
    outing_after_fault.sender.wait_for_confirmations()

    page = outing_after_fault.viewer.get(f"/conversations/{conversation_id}/messages").json()

    texts = [message["text"] for message in reversed(page["messages"])]
    assert texts == ["Before the fault", "During the fault", "After the fault"]


def test_positions_resume(outing_after_fault):
    start_time = datetime.now(UTC)

    def list_new_positions():
        events = outing_after_fault.viewer.list_events("position")
        return [event for event in events if is_later(event["position"]["at"], start_time)]

    assert wait_until(list_new_positions)


def test_estimates_resume(outing_after_fault):
    start_time = datetime.now(UTC)

    def list_new_estimates():
        return [
            event
            for event in outing_after_fault.viewer.list_events("eta")
            if event["etaSeconds"] and is_later(event["etaUpdatedAt"], start_time)
        ]

    assert wait_until(list_new_estimates)


def test_log_holds_no_text_token_or_coordinate(stack, outing_after_fault):
    sender = outing_after_fault.sender
    token = sender.headers["Authorization"].removeprefix("Bearer ")
    private_values = ["the fault", token, str(sender.build_fix(300)["lat"])]

    log = stack.log_path.read_text()

    assert "start_trip" in log
    assert [value for value in private_values if value in log] == []
