"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, make_url
from sqlmodel import create_engine, text

from dev.settings import DevelopmentSettings
from sawa.database.migrations import migrate_database


def connect_to_server(database_url: str) -> Connection:
    maintenance_url = make_url(database_url).set(database="postgres")
    return create_engine(
        maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect()


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(lookup, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    name = f"sawa_temporary_{uuid4().hex}"
    url = make_url(DevelopmentSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
