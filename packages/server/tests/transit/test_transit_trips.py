"""A rider's progress, and who learns of it."""

from uuid import UUID, uuid4

import pytest

from sawa.jobs.estimates import refresh_estimates
from sawa.models.transit_trips import TransitTrip
from sawa.services.estimates import Estimate, record_estimates
from sawa.services.transit.trips import delete_finished_transit_trips
from tests.factories.feeds import build_feed_files, read_timetable, search_itineraries
from tests.factories.users import create_device_session
from tests.phones import DESTINATION, get_refusal
from tests.rows import count_rows, run_periodic_service
from tests.sockets import drain_events, open_socket


@pytest.fixture(scope="module")
def legs(tmp_path_factory):
    """A walk, line 1 through stops A, B and C, and a walk."""
    timetable = read_timetable(tmp_path_factory.mktemp("feed"), build_feed_files())
    (itinerary,) = search_itineraries(timetable, "A", "C")
    return itinerary.model_dump(mode="json")["legs"]


@pytest.fixture
def rider(as_user, user):
    return as_user(user)


@pytest.fixture
def viewer(as_user, contact):
    return as_user(contact)


@pytest.fixture
def share_id(rider, contact, outing_id):
    return rider.start_trip(outing_id, [contact], travelMode="transit")["id"]


@pytest.fixture
def trip_id(rider, share_id, legs):
    trip_id = str(uuid4())
    rider.put("/transit-trips", id=trip_id, shareId=share_id, legs=legs).raise_for_status()
    return trip_id


def report_progress(phone, trip_id, **fields):
    body = {"legIndex": 1, "currentStopIndex": 0, "etaSeconds": 600, "at": phone.format_time()}
    return phone.put(f"/transit-trips/{trip_id}/progress", **body | fields)


def list_visible_rides(phone):
    shares = phone.get("/positions").json()
    return [(share["transitLine"], share["transitStopsRemaining"]) for share in shares]


def test_card_shows_reported_estimate(rider, viewer, user, outing_id, trip_id):
    report_progress(rider, trip_id, etaSeconds=840)

    assert viewer.get_participant(outing_id, user)["etaSeconds"] == 840


def test_estimate_is_not_routed_from_moving_vehicle(runtime, rider, user, outing_id, trip_id):
    report_progress(rider, trip_id, etaSeconds=840)
    rider.send_fix().raise_for_status()

    refresh_estimates(runtime)

    assert rider.get_participant(outing_id, user)["etaSeconds"] == 840


def test_delayed_job_does_not_erase_reported_estimate(
    session, clock, rider, user, outing_id, share_id, trip_id
):
    job_estimate = Estimate(UUID(share_id), None, clock.get_time(), origin=DESTINATION)
    report_progress(rider, trip_id, etaSeconds=840)

    record_estimates(session, [job_estimate], clock.get_time())
    session.flush()

    assert rider.get_participant(outing_id, user)["etaSeconds"] == 840


def test_audience_sees_line_and_stops_remaining(rider, viewer, trip_id):
    report_progress(rider, trip_id, currentStopIndex=1)

    assert list_visible_rides(viewer) == [("1", 1)]


def test_audience_is_told_to_refetch_at_each_stop(client, session, rider, contact, trip_id):
    with open_socket(client, contact) as socket:
        for stop_index in (0, 0, 1):
            report_progress(rider, trip_id, currentStopIndex=stop_index)
        events = drain_events(session, socket, contact, "resource.changed")

    assert [event["resources"] for event in events] == [["positions"], ["positions"]]


def test_attendee_outside_audience_cannot_read_line(rider, viewer, outing_id, share_id, trip_id):
    rider.patch(f"/shares/{share_id}", audience=[])

    report_progress(rider, trip_id).raise_for_status()

    assert list_visible_rides(viewer) == []
    outing_text = viewer.get(f"/outings/{outing_id}").text
    assert "transitLine" not in outing_text
    assert "transitStopsRemaining" not in outing_text


def test_attendee_outside_audience_receives_only_estimate(
    client, session, rider, contact, share_id, trip_id
):
    rider.patch(f"/shares/{share_id}", audience=[])

    with open_socket(client, contact) as socket:
        drain_events(session, socket, contact)
        report_progress(rider, trip_id)
        (event,) = drain_events(session, socket, contact)

    assert event.keys() == {"type", "outingId", "userId", "etaSeconds", "etaUpdatedAt"}


def test_line_is_cleared_when_rider_alights(rider, viewer, trip_id):
    report_progress(rider, trip_id)

    report_progress(rider, trip_id, legIndex=2, currentStopIndex=None)

    assert list_visible_rides(viewer) == [(None, None)]


def test_older_report_does_not_replace_newer_one(rider, viewer, trip_id):
    report_progress(rider, trip_id, currentStopIndex=1)

    report_progress(rider, trip_id, currentStopIndex=0, at=rider.format_time(seconds=-20))

    assert list_visible_rides(viewer) == [("1", 1)]


def test_report_dated_in_future_does_not_block_later_ones(rider, viewer, trip_id):
    report_progress(rider, trip_id, currentStopIndex=0, at=rider.format_time(days=365))

    report_progress(rider, trip_id, currentStopIndex=1)

    assert list_visible_rides(viewer) == [("1", 1)]


@pytest.mark.parametrize(
    "fields", [{"legIndex": 0}, {"legIndex": 3}, {"currentStopIndex": 3}, {"etaSeconds": -1}]
)
def test_report_outside_itinerary_returns_422(rider, trip_id, fields):
    assert get_refusal(report_progress(rider, trip_id, **fields)) == (422, "invalid_input")


def test_report_after_stop_sharing_is_refused(rider, share_id, trip_id):
    rider.delete(f"/shares/{share_id}")

    assert get_refusal(report_progress(rider, trip_id)) == (409, "share_closed")


def test_other_user_cannot_report_progress(viewer, trip_id):
    assert get_refusal(report_progress(viewer, trip_id)) == (404, "not_found")


def test_other_device_of_rider_cannot_report_progress(session, as_user, user, trip_id):
    create_device_session(session, user, "Tablet")

    assert get_refusal(report_progress(as_user(user, "Tablet"), trip_id)) == (404, "not_found")


def test_other_user_cannot_attach_trip_to_share(viewer, share_id, legs):
    response = viewer.put("/transit-trips", id=str(uuid4()), shareId=share_id, legs=legs)

    assert get_refusal(response) == (404, "not_found")


def test_other_user_cannot_reuse_trip_id(viewer, outing_id, trip_id, legs):
    share = viewer.start_trip(outing_id, travelMode="transit")

    response = viewer.put("/transit-trips", id=trip_id, shareId=share["id"], legs=legs)

    assert get_refusal(response) == (409, "conflict")


def test_other_user_cannot_finish_trip(rider, viewer, trip_id):
    viewer.delete(f"/transit-trips/{trip_id}")

    assert report_progress(rider, trip_id).status_code == 204


def test_replayed_start_keeps_progress(rider, viewer, share_id, trip_id, legs):
    report_progress(rider, trip_id, currentStopIndex=1)

    rider.put("/transit-trips", id=trip_id, shareId=share_id, legs=legs).raise_for_status()

    assert list_visible_rides(viewer) == [("1", 1)]


def test_new_itinerary_finishes_previous_trip(rider, share_id, trip_id, legs):
    rider.put("/transit-trips", id=str(uuid4()), shareId=share_id, legs=legs)

    assert get_refusal(report_progress(rider, trip_id)) == (404, "not_found")


def test_trip_continues_on_restarted_share(rider, viewer, contact, outing_id, trip_id, legs):
    share = rider.start_trip(outing_id, [contact], travelMode="transit")
    rider.put("/transit-trips", id=trip_id, shareId=share["id"], legs=legs)

    report_progress(rider, trip_id)

    assert list_visible_rides(viewer) == [("1", 2)]


def test_finishing_clears_line_and_estimate(rider, viewer, user, outing_id, trip_id):
    report_progress(rider, trip_id)

    rider.delete(f"/transit-trips/{trip_id}")

    assert list_visible_rides(viewer) == [(None, None)]
    assert viewer.get_participant(outing_id, user)["etaSeconds"] is None


def test_estimate_is_routed_after_switch_to_walking(
    runtime, rider, viewer, user, outing_id, share_id, trip_id
):
    rider.send_fix().raise_for_status()

    rider.post(f"/shares/{share_id}/walk")

    refresh_estimates(runtime)
    participant = viewer.get_participant(outing_id, user)
    assert participant["travelMode"] == "walk"
    assert participant["etaSeconds"] > 0


def test_repeated_switch_to_walking_succeeds(rider, share_id):
    rider.post(f"/shares/{share_id}/walk")

    assert rider.post(f"/shares/{share_id}/walk").status_code == 204


def test_other_user_cannot_switch_rider_to_walking(viewer, share_id):
    assert get_refusal(viewer.post(f"/shares/{share_id}/walk")) == (404, "not_found")


def test_purge_keeps_active_trip(runtime, session, trip_id):
    run_periodic_service(runtime, delete_finished_transit_trips)

    assert count_rows(session, TransitTrip) == 1


def test_purge_deletes_finished_trip(runtime, session, rider, trip_id):
    rider.delete(f"/transit-trips/{trip_id}")

    run_periodic_service(runtime, delete_finished_transit_trips)

    assert count_rows(session, TransitTrip) == 0


def test_purge_deletes_trip_of_stopped_share(runtime, session, rider, share_id, trip_id):
    rider.delete(f"/shares/{share_id}")

    run_periodic_service(runtime, delete_finished_transit_trips)

    assert count_rows(session, TransitTrip) == 0
