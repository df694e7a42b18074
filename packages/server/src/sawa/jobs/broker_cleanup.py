"""Deletes consumed messages, which the PostgreSQL broker would keep forever."""

from sqlmodel import inspect, text

from sawa.runtime import Runtime


def delete_consumed_broker_messages(runtime: Runtime) -> None:
    with runtime.engine.begin() as connection:
        if inspect(connection).has_table("kombu_message"):
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
