"""Who can use a conversation: non-members, new and former members, and children."""

import pytest

from sawa.models.circles import CircleRole
from sawa.models.users import UserStatus
from sawa.services.circles.membership import add_member
from tests.factories.users import create_circle, create_contact
from tests.threads import build_direct_id, get_refusal_code


@pytest.fixture(params=["outing", "circle", "direct"])
def member_thread(request, open_thread, session, user, contact, outing_id):
    """Each type of conversation that `user` is in."""
    conversation_ids = {
        "outing": f"outing_{outing_id}",
        "circle": f"circle_{create_circle(session, user).id}",
        "direct": build_direct_id(user, contact),
    }
    return open_thread(user, conversation_ids[request.param])


@pytest.fixture
def outsider_thread(open_thread, member_thread, outsider):
    return open_thread(outsider, member_thread.id)


@pytest.fixture
def parent_thread(open_thread, family):
    return open_thread(family.parent, f"circle_{family.circle.id}")


def remove_adult(as_user, family):
    path = f"/circles/{family.circle.id}/members/{family.adult.id}"
    as_user(family.parent).delete(path).raise_for_status()


def test_non_member_cannot_read(member_thread, outsider_thread):
    member_thread.send_message()

    assert outsider_thread.request_page().status_code == 404
    assert outsider_thread.request_conversation().status_code == 404


def test_non_member_cannot_write(member_thread, outsider_thread):
    message = member_thread.send_message()

    assert get_refusal_code(outsider_thread.request_message()) == "not_found"
    assert get_refusal_code(outsider_thread.add_reaction(message)) == "not_found"
    assert get_refusal_code(outsider_thread.mark_read(message)) == "not_found"
    assert get_refusal_code(outsider_thread.send_event("typing")) == "not_found"


def test_non_member_receives_no_event(member_thread, outsider_thread):
    member_thread.send_typing()
    member_thread.add_reaction(member_thread.send_message())

    assert outsider_thread.drain_events() == []


def test_direct_conversation_with_a_stranger_reveals_nothing(open_thread, user, outsider):
    thread = open_thread(outsider, build_direct_id(user, outsider))

    assert thread.request_conversation().status_code == 404
    assert get_refusal_code(thread.request_message()) == "not_found"


def test_direct_id_in_descending_order_is_not_found(open_thread, user, contact):
    lower_id, higher_id = sorted([user.id, contact.id])

    reply = open_thread(user, f"direct_{higher_id}_{lower_id}").request_message()

    assert get_refusal_code(reply) == "not_found"


def test_outing_with_the_id_of_a_circle_gives_no_access_to_it(
    open_thread, as_user, parent_thread, family, outsider
):
    as_user(outsider).create_outing(id=str(family.circle.id))
    parent_thread.send_message()

    assert open_thread(outsider, f"outing_{family.circle.id}").list_texts() == []


def test_invitee_can_chat_before_answering(open_thread, as_user, user, contact):
    conversation_id = f"outing_{as_user(user).create_outing([contact])}"

    open_thread(contact, conversation_id).send_message("What time?")

    assert open_thread(user, conversation_id).list_texts() == ["What time?"]


def test_declining_an_outing_leaves_its_conversation(open_thread, as_user, contact, outing_id):
    as_user(contact).answer_invitation(outing_id, is_accepted=False)

    assert open_thread(contact, f"outing_{outing_id}").request_page().status_code == 404


def test_new_member_sees_only_messages_sent_after_joining(
    open_thread, parent_thread, session, clock, family, outsider
):
    parent_thread.send_message("Before")
    clock.advance_time(minutes=1)
    add_member(session, family.circle.id, outsider.id, CircleRole.ADULT, clock.get_time())
    parent_thread.send_message("After")

    new_thread = open_thread(outsider, parent_thread.id)

    assert new_thread.list_texts() == ["After"]
    assert new_thread.get_conversation()["unreadCount"] == 1


def test_former_member_receives_nothing_new(open_thread, as_user, parent_thread, family):
    adult_thread = open_thread(family.adult, parent_thread.id)
    remove_adult(as_user, family)
    adult_thread.drain_events()

    parent_thread.send_typing()
    parent_thread.send_message()

    assert adult_thread.drain_events() == []
    assert adult_thread.request_page().status_code == 404


def test_messages_of_a_former_member_keep_their_name(open_thread, as_user, parent_thread, family):
    open_thread(family.adult, parent_thread.id).send_message()

    remove_adult(as_user, family)

    assert [user["displayName"] for user in parent_thread.get_page()["users"]] == ["Omar"]


def test_former_member_cannot_message_a_child_directly(open_thread, as_user, family):
    thread = open_thread(family.adult, build_direct_id(family.adult, family.child))
    thread.send_message()

    remove_adult(as_user, family)

    assert get_refusal_code(thread.request_message()) == "conversation_closed"


def test_child_chats_in_the_circle(open_thread, parent_thread, family):
    open_thread(family.child, parent_thread.id).send_message("Home from school")

    assert parent_thread.drain_texts() == ["Home from school"]


def test_child_chats_with_a_contact_only_after_approval(open_thread, as_user, family, outsider):
    thread = open_thread(outsider, build_direct_id(outsider, family.child))
    as_user(outsider).redeem_invite_code(as_user(family.child).issue_invite_code())
    assert get_refusal_code(thread.request_message()) == "not_found"

    as_user(family.parent).decide_only_approval()
    as_user(family.child).put(f"/contacts/{outsider.id}")

    assert thread.request_message()["type"] == "message"


def test_child_chats_in_an_outsiders_outing_only_after_approval(
    open_thread, as_user, session, family
):
    friend = create_contact(session, family.adult)
    outing_id = as_user(family.adult).create_outing([friend, family.child])
    thread = open_thread(family.child, f"outing_{outing_id}")
    assert get_refusal_code(thread.request_message()) == "not_found"

    as_user(family.parent).decide_only_approval()

    assert thread.request_message()["type"] == "message"


def test_pending_child_cannot_send(open_thread, session, family):
    family.child.status = UserStatus.PENDING_APPROVAL
    session.flush()

    reply = open_thread(family.child, f"circle_{family.circle.id}").request_message()

    assert get_refusal_code(reply) == "account_pending"
