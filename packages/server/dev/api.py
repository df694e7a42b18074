"""The development API entry point: `uvicorn dev.api:app`."""

import logging
from dataclasses import replace

from dev.application import create_development_app
from dev.clock import AdjustableClock
from dev.inbox import Inbox
from dev.settings import CLOCK_OFFSET_PATH, INBOX_PORT, METRO_PORT, DevelopmentSettings
from sawa.runtime import create_runtime

logging.basicConfig(format="%(message)s")
# Prints each email, so that a phone or a simulator can sign in without the preview's panel.
logging.getLogger("dev").setLevel(logging.INFO)

clock = AdjustableClock(CLOCK_OFFSET_PATH)
inbox = Inbox(INBOX_PORT)
inbox.start_server()
runtime = replace(create_runtime(DevelopmentSettings()), clock=clock)
app = create_development_app(runtime, clock, inbox, METRO_PORT)
