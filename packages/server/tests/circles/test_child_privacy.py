"""Reads every GET route as users outside a child's circle, while the child shares a trip."""

import re
from uuid import uuid4

import pytest

from sawa.application import build_api
from sawa.models.photos import ProfilePhoto
from tests.factories.errands import create_errand
from tests.factories.users import add_circle_member, connect_contacts, create_user, save_row
from tests.sockets import drain_events, open_socket

CHILD_LATITUDE = 36.123456
PHOTO_CONTENT = b"photo-of-the-child"
READ_PATHS = [path for path, methods in build_api().openapi()["paths"].items() if "get" in methods]


def leave_unrelated(session, as_user, family, viewer, outing_id):
    pass


def request_membership(session, as_user, family, viewer, outing_id):
    code = as_user(family.parent).issue_invite_code(family.circle)
    as_user(viewer).redeem_invite_code(code).raise_for_status()


def request_contact(session, as_user, family, viewer, outing_id):
    as_user(viewer).redeem_invite_code(as_user(family.child).issue_invite_code()).raise_for_status()


def invite_without_approval(session, as_user, family, viewer, outing_id):
    connect_contacts(session, family.adult, viewer)
    as_user(family.adult).invite_users(outing_id, [viewer]).raise_for_status()


def add_member(session, as_user, family, viewer, outing_id):
    add_circle_member(session, family.circle, viewer)
    as_user(family.adult).invite_users(outing_id, [viewer])
    as_user(viewer).answer_invitation(outing_id).raise_for_status()


def add_and_remove_member(session, as_user, family, viewer, outing_id):
    add_member(session, as_user, family, viewer, outing_id)
    as_user(family.parent).delete(f"/circles/{family.circle.id}/members/{viewer.id}")


def add_approved_contact(session, as_user, family, viewer, outing_id):
    connect_contacts(session, family.child, viewer)


def read_every_route(phone, resource_ids):
    paths = {
        re.sub(r"\{\w+\}", str(resource_id), path)
        for path in READ_PATHS
        for resource_id in resource_ids
    }
    return "".join(phone.get(path).text for path in paths)


@pytest.mark.parametrize(
    ("relate_viewer", "expected_facts"),
    [
        (leave_unrelated, set()),
        (request_membership, set()),
        (request_contact, set()),
        (invite_without_approval, set()),
        (add_and_remove_member, set()),
        (add_approved_contact, {"name"}),
        (add_member, {"name", "photo", "position"}),
    ],
)
def test_viewer_obtains_only_allowed_facts(
    client, session, as_user, family, relate_viewer, expected_facts
):
    viewer, child = create_user(session, "Victor"), as_user(family.child)
    family.child.photo_version = uuid4()
    save_row(session, ProfilePhoto(user_id=family.child.id, jpeg=PHOTO_CONTENT))
    create_errand(child, family.circle)
    outing_id = as_user(family.adult).create_outing([family.child])
    child.answer_invitation(outing_id)
    relate_viewer(session, as_user, family, viewer, outing_id)

    with open_socket(client, viewer) as socket:
        child.start_trip(outing_id, [family.parent, viewer])
        child.send_fix(lat=CHILD_LATITUDE).raise_for_status()
        received_text = str(drain_events(session, socket, viewer))
    received_text += read_every_route(
        as_user(viewer), [family.child.id, family.circle.id, outing_id]
    )

    facts = {"name": "Yara", "photo": PHOTO_CONTENT.decode(), "position": str(CHILD_LATITUDE)}
    assert {fact for fact, text in facts.items() if text in received_text} == expected_facts
