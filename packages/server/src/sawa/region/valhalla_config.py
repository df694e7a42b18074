"""The configuration and the executables of the Valhalla that pyvalhalla installs."""

import copy
from pathlib import Path
from typing import Any

import valhalla

from sawa.adapters.valhalla import REQUEST_TIMEOUT_SECONDS
from sawa.region.files import RegionFiles

type ValhallaConfig = dict[str, Any]

SERVICE_ACTIONS = ["locate", "route", "sources_to_targets", "status", "trace_attributes"]
SERVICE_STAGES = ("loki", "thor", "odin", "meili")
LOOPBACK_HOST = "127.0.0.1"
MAX_ROUTE_POINT_COUNT = 40_000


def get_executable_path(name: str) -> Path:
    """The console scripts of the same names wrap these executables and forward no signal."""
    return valhalla.PYVALHALLA_DIR / "bin" / name


def build_base_config(files: RegionFiles) -> ValhallaConfig:
    # get_config returns nested dictionaries that all its callers share.
    config = copy.deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    config["mjolnir"] |= {
        "tile_extract": str(files.tiles_path),
        "traffic_extract": str(files.traffic_path),
    }
    return config


def build_service_config(files: RegionFiles, port: int, socket_directory: Path) -> ValhallaConfig:
    config = build_base_config(files)
    config["httpd"]["service"] |= {
        "listen": f"tcp://{LOOPBACK_HOST}:{port}",
        "loopback": f"ipc://{socket_directory}/loopback",
        "interrupt": f"ipc://{socket_directory}/interrupt",
        "drain_seconds": 0,
        "shutdown_seconds": 0,
        "timeout_seconds": REQUEST_TIMEOUT_SECONDS,
    }
    for stage in SERVICE_STAGES:
        config[stage]["service"]["proxy"] = f"ipc://{socket_directory}/{stage}"
    # With the connectivity check, one disconnected destination fails a whole matrix.
    config["loki"] |= {"actions": SERVICE_ACTIONS, "use_connectivity": False}
    # Every drive is traced for its edges, and by default a trace is limited to 200 km.
    limits = config["service_limits"]
    limits["trace"] |= {
        "max_distance": limits["auto"]["max_distance"],
        "max_shape": MAX_ROUTE_POINT_COUNT,
    }
    return config
