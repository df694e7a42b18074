"""The production API entry point, which `sawa serve-api` runs."""

from sawa.adapters.http_server import tune_interpreter
from sawa.application import create_app
from sawa.config.logs import configure_logging
from sawa.config.settings import Settings
from sawa.runtime import create_runtime

configure_logging()
app = create_app(create_runtime(Settings()))
tune_interpreter()
