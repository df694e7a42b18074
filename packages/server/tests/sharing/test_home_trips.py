"""Trips to a SavedDestination. The child travels, and only the parent is in the audience."""

import pytest

from sawa.models.outings import Outing
from sawa.services.saved_destinations.home_trips import delete_finished_home_trips
from tests.home_trips import request_home_trip, save_destination, start_home_trip
from tests.phones import get_refusal, list_ids
from tests.rows import count_rows, run_periodic_service
from tests.sockets import drain_events, drain_notifications, open_socket

DEPARTURE = {"type": "home_trip", "name": "Yara", "hasArrived": False}
ARRIVAL = DEPARTURE | {"hasArrived": True}


@pytest.fixture
def child(as_user, family):
    return as_user(family.child)


@pytest.fixture
def parent(as_user, family):
    return as_user(family.parent)


@pytest.fixture
def trip_id(child, family):
    return start_home_trip(child, [family.parent])


def send_arrival_fixes(phone):
    for _ in range(3):
        phone.clock.advance_time(seconds=15)
        phone.send_fix(distance_meters=20).raise_for_status()


@pytest.fixture
def finished_trip_id(clock, child, trip_id):
    clock.advance_time(minutes=5)
    send_arrival_fixes(child)
    return trip_id


def test_viewer_sees_position(parent, family, trip_id):
    assert parent.get_position(family.child) is not None


def test_viewer_is_notified_of_departure_and_arrival(client, session, family, finished_trip_id):
    assert drain_notifications(client, session, family.parent) == [DEPARTURE, ARRIVAL]


def test_member_outside_audience_sees_no_position(as_user, family, trip_id):
    assert as_user(family.adult).get("/positions").json() == []


def test_member_outside_audience_receives_no_event(client, session, child, family):
    with open_socket(client, family.adult) as socket:
        trip_id = start_home_trip(child, [family.parent])
        child.post(f"/outings/{trip_id}/arrive").raise_for_status()

        assert drain_events(session, socket, family.adult) == []


def test_viewer_cannot_read_outing(parent, trip_id):
    assert parent.get(f"/outings/{trip_id}").status_code == 404


def test_arrival_ends_outing(child, finished_trip_id):
    assert child.get_outing(finished_trip_id)["state"] == "ended"


def test_finished_trip_cannot_be_reopened(child, finished_trip_id):
    assert get_refusal(child.request_trip(finished_trip_id)) == (409, "outing_ended")


def test_stopping_share_ends_outing(child, trip_id):
    child.delete(f"/shares/{trip_id}")

    assert child.get_outing(trip_id)["state"] == "ended"


def test_invitation_is_refused(child, family, trip_id):
    assert child.invite_users(trip_id, [family.adult]).status_code == 403


def test_edit_is_refused(child, trip_id):
    assert child.update_outing(trip_id, destLat=35).status_code == 403


def test_second_share_is_refused(child, trip_id):
    assert child.request_trip(trip_id).status_code == 403


def test_trip_has_no_conversation(child, trip_id):
    assert [row["type"] for row in child.get("/conversations").json()] == ["circle"]


def test_replayed_start_notifies_once(client, session, child, family, trip_id):
    request_home_trip(child, id=trip_id).raise_for_status()

    assert drain_notifications(client, session, family.parent) == [DEPARTURE]


def test_replayed_start_does_not_reopen_stopped_trip(child, trip_id):
    child.delete(f"/shares/{trip_id}")

    request_home_trip(child, id=trip_id).raise_for_status()

    assert child.get("/shares").json() == []


def test_other_user_cannot_reuse_trip_id(parent, trip_id):
    assert request_home_trip(parent, id=trip_id).status_code == 409


def test_new_trip_replaces_running_one(child, trip_id):
    new_share = request_home_trip(child).json()

    assert [share["id"] for share in child.get("/shares").json()] == [new_share["id"]]


def test_audience_changed_during_trip_is_used_next_time(child, family, trip_id):
    child.patch(f"/shares/{trip_id}", audience=list_ids([family.adult]))

    assert request_home_trip(child).json()["audience"] == list_ids([family.adult])


def test_start_without_saved_destination_is_refused(child):
    assert request_home_trip(child).status_code == 404


def test_start_without_viewer_is_refused(child):
    save_destination(child, [])

    assert get_refusal(request_home_trip(child)) == (409, "audience_empty")


def test_purge_deletes_trip_25_hours_after_its_end(session, runtime, clock, finished_trip_id):
    clock.advance_time(hours=25)

    run_periodic_service(runtime, delete_finished_home_trips)

    assert count_rows(session, Outing) == 0


def test_purge_keeps_other_outings(session, runtime, clock, outing_id):
    clock.advance_time(days=3)

    run_periodic_service(runtime, delete_finished_home_trips)

    assert count_rows(session, Outing) == 1
