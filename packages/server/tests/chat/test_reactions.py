"""Adding and removing reactions."""

import pytest

from tests.threads import get_refusal_code


@pytest.fixture
def message(contact_thread):
    return contact_thread.send_message()


def test_reaction_is_delivered_to_the_other_member(own_thread, contact_thread, message, user):
    confirmation = own_thread.add_reaction(message, "❤️")

    assert contact_thread.drain_events("reaction") == [
        {
            "type": "reaction",
            "eventId": confirmation["eventId"],
            "conversationId": own_thread.id,
            "messageId": message["id"],
            "userId": str(user.id),
            "emoji": "❤️",
            "isAdded": True,
        }
    ]


def test_page_lists_user_ids_by_emoji(own_thread, contact_thread, message, user, contact):
    own_thread.add_reaction(message, "👍")
    contact_thread.add_reaction(message, "😂")

    assert own_thread.get_last_reactions() == {"👍": [str(user.id)], "😂": [str(contact.id)]}


def test_repeated_addition_counts_once(own_thread, message, user):
    own_thread.add_reaction(message)
    own_thread.add_reaction(message)

    assert own_thread.get_last_reactions() == {"👍": [str(user.id)]}


def test_removal_keeps_the_reactions_of_others(own_thread, contact_thread, message, contact):
    own_thread.add_reaction(message)
    contact_thread.add_reaction(message)

    own_thread.remove_reaction(message)

    assert own_thread.get_last_reactions() == {"👍": [str(contact.id)]}


def test_removal_of_an_absent_reaction_is_confirmed(own_thread, message):
    assert own_thread.remove_reaction(message)["isAdded"] is False


def test_emoji_outside_the_palette_is_refused(own_thread, message):
    assert get_refusal_code(own_thread.add_reaction(message, "🎉")) == "invalid_input"


def test_message_of_another_conversation_is_not_found(open_thread, message, user, outing_id):
    reply = open_thread(user, f"outing_{outing_id}").add_reaction(message)

    assert get_refusal_code(reply) == "not_found"
