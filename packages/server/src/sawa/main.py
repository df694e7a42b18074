"""The production API entry point: `uvicorn sawa.main:app`."""

from sawa.application import create_app
from sawa.config.settings import Settings
from sawa.runtime import create_runtime

app = create_app(create_runtime(Settings()))
