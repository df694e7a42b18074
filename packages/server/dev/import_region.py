"""`sawa import-region` on the database and the directory that `npm run dev` uses."""

import os
import sys
from pathlib import Path

from dev.databases import create_database_if_missing, get_development_database_url
from sawa.cli import cli
from sawa.database.migrations import migrate_database
from sawa.region.commands import exit_on_error

DEFAULT_REGION_DIRECTORY = Path(__file__).parents[1] / "var" / "region"

if __name__ == "__main__":
    database_url = os.environ.setdefault("DATABASE_URL", get_development_database_url())
    os.environ.setdefault("REGION_DIRECTORY", str(DEFAULT_REGION_DIRECTORY))
    with exit_on_error():
        create_database_if_missing(database_url)
        migrate_database(database_url)
    # npm runs a script in the project's root; relative paths start where it was invoked.
    os.chdir(os.environ.get("INIT_CWD", "."))
    cli(["import-region", *sys.argv[1:]], prog_name="sawa")
