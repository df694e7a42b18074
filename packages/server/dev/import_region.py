"""`sawa import-region` on the database and the directory that `npm run dev` uses."""

import os
import sys

from dev.prerequisites import require_database
from dev.settings import DevelopmentSettings, export_settings
from sawa.cli import cli
from sawa.database.migrations import migrate_database
from sawa.region.commands import exit_on_error

if __name__ == "__main__":
    with exit_on_error():
        settings = DevelopmentSettings()
        require_database(settings.database_url)
        migrate_database(settings.database_url)
    os.environ.update(export_settings(settings))
    # npm runs a script in the project's root; relative paths start where it was invoked.
    os.chdir(os.environ.get("INIT_CWD", "."))
    cli(["import-region", *sys.argv[1:]], prog_name="sawa")
