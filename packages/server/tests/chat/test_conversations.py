"""The conversation list, unread counts and notifications."""

from sawa.services.chat.conversations import MAX_UNREAD_COUNT
from sawa.services.chat.notifications import MAX_PREVIEW_LENGTH
from tests.factories.messages import create_messages
from tests.factories.users import add_circle_member, create_circle
from tests.sockets import drain_notifications


def list_conversation_ids(phone):
    return [conversation["id"] for conversation in phone.get("/conversations").json()]


def list_previews(client, session, user):
    return [content["preview"] for content in drain_notifications(client, session, user)]


def test_list_omits_a_contact_without_messages(as_user, user, contact):
    assert list_conversation_ids(as_user(user)) == []


def test_list_omits_the_conversations_of_others(as_user, own_thread, outing_id, family, outsider):
    own_thread.send_message()

    assert list_conversation_ids(as_user(outsider)) == []


def test_list_starts_with_the_most_recent_activity(
    open_thread, own_thread, session, clock, user, outing_id
):
    circle_thread = open_thread(user, f"circle_{create_circle(session, user).id}")
    for thread in (own_thread, circle_thread):
        clock.advance_time(minutes=1)
        thread.send_message()

    expected_ids = [circle_thread.id, own_thread.id, f"outing_{outing_id}"]
    assert list_conversation_ids(own_thread.phone) == expected_ids


def test_list_omits_an_ended_outing_without_messages(as_user, user, outing_id):
    as_user(user).post(f"/outings/{outing_id}/end")

    assert list_conversation_ids(as_user(user)) == []


def test_chat_of_an_ended_outing_stays_open(open_thread, as_user, user, contact, outing_id):
    as_user(user).post(f"/outings/{outing_id}/end")

    message = open_thread(user, f"outing_{outing_id}").send_message("Thanks for coming")

    assert as_user(contact).get("/conversations").json()[0]["lastMessage"] == message


def test_outing_conversation_describes_its_outing(open_thread, user, contact, outing_id):
    conversation = open_thread(user, f"outing_{outing_id}").get_conversation()

    assert conversation["type"] == "outing"
    assert (conversation["refId"], conversation["title"]) == (outing_id, "Picnic")
    assert set(conversation["memberIds"]) == {str(user.id), str(contact.id)}


def test_unread_count_excludes_own_messages(own_thread, contact_thread):
    contact_thread.send_message()
    own_thread.send_message()

    assert own_thread.get_conversation()["unreadCount"] == 1


def test_list_counts_unread_messages_per_conversation(own_thread, session, contact, outing_id):
    expected_counts = {own_thread.id: 2, f"outing_{outing_id}": 3}
    for conversation_id, message_count in expected_counts.items():
        create_messages(session, contact, conversation_id, message_count)

    conversations = own_thread.phone.get("/conversations").json()

    assert {row["id"]: row["unreadCount"] for row in conversations} == expected_counts


def test_messages_after_the_read_marker_stay_unread(own_thread, contact_thread):
    first_message = contact_thread.send_message()
    contact_thread.send_message()

    own_thread.mark_read(first_message)

    assert own_thread.get_conversation()["unreadCount"] == 1


def test_read_marker_never_moves_backwards(own_thread, contact_thread):
    first_message = contact_thread.send_message()
    own_thread.mark_read(contact_thread.send_message())

    own_thread.mark_read(first_message)

    assert own_thread.get_conversation()["unreadCount"] == 0


def test_read_marker_never_passes_the_last_message(own_thread, contact_thread):
    contact_thread.send_message()
    own_thread.mark_read({"sentAt": "2099-01-01T00:00:00Z"})

    contact_thread.send_message()

    assert own_thread.get_conversation()["unreadCount"] == 1


def test_reading_is_not_announced_to_other_members(own_thread, contact_thread):
    own_thread.mark_read(contact_thread.send_message())

    assert contact_thread.drain_events() == []


def test_unread_count_stops_at_its_maximum(own_thread, session, contact):
    create_messages(session, contact, own_thread.id, MAX_UNREAD_COUNT + 1)

    assert own_thread.get_conversation()["unreadCount"] == MAX_UNREAD_COUNT


def test_offline_member_is_notified_of_the_newest_message(client, session, own_thread, contact):
    own_thread.send_message("First")
    own_thread.send_message("Second")

    assert drain_notifications(client, session, contact) == [
        {
            "type": "message_received",
            "conversationId": own_thread.id,
            "title": None,
            "name": "Nadia",
            "preview": "Second",
        }
    ]


def test_sender_is_not_notified(client, session, own_thread, user):
    own_thread.send_message()

    assert list_previews(client, session, user) == []


def test_notification_truncates_a_long_message(client, session, own_thread, contact):
    own_thread.send_message("x" * (MAX_PREVIEW_LENGTH + 1))

    assert list_previews(client, session, contact) == ["x" * MAX_PREVIEW_LENGTH + "…"]


def test_reading_withdraws_the_notification(client, session, own_thread, contact_thread, user):
    own_thread.mark_read(contact_thread.send_message())

    assert list_previews(client, session, user) == []


def test_reading_keeps_the_notification_of_a_later_message(
    client, session, own_thread, contact_thread, user
):
    first_message = contact_thread.send_message("First")
    contact_thread.send_message("Second")

    own_thread.mark_read(first_message)

    assert list_previews(client, session, user) == ["Second"]


def test_leaving_an_outing_withdraws_the_notification(
    client, session, as_user, user, contact, outing_id
):
    create_messages(session, user, f"outing_{outing_id}", 1)

    as_user(contact).post(f"/outings/{outing_id}/leave")

    assert list_previews(client, session, contact) == []


def test_declining_an_outing_withdraws_the_notification(
    client, session, as_user, user, contact, outing_id
):
    create_messages(session, user, f"outing_{outing_id}", 1)

    as_user(contact).answer_invitation(outing_id, is_accepted=False)

    assert list_previews(client, session, contact) == []


def test_leaving_one_of_two_common_circles_withdraws_its_notification(
    client, session, as_user, family
):
    add_circle_member(session, create_circle(session, family.parent), family.adult)
    create_messages(session, family.parent, f"circle_{family.circle.id}", 1)

    as_user(family.parent).delete(f"/circles/{family.circle.id}/members/{family.adult.id}")

    assert list_previews(client, session, family.adult) == []
