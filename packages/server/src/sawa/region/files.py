"""The files of one imported region."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sawa.config.settings import RegionSettings


@dataclass(frozen=True)
class RegionFiles:
    directory: Path

    @property
    def map_path(self) -> Path:
        return self.directory / "map.osm.pbf"

    @property
    def tiles_path(self) -> Path:
        return self.directory / "tiles.tar"

    @property
    def traffic_path(self) -> Path:
        return self.directory / "traffic.tar"


def get_region_files(settings: RegionSettings, region_id: UUID) -> RegionFiles:
    return RegionFiles(settings.region_directory.resolve() / str(region_id))
