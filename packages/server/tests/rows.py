"""Reads tables directly, and runs the services that jobs call."""

from sqlmodel import func, select

from sawa.jobs.definition import wrap_in_transaction


def count_rows(session, table):
    return session.exec(select(func.count()).select_from(table)).one()


def run_periodic_service(runtime, service):
    wrap_in_transaction(service)(runtime)
