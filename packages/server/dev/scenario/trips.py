"""The scenario's steps for outings, sharing, driving and transit."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.sample_town.landmarks import CENTRAL_STATION, GRAND_AVENUE_EAST
from dev.scenario.api_client import ApiClient

ORIGIN: dict[str, Any] = GRAND_AVENUE_EAST._asdict()
DESTINATION = {"lat": CENTRAL_STATION.lat, "lng": CENTRAL_STATION.lng}
WEST_DEGREES = 270


def plan_outing(organiser: ApiClient, first_guest: ApiClient, second_guest: ApiClient) -> UUID:
    outing_id = uuid4()
    details: dict[str, Any] = {
        "kind": "meetup",
        "destLat": CENTRAL_STATION.lat,
        "destLng": CENTRAL_STATION.lng,
        "destName": CENTRAL_STATION.names.en,
        "startAt": datetime.now(UTC) + timedelta(hours=1),
        "shareMode": "trip",
    }
    organiser.call_operation("get_region")
    organiser.call_operation("search_places", query="central station", near=ORIGIN)
    organiser.call_operation("find_nearest_place", **ORIGIN)
    organiser.call_operation(
        "create_outing", id=outing_id, title="Lunch", inviteeIds=[first_guest.user_id], **details
    )
    organiser.call_operation("invite_users", outing_id, inviteeIds=[second_guest.user_id])
    organiser.call_operation("update_outing", outing_id, title="Dinner", **details)
    for guest in (first_guest, second_guest):
        guest.call_operation("list_outings")
        guest.call_operation("answer_invitation", outing_id, isAccepted=True)
    return outing_id


def start_trip(user: ApiClient, viewer: ApiClient, outing_id: UUID, travel_mode: str) -> UUID:
    share_id = uuid4()
    user.call_operation("get_travel_times", origin=ORIGIN, destination=DESTINATION)
    user.call_operation(
        "start_trip",
        id=share_id,
        outingId=outing_id,
        travelMode=travel_mode,
        shareMode="custom",
        customMinutes=30,
        audience=[viewer.user_id],
    )
    user.call_operation(
        "update_position", **ORIGIN, accuracyM=8, speedMps=0, heading=0, at=datetime.now(UTC)
    )
    user.call_operation("list_own_shares")
    viewer.call_operation("list_visible_shares")
    viewer.call_operation("get_outing", outing_id)
    return share_id


def drive_to_outing(driver: ApiClient, viewer: ApiClient, outing_id: UUID) -> None:
    share_id = start_trip(driver, viewer, outing_id, "drive")
    plan = driver.call_operation(
        "plan_route", origin=ORIGIN, destination=DESTINATION, travelMode="drive"
    )
    driver.call_operation("refresh_route_conditions", polyline=plan["polyline"])
    road_point: dict[str, Any] = ORIGIN | {"id": uuid4(), "heading": WEST_DEGREES}
    report = driver.call_operation("file_report", **road_point, type="hazard")
    viewer.call_operation("vote_on_report", report["id"], isConfirmed=True)
    now = datetime.now(UTC)
    reading = road_point | {"speedMps": 9, "at": now, "offsetMeters": 500, "remainingMeters": 500}
    driver.call_operation("upload_traffic_samples", readings=[reading])
    driver.call_operation("update_share", share_id, endsAt=now + timedelta(hours=1))
    driver.call_operation("pause_share", share_id)
    driver.call_operation("declare_arrival", outing_id)


def ride_to_outing(rider: ApiClient, viewer: ApiClient, outing_id: UUID) -> None:
    share_id = start_trip(rider, viewer, outing_id, "transit")
    choices = rider.call_operation("search_itineraries", origin=ORIGIN, destination=DESTINATION)
    trip_id = uuid4()
    legs = choices["itineraries"][0]["legs"]
    rider.call_operation("start_transit_trip", id=trip_id, shareId=share_id, legs=legs)
    now = datetime.now(UTC)
    rider.call_operation(
        "report_transit_progress", trip_id, legIndex=1, currentStopIndex=0, etaSeconds=600, at=now
    )
    rider.call_operation("finish_transit_trip", trip_id)
    rider.call_operation("switch_to_walking", share_id)
    rider.call_operation("stop_share", share_id)
    rider.call_operation("leave_outing", outing_id)


def walk_to_saved_destination(walker: ApiClient, viewer: ApiClient) -> None:
    trip_id = uuid4()
    walker.call_operation(
        "save_destination",
        **ORIGIN,
        name="Grand Avenue",
        travelMode="walk",
        audience=[viewer.user_id],
    )
    walker.call_operation("get_saved_destination")
    walker.call_operation("start_home_trip", id=trip_id, title="Heading home", destName="Home")
    walker.call_operation("declare_arrival", trip_id)
    viewer.call_operation("list_ended_shares")
    walker.call_operation("delete_saved_destination")
