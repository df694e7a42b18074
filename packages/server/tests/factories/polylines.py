"""Encodes points as Valhalla does."""

from sawa.helpers.polyline import POLYLINE_PRECISION

CHUNK_BIT_COUNT = 5
CONTINUATION_BIT = 1 << CHUNK_BIT_COUNT
ASCII_OFFSET = 63


def encode_difference(difference):
    value = ~(difference << 1) if difference < 0 else difference << 1
    chunks = []
    while value >= CONTINUATION_BIT:
        chunks.append(CONTINUATION_BIT | value % CONTINUATION_BIT)
        value >>= CHUNK_BIT_COUNT
    return "".join(chr(chunk + ASCII_OFFSET) for chunk in [*chunks, value])


def encode_polyline(points):
    parts = []
    previous_lat = previous_lng = 0
    for point in points:
        lat = round(point.lat * 10**POLYLINE_PRECISION)
        lng = round(point.lng * 10**POLYLINE_PRECISION)
        parts += [encode_difference(lat - previous_lat), encode_difference(lng - previous_lng)]
        previous_lat, previous_lng = lat, lng
    return "".join(parts)
