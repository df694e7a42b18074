"""Every job, with its interval if it is periodic."""

from datetime import timedelta

from sawa.jobs.broker_cleanup import delete_consumed_broker_messages
from sawa.jobs.definition import Job, wrap_in_transaction
from sawa.jobs.estimates import refresh_estimates
from sawa.jobs.notification_emails import send_notification_emails
from sawa.jobs.sign_in_codes import retry_unsent_sign_in_codes, send_sign_in_code
from sawa.jobs.traffic import REGION_QUEUE, refresh_live_traffic
from sawa.services.accounts.deletion import erase_expired_pending_children
from sawa.services.accounts.device_sessions import delete_idle_sessions
from sawa.services.accounts.sign_in import delete_expired_challenges
from sawa.services.errands.cleanup import delete_old_errands
from sawa.services.invite_codes import delete_expired_join_codes
from sawa.services.notifications.delivery import delete_finished_notifications
from sawa.services.outings.state import close_expired_outings
from sawa.services.rate_limits import delete_expired_rate_counters
from sawa.services.road_reports.lifecycle import delete_expired_reports
from sawa.services.road_reports.subscriptions import delete_expired_report_subscriptions
from sawa.services.saved_destinations.home_trips import delete_finished_home_trips
from sawa.services.shares.lifecycle import delete_stopped_shares, stop_expired_shares
from sawa.services.shares.signal_loss import (
    report_lost_child_signals,
    withdraw_obsolete_signal_alerts,
)
from sawa.services.sos.alerts import send_sos_reminders
from sawa.services.sos.delivery_checks import delete_expired_delivery_checks
from sawa.services.sos.lifecycle import delete_expired_sos_events
from sawa.services.traffic.samples import delete_expired_samples
from sawa.services.transit.trips import delete_finished_transit_trips

ESTIMATE_CHECK_INTERVAL = timedelta(seconds=2)
DEADLINE_INTERVAL = timedelta(seconds=5)
TRAFFIC_INTERVAL = timedelta(seconds=10)
SIGNAL_CHECK_INTERVAL = timedelta(seconds=15)
PURGE_INTERVAL = timedelta(minutes=5)

JOBS = [
    Job(send_sign_in_code),
    Job(retry_unsent_sign_in_codes, DEADLINE_INTERVAL),
    Job(send_notification_emails, DEADLINE_INTERVAL),
    Job(wrap_in_transaction(send_sos_reminders), DEADLINE_INTERVAL),
    Job(wrap_in_transaction(report_lost_child_signals), SIGNAL_CHECK_INTERVAL),
    Job(wrap_in_transaction(withdraw_obsolete_signal_alerts), SIGNAL_CHECK_INTERVAL),
    Job(refresh_estimates, ESTIMATE_CHECK_INTERVAL),
    Job(refresh_live_traffic, TRAFFIC_INTERVAL, REGION_QUEUE),
    Job(wrap_in_transaction(delete_expired_samples), TRAFFIC_INTERVAL),
    Job(wrap_in_transaction(stop_expired_shares), DEADLINE_INTERVAL),
    Job(wrap_in_transaction(close_expired_outings), DEADLINE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_challenges), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_join_codes), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_reports), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_report_subscriptions), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_sos_events), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_delivery_checks), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_idle_sessions), PURGE_INTERVAL),
    Job(wrap_in_transaction(erase_expired_pending_children), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_old_errands), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_stopped_shares), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_finished_home_trips), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_finished_transit_trips), PURGE_INTERVAL),
    Job(delete_consumed_broker_messages, PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_expired_rate_counters), PURGE_INTERVAL),
    Job(wrap_in_transaction(delete_finished_notifications), PURGE_INTERVAL),
]
