"""Describes a journey as the legs that the app shows."""

from datetime import UTC, datetime, timedelta
from itertools import pairwise

from sawa.helpers.geo import HasCoordinates
from sawa.helpers.walks import Walk
from sawa.schemas.base import GeoPoint
from sawa.schemas.transit import Itinerary, ItineraryLeg, RideLeg, RideStop, WalkLeg
from sawa.transit.choices import Journey, StopWalks
from sawa.transit.index import TimetableIndex
from sawa.transit.network import Ride
from sawa.transit.timetable import BOARDING_BUFFER_SECONDS


def build_itinerary(
    index: TimetableIndex,
    journey: Journey,
    walks: StopWalks,
    origin: HasCoordinates,
    destination: HasCoordinates,
) -> Itinerary:
    rides = [build_ride_leg(index, ride) for ride in journey]
    first_stop, last_stop = rides[0].stops[0], rides[-1].stops[-1]
    access_walk = walks.access[first_stop.id]
    departure_at = first_stop.departure_at - timedelta(
        seconds=access_walk.duration_seconds + BOARDING_BUFFER_SECONDS
    )
    legs: list[ItineraryLeg] = [
        build_walk_leg(origin, first_stop, access_walk, departure_at),
        rides[0],
    ]
    for previous_ride, ride in pairwise(rides):
        from_stop, to_stop = previous_ride.stops[-1], ride.stops[0]
        if from_stop.id != to_stop.id:
            walk = get_transfer_walk(index, from_stop.id, to_stop.id)
            legs.append(build_walk_leg(from_stop, to_stop, walk, from_stop.arrival_at))
        legs.append(ride)
    legs.append(
        build_walk_leg(last_stop, destination, walks.egress[last_stop.id], last_stop.arrival_at)
    )
    return Itinerary(departure_at=departure_at, arrival_at=legs[-1].arrival_at, legs=legs)


def get_transfer_walk(index: TimetableIndex, from_stop_id: str, to_stop_id: str) -> Walk:
    transfers = index.transfers[from_stop_id]
    transfer_index = transfers.to_stop_ids.index(to_stop_id)
    return Walk(transfers.walk_seconds[transfer_index], transfers.walk_meters[transfer_index])


def build_walk_leg(
    origin: HasCoordinates, destination: HasCoordinates, walk: Walk, departure_at: datetime
) -> WalkLeg:
    return WalkLeg(
        kind="walk",
        origin=GeoPoint(lat=origin.lat, lng=origin.lng),
        destination=GeoPoint(lat=destination.lat, lng=destination.lng),
        departure_at=departure_at,
        arrival_at=departure_at + timedelta(seconds=walk.duration_seconds),
        distance_meters=walk.distance_meters,
    )


def build_ride_leg(index: TimetableIndex, ride: Ride) -> RideLeg:
    description = index.trip_descriptions[ride.pattern_index][ride.trip_index]
    stops = [
        build_ride_stop(index, ride, position)
        for position in range(ride.board_position, ride.alight_position + 1)
    ]
    return RideLeg(
        kind="ride",
        **description._asdict(),
        departure_at=stops[0].departure_at,
        arrival_at=stops[-1].arrival_at,
        stops=stops,
    )


def build_ride_stop(index: TimetableIndex, ride: Ride, position: int) -> RideStop:
    pattern = index.network.patterns[ride.pattern_index]
    stop = index.stops[pattern.stop_ids[position]]
    arrival_time = pattern.arrival_times[position][ride.trip_index]
    departure_time = pattern.departure_times[position][ride.trip_index]
    return RideStop(
        id=stop.id,
        name=stop.name,
        lat=stop.lat,
        lng=stop.lng,
        arrival_at=datetime.fromtimestamp(arrival_time, UTC),
        departure_at=datetime.fromtimestamp(departure_time, UTC),
    )
