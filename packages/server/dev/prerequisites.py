"""Checks what `npm run dev` needs, and exits with one line that names what is missing."""

import shutil
import socket
from urllib.parse import urlsplit

from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.databases import create_database_if_missing
from dev.settings import API_PORT, INBOX_PORT, METRO_PORT, PROJECT_DIRECTORY
from sawa.config.settings import Settings
from sawa.region.valhalla_config import LOOPBACK_HOST


def find_npm() -> str:
    npm_path = shutil.which("npm")
    if npm_path is None:
        raise SystemExit("Error: npm is not on PATH; install Node.js")
    if not (PROJECT_DIRECTORY / "node_modules").is_dir():
        raise SystemExit("Error: the app's packages are missing; run `npm ci`")
    return npm_path


def require_free_port(name: str, port: int) -> None:
    try:
        socket.create_server((LOOPBACK_HOST, port)).close()
    except OSError as error:
        raise SystemExit(f"Error: port {port}, which {name} needs, is in use") from error


def require_free_ports(settings: Settings) -> None:
    require_free_port("the API", API_PORT)
    require_free_port("Metro", METRO_PORT)
    require_free_port("the mail inbox", INBOX_PORT)
    if valhalla_port := urlsplit(settings.valhalla_url).port:
        require_free_port("Valhalla", valhalla_port)


def require_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except ArgumentError as error:
        raise SystemExit("Error: DATABASE_URL must be a postgresql:// URL") from error
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(
            "Error: PostgreSQL must run at DATABASE_URL, with a role that can create databases: "
            + reason
        ) from error
