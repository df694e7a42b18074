"""Pages of messages."""

from sawa.services.chat.history import PAGE_SIZE
from tests.factories.messages import create_messages


def test_pages_hold_each_message_once_while_new_ones_arrive(own_thread, session, contact):
    expected_texts = create_messages(session, contact, own_thread.id, PAGE_SIZE + 3)

    newer_page = own_thread.get_page()
    own_thread.send_message("Between two pages")
    older_page = own_thread.get_page(before=newer_page["nextCursor"])

    messages = newer_page["messages"] + older_page["messages"]
    assert [message["text"] for message in reversed(messages)] == expected_texts


def test_full_oldest_page_has_no_cursor(own_thread, session, contact):
    create_messages(session, contact, own_thread.id, PAGE_SIZE)

    assert own_thread.get_page()["nextCursor"] is None


def test_conversation_without_messages_has_an_empty_page(own_thread):
    assert own_thread.get_page() == {"messages": [], "users": [], "nextCursor": None}


def test_malformed_cursor_is_refused(own_thread):
    assert own_thread.request_page(before="yesterday").status_code == 422
