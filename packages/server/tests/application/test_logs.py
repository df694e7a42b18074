"""Logs are JSON, and hold nothing that a user typed or that identifies one."""

import json
import logging

import pytest
from celery import Celery

from sawa.config.logs import create_log_formatter
from sawa.jobs.celery_app import register_job
from sawa.jobs.definition import Job

PRIVATE_TEXT = "36.8065"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "sawa")
    return lambda: [json.loads(create_log_formatter().format(record)) for record in caplog.records]


def raise_error_with_private_text(_runtime):
    raise RuntimeError(PRIVATE_TEXT) from ValueError(PRIVATE_TEXT)


def run_failing_job(runtime):
    celery = Celery(set_as_current=False)
    register_job(celery, runtime, Job(raise_error_with_private_text))
    celery.tasks[raise_error_with_private_text.__name__].apply()


def test_request_is_logged_with_operation_and_status(as_user, user, read_log):
    as_user(user).get(f"/outings/{user.id}")

    (entry,) = read_log()
    assert (entry["level"], entry["operation"], entry["status"]) == ("INFO", "get_outing", 404)


@pytest.mark.parametrize("path", ["/outings", "/unknown"])
def test_request_log_omits_path_and_query(as_user, user, read_log, path):
    as_user(user).get(f"{path}/{PRIVATE_TEXT}", lat=PRIVATE_TEXT)

    (entry,) = read_log()
    assert PRIVATE_TEXT not in json.dumps(entry | {"timestamp": None})


def test_failed_job_is_logged_with_error_types_and_stack(runtime, read_log):
    run_failing_job(runtime)

    (entry,) = read_log()
    assert entry["job"] == "raise_error_with_private_text"
    assert entry["exception"].startswith("RuntimeError\n  File")
    assert entry["exception"].endswith("ValueError\n")


def test_error_message_is_not_logged(runtime, read_log):
    run_failing_job(runtime)

    (entry,) = read_log()
    assert PRIVATE_TEXT not in json.dumps(entry | {"timestamp": None})
