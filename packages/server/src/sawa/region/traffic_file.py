"""Writes live speeds into Valhalla's traffic.tar, which a running Valhalla reads in place."""

import struct
import tarfile
from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path

import numpy

from sawa.adapters.valhalla_responses import KPH_PER_MPS

# An entry of index.bin: a tile's offset in the archive, its id and its size.
INDEX_ENTRY = struct.Struct("<QII")
# A tile's header, of which only the edge count is read. One record per edge follows it.
TILE_HEADER = struct.Struct("<16xI12x")
RECORD_TYPE = numpy.dtype("<u8")
# An edge id holds its tile's id in the low 25 bits, and its index in the tile above them.
TILE_ID_RANGE = 1 << 25
SPEED_UNIT_KPH = 2
FIRST_SUBSEGMENT_SPEED_SHIFT = 7
FIRST_SUBSEGMENT_COVERS_EDGE = 255 << 28


def encode_speed_record(speed_mps: float) -> int:
    # Speed 0 would close the road.
    speed = max(1, round(speed_mps * KPH_PER_MPS / SPEED_UNIT_KPH))
    return speed | speed << FIRST_SUBSEGMENT_SPEED_SHIFT | FIRST_SUBSEGMENT_COVERS_EDGE


def write_live_speeds(traffic_path: Path, speeds_mps: Mapping[int, float]) -> None:
    """Set the speeds of these edge ids and clear all others: Valhalla never expires a speed."""
    records_by_tile: dict[int, dict[int, int]] = defaultdict(dict)
    for edge_id, speed_mps in speeds_mps.items():
        edge_index, tile_id = divmod(edge_id, TILE_ID_RANGE)
        records_by_tile[tile_id][edge_index] = encode_speed_record(speed_mps)
    with tarfile.open(traffic_path) as archive:
        member = archive.getmember("index.bin")
    content = numpy.memmap(traffic_path, mode="r+").data
    tile_index = content[member.offset_data : member.offset_data + member.size]
    for offset, tile_id, _size in INDEX_ENTRY.iter_unpack(tile_index):
        (edge_count,) = TILE_HEADER.unpack_from(content, offset)
        records = numpy.frombuffer(content, RECORD_TYPE, edge_count, offset + TILE_HEADER.size)
        cleared_records = dict.fromkeys(numpy.flatnonzero(records).tolist(), 0)
        for edge_index, record in (cleared_records | records_by_tile[tile_id]).items():
            # A sample taken during an import can name an edge of the previous region.
            if edge_index < edge_count:
                records[edge_index] = record
