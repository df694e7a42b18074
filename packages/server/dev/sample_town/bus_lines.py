"""The sample town's bus stops and lines. A stop is placed on the main road nearest to x and y."""

from typing import NamedTuple


class BusStop(NamedTuple):
    name: str
    x: float
    y: float


class ServiceHours(NamedTuple):
    start_time: str
    end_time: str
    headway_seconds: int


class BusLine(NamedTuple):
    name: str
    hours: ServiceHours
    stops: list[BusStop]


DAY_HOURS = ServiceHours("05:30:00", "23:00:00", headway_seconds=600)
NIGHT_HOURS = ServiceHours("23:00:00", "29:30:00", headway_seconds=1200)

CENTRAL_STATION = BusStop("Central Station", -640, 1020)
MARKET_STREET = BusStop("Market Street", -600, 540)
CLOCK_ROUNDABOUT = BusStop("Clock Roundabout", -530, 200)
TOWN_HALL = BusStop("Town Hall", -90, 200)
BRIDGE_STREET = BusStop("Bridge Street", 380, 200)
STAR_CINEMA = BusStop("Star Cinema", 820, 200)
UNIVERSITY_ROAD = BusStop("University Road", 1330, 200)

GRAND_AVENUE_STOPS = [
    BusStop("Coach Station", -1950, 480),
    BusStop("General Hospital", -1540, 350),
    BusStop("Botanical Garden", -1040, 210),
    CLOCK_ROUNDABOUT,
    TOWN_HALL,
    BRIDGE_STREET,
    STAR_CINEMA,
    UNIVERSITY_ROAD,
    BusStop("Eastgate Mall", 1820, 200),
]
STATION_ROAD_STOPS = [
    CENTRAL_STATION,
    MARKET_STREET,
    BusStop("Clock Roundabout South", -600, 120),
    BusStop("History Museum", -600, -230),
    BusStop("South Quay", -545, -740),
    BusStop("The Orchards", -440, -1140),
    BusStop("Jasmine Primary School", -900, -1150),
]
BRIDGE_STREET_STOPS = [
    BusStop("The Citadel", 335, 1520),
    BusStop("Hill Boulevard", 410, 1090),
    BusStop("Public Library", 445, 620),
    BusStop("Municipal Theatre", 455, 120),
    BusStop("Riverside", 470, -290),
    BusStop("South Bank", 520, -700),
    BusStop("South Market", 580, -1080),
    BusStop("Olympic Stadium", 1020, -1140),
]
LOOP_STOPS = [
    CENTRAL_STATION,
    BusStop("Pine Wood", -150, 1060),
    BusStop("Old Town North", 330, 1045),
    BusStop("Hill High School", 780, 985),
    BusStop("University", 1300, 960),
    BusStop("Lake Park East", 1360, 580),
    UNIVERSITY_ROAD,
    STAR_CINEMA,
    BRIDGE_STREET,
    TOWN_HALL,
    CLOCK_ROUNDABOUT,
    MARKET_STREET,
    CENTRAL_STATION,
]

BUS_LINES = [
    BusLine("1", DAY_HOURS, GRAND_AVENUE_STOPS),
    BusLine("2", DAY_HOURS, STATION_ROAD_STOPS),
    BusLine("3", DAY_HOURS, BRIDGE_STREET_STOPS),
    BusLine("4", DAY_HOURS, LOOP_STOPS),
    BusLine("N1", NIGHT_HOURS, GRAND_AVENUE_STOPS),
    BusLine("N2", NIGHT_HOURS, STATION_ROAD_STOPS),
    BusLine("N3", NIGHT_HOURS, BRIDGE_STREET_STOPS),
]
