"""Every job, with its interval if it is periodic."""

from datetime import timedelta

from sawa.jobs.broker_cleanup import delete_consumed_broker_messages
from sawa.jobs.definition import Job, wrap_in_transaction
from sawa.services.notifications import delete_finished_notifications
from sawa.services.rate_limits import delete_expired_rate_counters

PURGE_INTERVAL = timedelta(minutes=5)

JOBS = [
    Job(delete_consumed_broker_messages, PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_rate_counters), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_finished_notifications), PURGE_INTERVAL),
]
