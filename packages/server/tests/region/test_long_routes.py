"""Routes that are longer than Valhalla's default limits."""

import osmium
import pytest
from osmium.osm.mutable import Node, Way

from sawa.helpers.geo import LatLng, compute_distance_meters
from sawa.models.outings import TravelMode
from sawa.region.files import RegionFiles
from sawa.region.tile_builder import build_tiles
from sawa.region.valhalla_process import run_temporary_router
from sawa.schemas.routing import DrivingSide

MOTORWAY_POINTS = [LatLng(34 + index / 100, 10.1) for index in range(300)]


def write_motorway_map(map_path):
    with osmium.SimpleWriter(map_path) as writer:
        for node_id, point in enumerate(MOTORWAY_POINTS, start=1):
            writer.add_node(Node(id=node_id, location=(point.lng, point.lat)))
        for way_id in range(1, len(MOTORWAY_POINTS)):
            writer.add_way(Way(id=way_id, nodes=[way_id, way_id + 1], tags={"highway": "motorway"}))


def test_edges_cover_drive_of_330_kilometres(tmp_path):
    files = RegionFiles(tmp_path)
    write_motorway_map(files.map_path)
    build_tiles(files, "Africa/Tunis", DrivingSide.RIGHT)
    origin, destination = MOTORWAY_POINTS[0], MOTORWAY_POINTS[-1]

    with run_temporary_router(files) as router:
        route = router.find_route(origin, destination, TravelMode.DRIVE)
        edges = router.list_route_edges(route.polyline)

    expected_meters = compute_distance_meters(origin, destination)
    assert sum(edge.length_meters for edge in edges) == pytest.approx(expected_meters, rel=0.01)
