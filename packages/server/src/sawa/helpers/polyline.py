"""Google's encoded polyline format, at Valhalla's precision."""

from collections.abc import Iterable

from valhalla.midgard.utils import decode_polyline

from sawa.helpers.geo import HasCoordinates, LatLng

POLYLINE_PRECISION = 6
CHUNK_BIT_COUNT = 5
CONTINUATION_BIT = 1 << CHUNK_BIT_COUNT
ASCII_OFFSET = 63
# At least two points. A point is two numbers; a number is up to five chunks, then a final one.
POLYLINE_PATTERN = r"^(([_-~]{0,5}[?-^]){2}){2,}$"


def parse_polyline(polyline: str) -> list[LatLng]:
    return [LatLng(*pair) for pair in decode_polyline(polyline, POLYLINE_PRECISION, "latlng")]


def encode_difference(difference: int) -> str:
    value = ~(difference << 1) if difference < 0 else difference << 1
    chunks = []
    while value >= CONTINUATION_BIT:
        chunks.append(CONTINUATION_BIT | value % CONTINUATION_BIT)
        value >>= CHUNK_BIT_COUNT
    return "".join(chr(chunk + ASCII_OFFSET) for chunk in [*chunks, value])


def encode_polyline(points: Iterable[HasCoordinates]) -> str:
    parts = []
    previous_lat = previous_lng = 0
    for point in points:
        lat = round(point.lat * 10**POLYLINE_PRECISION)
        lng = round(point.lng * 10**POLYLINE_PRECISION)
        parts += [encode_difference(lat - previous_lat), encode_difference(lng - previous_lng)]
        previous_lat, previous_lng = lat, lng
    return "".join(parts)
