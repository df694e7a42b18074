"""What a block and a deletion do to conversations."""

import pytest

from sawa.models.chat import Message
from tests.factories.users import create_contact
from tests.rows import count_rows
from tests.sockets import drain_notifications
from tests.threads import get_refusal_code


@pytest.fixture
def outing_threads(open_thread, as_user, session, user):
    """One outing's chat for its organiser, an invitee, and another invitee who is blocked."""
    blocker, blocked = create_contact(session, user, "Ines"), create_contact(session, user, "Rami")
    conversation_id = f"outing_{as_user(user).create_outing([blocker, blocked])}"
    as_user(blocker).put(f"/blocks/{blocked.id}").raise_for_status()
    threads = [open_thread(member, conversation_id) for member in (user, blocker, blocked)]
    for thread in threads:
        thread.drain_events()
    return dict(zip(["organiser", "blocker", "blocked"], threads, strict=True))


def test_block_closes_the_direct_conversation_for_both(own_thread, contact_thread, contact):
    own_thread.send_message()

    own_thread.phone.put(f"/blocks/{contact.id}")

    assert get_refusal_code(own_thread.request_message()) == "conversation_closed"
    assert get_refusal_code(contact_thread.request_message()) == "conversation_closed"


def test_block_looks_like_a_removed_contact(own_thread, contact_thread, contact, outing_id):
    own_thread.send_message()
    own_thread.phone.delete(f"/contacts/{contact.id}")
    expected_responses = (contact_thread.get_conversation(), contact_thread.get_page())

    own_thread.phone.put(f"/blocks/{contact.id}").raise_for_status()

    assert (contact_thread.get_conversation(), contact_thread.get_page()) == expected_responses


@pytest.mark.parametrize(("sender", "viewer"), [("blocker", "blocked"), ("blocked", "blocker")])
def test_block_stops_chat_events_in_an_outing(outing_threads, sender, viewer):
    outing_threads[sender].send_typing()
    outing_threads[sender].send_message()

    assert outing_threads[viewer].drain_events() == []


@pytest.mark.parametrize(("sender", "viewer"), [("blocker", "blocked"), ("blocked", "blocker")])
def test_block_hides_stored_messages_in_an_outing(outing_threads, sender, viewer):
    outing_threads[sender].send_message()

    assert outing_threads[viewer].list_texts() == []
    assert outing_threads[viewer].get_conversation()["lastMessage"] is None


def test_block_hides_reactions_in_an_outing(outing_threads):
    outing_threads["blocked"].add_reaction(outing_threads["organiser"].send_message())

    assert outing_threads["blocker"].drain_events("reaction") == []
    assert outing_threads["blocker"].get_last_reactions() == {}


def test_block_hides_nothing_from_other_members(outing_threads):
    outing_threads["blocker"].send_message("From Ines")
    outing_threads["blocked"].send_message("From Rami")

    assert outing_threads["organiser"].list_texts() == ["From Ines", "From Rami"]


def test_block_makes_phones_refetch_messages(own_thread, contact):
    own_thread.phone.put(f"/blocks/{contact.id}")

    events = own_thread.drain_events("resource.changed")

    assert any("messages" in event["resources"] for event in events)


def test_account_deletion_removes_only_that_users_messages(own_thread, contact_thread):
    contact_thread.send_message("Kept")
    own_thread.send_message("Removed")

    own_thread.phone.delete("/me").raise_for_status()

    assert contact_thread.list_texts() == ["Kept"]


def test_account_deletion_removes_message_notifications(client, session, own_thread, contact):
    own_thread.send_message()

    own_thread.phone.delete("/me").raise_for_status()

    assert drain_notifications(client, session, contact) == []


def test_conversation_with_a_deleted_account_is_read_only(own_thread, contact_thread):
    contact_thread.send_message()

    own_thread.phone.delete("/me").raise_for_status()

    assert contact_thread.get_conversation()["canSend"] is False


def test_messages_are_deleted_with_their_outing(open_thread, as_user, session, user):
    outing_id = as_user(user).create_outing()
    open_thread(user, f"outing_{outing_id}").send_message()

    as_user(user).post(f"/outings/{outing_id}/leave")

    assert count_rows(session, Message) == 0
