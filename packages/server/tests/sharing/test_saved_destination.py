"""SavedDestination: storing it, and who can read it."""

import pytest

from sawa.models.outings import Outing
from sawa.models.saved_destinations import SavedDestination
from sawa.models.shares import Position
from tests.factories.users import add_circle_member
from tests.home_trips import (
    ADDRESS,
    get_saved_destination,
    request_home_trip,
    save_destination,
    start_home_trip,
)
from tests.phones import DESTINATION, list_ids
from tests.rows import count_rows
from tests.sockets import drain_events, open_socket


@pytest.fixture
def owner(as_user, family):
    return as_user(family.adult)


def test_owner_reads_saved_destination(owner, family):
    save_destination(owner, [family.parent])

    assert get_saved_destination(owner) == {
        "name": ADDRESS,
        "lat": DESTINATION.lat,
        "lng": DESTINATION.lng,
        "travelMode": "walk",
        "audience": list_ids([family.parent]),
    }


def test_saving_again_replaces_destination_and_audience(owner, family):
    save_destination(owner, [family.parent])

    save_destination(owner, [family.child], name="3 Mill Lane")

    destination = get_saved_destination(owner)
    assert destination["name"] == "3 Mill Lane"
    assert destination["audience"] == list_ids([family.child])


@pytest.mark.parametrize("fields", [{"lat": 91}, {"name": " "}, {"name": "Two\nlines"}])
def test_invalid_destination_is_refused(owner, family, fields):
    assert save_destination(owner, [family.parent], **fields).status_code == 422


def test_contact_outside_circle_is_dropped_from_audience(as_user, user, contact):
    save_destination(as_user(user), [contact])

    assert get_saved_destination(as_user(user))["audience"] == []


def test_member_who_leaves_and_rejoins_is_not_in_audience(session, as_user, family):
    save_destination(as_user(family.child), [family.parent, family.adult])

    path = f"/circles/{family.circle.id}/members/{family.adult.id}"
    as_user(family.adult).delete(path).raise_for_status()
    add_circle_member(session, family.circle, family.adult)

    assert get_saved_destination(as_user(family.child))["audience"] == list_ids([family.parent])


def test_parent_cannot_read_destination_of_child(as_user, family):
    save_destination(as_user(family.child), [family.parent])

    assert get_saved_destination(as_user(family.parent)) is None


def test_viewer_receives_neither_address_nor_coordinates(client, session, as_user, owner, family):
    save_destination(owner, [family.parent], lat=36.987654)

    with open_socket(client, family.parent) as socket:
        request_home_trip(owner).raise_for_status()
        owner.send_fix().raise_for_status()
        events = drain_events(session, socket, family.parent)
    paths = ["/positions", "/outings", "/shares", "/conversations", "/circles"]
    received_text = str([events, *(as_user(family.parent).get(path).json() for path in paths)])

    assert "Heading home" in received_text
    assert ADDRESS not in received_text
    assert "36.987654" not in received_text


def test_deletion_erases_every_copy_of_coordinates(session, owner, family):
    start_home_trip(owner, [family.parent])

    owner.delete("/saved-destination").raise_for_status()

    assert [count_rows(session, table) for table in (SavedDestination, Outing, Position)] == [0] * 3


def test_deletion_leaves_other_users_destination(as_user, owner, family):
    save_destination(owner, [family.parent])

    as_user(family.parent).delete("/saved-destination").raise_for_status()

    assert get_saved_destination(owner)["name"] == ADDRESS


def test_account_deletion_erases_destination_and_home_trips(session, owner, family):
    start_home_trip(owner, [family.parent])

    owner.delete("/me").raise_for_status()

    assert [count_rows(session, table) for table in (SavedDestination, Outing)] == [0, 0]
