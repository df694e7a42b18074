"""Reads tables directly, and runs the services that jobs call."""

from sqlmodel import SQLModel, func, select, text

from sawa.jobs.definition import wrap_in_transaction


def count_rows(session, table):
    return session.exec(select(func.count()).select_from(table)).one()


def run_periodic_service(runtime, service):
    wrap_in_transaction(service)(runtime)


def aggregate_each_table(session, aggregate):
    """Return the SQL `aggregate` over `stored_row` by table name, without the rate counters."""
    statement = " UNION ALL ".join(
        f"SELECT '{table_name}', {aggregate} FROM {table_name} AS stored_row"
        for table_name in SQLModel.metadata.tables
        if table_name != "rate_counters"
    )
    return dict(session.exec(text(statement)).all())
