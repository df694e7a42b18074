"""The scenario's steps for chat history, errands and SOS."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from dev.scenario.api_client import ApiClient
from dev.scenario.trips import ORIGIN


def read_chat(user: ApiClient, conversation_id: str) -> None:
    user.call_operation("list_conversations")
    user.call_operation("get_conversation", conversation_id)
    user.call_operation("list_messages", conversation_id)


def run_errands(requester: ApiClient, taker: ApiClient, circle_id: UUID) -> None:
    completed_id, cancelled_id = uuid4(), uuid4()
    for errand_id in (completed_id, cancelled_id):
        requester.call_operation(
            "create_errand", id=errand_id, circleId=circle_id, text="Groceries", items=["Bread"]
        )
        taker.call_operation("list_errands")
        taker.call_operation("take_errand", errand_id)
    taker.call_operation("complete_errand", completed_id)
    taker.call_operation("release_errand", cancelled_id)
    requester.call_operation("cancel_errand", cancelled_id)


def send_sos(sender: ApiClient, recipient: ApiClient) -> None:
    sos_id = uuid4()
    location = ORIGIN | {"accuracyM": 8, "locatedAt": datetime.now(UTC)}
    sender.call_operation("start_sos", id=sos_id, location=location)
    recipient.call_operation("list_sos_events")
    recipient.call_operation("acknowledge_sos", sos_id)
    sender.call_operation("end_sos", sos_id, state="resolved")


def check_sos_delivery(sender: ApiClient, recipient: ApiClient) -> None:
    check_id = uuid4()
    sender.call_operation("start_sos_delivery_check", id=check_id)
    recipient.call_operation("report_sos_readiness", check_id, readiness="ready")
    sender.call_operation("get_latest_sos_delivery_check")
