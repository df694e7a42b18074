"""The committed OpenAPI file and the migrations match the source."""

import json
from pathlib import Path

from alembic import command

from sawa.application import build_api
from sawa.database.migrations import build_alembic_config
from sawa.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_openapi_file_is_up_to_date():
    committed_document = json.loads(OPENAPI_PATH.read_text())

    assert committed_document == build_openapi_document(build_api()), "Run: npm run generate"


def test_migrations_match_models(settings, tmp_path):
    config = build_alembic_config(settings.database_url)
    output_path = tmp_path / "output.txt"

    with output_path.open("w") as config.stdout:
        command.check(config)

    assert output_path.read_text() == "No new upgrade operations detected.\n"
