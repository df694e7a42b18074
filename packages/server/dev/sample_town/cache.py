"""Builds the sample town once, and copies it into each temporary stack."""

import hashlib
import pickle
import shutil
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from sqlalchemy import Engine

from dev.sample_town.region import write_sample_source
from dev.settings import SERVER_DIRECTORY, STATE_DIRECTORY
from sawa.config.settings import RegionSettings
from sawa.database.engine import open_transaction
from sawa.region.files import RegionFiles, get_region_files
from sawa.region.importer import RegionBuild, build_region, switch_region

CACHE_DIRECTORY = STATE_DIRECTORY / "sample-town"
BUILD_FILE_NAME = "build.pickle"
INPUT_PATTERNS = (
    "dev/sample_town/*.py",
    "src/sawa/region/**/*.py",
    "src/sawa/models/*.py",
    "src/sawa/**/transit/*.py",
    "poetry.lock",
)


def compute_cache_key() -> str:
    digest = hashlib.sha256()
    for pattern in INPUT_PATTERNS:
        for path in sorted(SERVER_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


def build_sample_town(output_directory: Path) -> None:
    output_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=output_directory.parent) as working_directory:
        files = RegionFiles(Path(working_directory, "region"))
        files.directory.mkdir()
        source = write_sample_source(Path(working_directory))
        build = build_region(source, uuid4(), files, report_progress=lambda _step: None)
        (files.directory / BUILD_FILE_NAME).write_bytes(pickle.dumps(build))
        # Fails if a concurrent process finished the same build first.
        with suppress(OSError):
            files.directory.rename(output_directory)


def ensure_cached_build() -> Path:
    """Return the directory of today's build. Builds of earlier days are deleted."""
    day_directory = CACHE_DIRECTORY / datetime.now(UTC).date().isoformat()
    build_directory = day_directory / compute_cache_key()
    if not build_directory.is_dir():
        build_sample_town(build_directory)
        for expired_directory in set(CACHE_DIRECTORY.iterdir()) - {day_directory}:
            shutil.rmtree(expired_directory, ignore_errors=True)
    return build_directory


def copy_sample_build(settings: RegionSettings) -> RegionBuild:
    """Copy the files into REGION_DIRECTORY: live traffic is written into them."""
    build_directory = ensure_cached_build()
    build: RegionBuild = pickle.loads((build_directory / BUILD_FILE_NAME).read_bytes())
    shutil.copytree(build_directory, get_region_files(settings, build.region.id).directory)
    return build


def install_sample_town(engine: Engine, settings: RegionSettings) -> RegionFiles:
    build = copy_sample_build(settings)
    with open_transaction(engine) as session:
        switch_region(session, build)
    return get_region_files(settings, build.region.id)
