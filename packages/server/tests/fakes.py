"""In-process replacements for the clock, the mail server and the job queue."""

from datetime import UTC, datetime, timedelta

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

    def send_email(self, email):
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
