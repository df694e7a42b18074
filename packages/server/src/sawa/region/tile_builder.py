"""Builds Valhalla's routing tiles and its empty traffic file from a region's map."""

import json
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy
import pyogrio.raw
import shapely

from sawa.errors.routing import RegionError
from sawa.region.files import RegionFiles
from sawa.region.valhalla_config import build_base_config, get_executable_path
from sawa.schemas.routing import DrivingSide

WORLD_POLYGON = shapely.MultiPolygon([shapely.box(-180, -90, 180, 90)])


def write_world_table(path: Path, table_name: str, fields: dict[str, str | int]) -> None:
    """Write a SpatiaLite table whose one row applies `fields` to the whole world."""
    pyogrio.raw.write(
        str(path),
        geometry=numpy.array([WORLD_POLYGON.wkb], dtype=object),
        field_data=[numpy.array([value]) for value in fields.values()],
        fields=list(fields),
        layer=table_name,
        driver="SQLite",
        geometry_type="MultiPolygon",
        crs="EPSG:4326",
        dataset_options={"SPATIALITE": "YES", "INIT_WITH_EPSG": "NO"},
        layer_options={"GEOMETRY_NAME": "geom"},
    )


def build_admin_fields(driving_side: DrivingSide) -> dict[str, str | int]:
    return {
        "admin_level": 2,
        # ISO 3166 reserves ZZ, so no country's access rules apply.
        "iso_code": "ZZ",
        "parent_admin": 0,
        "name": "Region",
        "name_en": "Region",
        "drive_on_right": int(driving_side == DrivingSide.RIGHT),
        "allow_intersection_names": 0,
        "default_language": "",
        "supported_languages": "",
    }


def run_build_step(*command: str | Path) -> None:
    result = subprocess.run(command, capture_output=True, text=True, errors="replace", check=False)
    if result.returncode != 0:
        last_line = result.stderr.strip().rpartition("\n")[2]
        raise RegionError(f"Building tiles failed with status {result.returncode}: {last_line}")


def build_tiles(files: RegionFiles, time_zone: str, driving_side: DrivingSide) -> None:
    with TemporaryDirectory(dir=files.directory) as work_directory:
        admin_path = Path(work_directory, "admins.sqlite")
        time_zone_path = Path(work_directory, "time_zones.sqlite")
        config_path = Path(work_directory, "valhalla.json")
        write_world_table(admin_path, "admins", build_admin_fields(driving_side))
        write_world_table(time_zone_path, "tz_world", {"tzid": time_zone})
        config = build_base_config(files)
        config["mjolnir"] |= {
            "tile_dir": str(Path(work_directory, "tiles")),
            "admin": str(admin_path),
            "timezone": str(time_zone_path),
            # A shortcut edge would bypass the live speeds of the edges that it spans.
            "shortcuts": False,
        }
        config_path.write_text(json.dumps(config))
        run_build_step(
            get_executable_path("valhalla_build_tiles"), "--config", config_path, files.map_path
        )
        extract_command = (sys.executable, "-m", "valhalla.valhalla_build_extract")
        run_build_step(*extract_command, "--config", config_path, "--with-traffic")
