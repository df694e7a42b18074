"""`npm run dev` names a missing prerequisite in one line."""

import socket

import pytest

from dev.prerequisites import find_npm, require_database, require_free_port


def test_busy_port_is_named():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        with pytest.raises(SystemExit, match=f"^Error: port {port}, which Metro needs, is in use$"):
            require_free_port("Metro", port)


def test_stopped_database_server_is_named(tmp_path):
    with pytest.raises(SystemExit, match=r"^Error: PostgreSQL must run at DATABASE_URL[^\n]*$"):
        require_database(f"postgresql:///sawa_dev?host={tmp_path}")


def test_malformed_database_url_is_named():
    with pytest.raises(SystemExit, match="DATABASE_URL must be a postgresql:// URL"):
        require_database("localhost:5432")


def test_missing_npm_is_named(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SystemExit, match="npm is not on PATH"):
        find_npm()
