"""Alembic's entry point. The database is DATABASE_URL unless the caller passes one."""

import os

from alembic import context
from sqlalchemy import NullPool
from sqlmodel import SQLModel, create_engine

import sawa.models  # noqa: F401


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker manages."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
