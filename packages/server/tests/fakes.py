"""In-process replacements for the clock, the mail server and the job queue."""

from datetime import UTC, datetime, timedelta

from sawa.adapters.mail import MailDeliveryError

START_TIME = datetime(2027, 3, 1, 10, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.time = START_TIME

    def get_time(self):
        return self.time

    def advance_time(self, **duration):
        self.time += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.emails = []
        self.is_available = True

    def send_email(self, email):
        if not self.is_available:
            raise MailDeliveryError("Connection refused")
        self.emails.append(email)


class FakeJobQueue:
    def __init__(self):
        self.jobs = []

    def enqueue_job(self, job_function, *ids):
        self.jobs.append((job_function, ids))

    def run_jobs(self, runtime):
        while self.jobs:
            job_function, ids = self.jobs.pop(0)
            job_function(runtime, *ids)
