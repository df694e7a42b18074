"""The number of queries behind a list does not depend on the length of the list."""

from uuid import uuid4

import pytest
from sqlalchemy import event

from dev.scenario.api_client import ROUTES_BY_OPERATION_ID
from tests.factories.errands import create_errand
from tests.factories.users import (
    add_circle_member,
    create_circle,
    create_contact,
    create_device_session,
    create_user,
)
from tests.sos_phones import SosPhone
from tests.threads import build_direct_id

PATHS_WITHOUT_PARAMETERS = [
    path for method, path in ROUTES_BY_OPERATION_ID.values() if method == "GET" and "{}" not in path
]


@pytest.fixture
def circle(session, user):
    return create_circle(session, user)


@pytest.fixture
def extend_every_list(client, session, clock, open_thread, user, circle, outing_id):
    def extend_every_list():
        member = create_contact(session, user)
        add_circle_member(session, circle, member)
        add_circle_member(session, create_circle(session, member), user)
        create_device_session(session, user, str(uuid4()))
        own_phone, phone, applicant_phone = (
            SosPhone(client, clock, owner) for owner in (user, member, create_user(session))
        )
        applicant_phone.redeem_invite_code(own_phone.issue_invite_code(circle)).raise_for_status()
        own_phone.invite_users(outing_id, [member]).raise_for_status()
        new_outing_id = phone.create_outing([user])
        own_phone.answer_invitation(new_outing_id)
        own_phone.start_trip(new_outing_id, [member])
        own_phone.request_delivery_check().raise_for_status()
        phone.start_trip(new_outing_id, [user])
        phone.send_fix().raise_for_status()
        phone.start_sos()
        create_errand(phone, circle)
        for conversation_id in (f"circle_{circle.id}", build_direct_id(user, member)):
            thread = open_thread(member, conversation_id)
            thread.add_reaction(thread.send_message())

    return extend_every_list


def count_queries(engine, phone, path):
    statements = []

    def record_statement(statement, **_details):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    phone.get(path)
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_query_count_is_same_for_one_item_and_for_three(
    engine, as_user, user, circle, outing_id, extend_every_list
):
    item_paths = [f"/outings/{outing_id}", f"/conversations/circle_{circle.id}/messages"]
    paths = PATHS_WITHOUT_PARAMETERS + item_paths
    extend_every_list()
    expected_counts = {path: count_queries(engine, as_user(user), path) for path in paths}

    extend_every_list()
    extend_every_list()

    assert {path: count_queries(engine, as_user(user), path) for path in paths} == expected_counts
