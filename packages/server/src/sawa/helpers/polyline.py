"""Google's encoded polyline format, at Valhalla's precision."""

from valhalla.midgard.utils import decode_polyline

from sawa.helpers.geo import LatLng

POLYLINE_PRECISION = 6
# At least two points. A point is two numbers; a number is up to five chunks, then a final one.
POLYLINE_PATTERN = r"^(([_-~]{0,5}[?-^]){2}){2,}$"


def parse_polyline(polyline: str) -> list[LatLng]:
    return [LatLng(*pair) for pair in decode_polyline(polyline, POLYLINE_PRECISION, "latlng")]
