"""Writes each log record to stderr as one line of JSON."""

import logging
import traceback
from types import TracebackType

from pythonjsonlogger.json import JsonFormatter

type ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingJsonFormatter(JsonFormatter):
    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        """Omit the messages: a database or validation error can quote coordinates or text."""
        lines: list[str] = []
        error = ei[1]
        while error is not None:
            lines += [f"{type(error).__name__}\n", *traceback.format_tb(error.__traceback__)]
            error = error.__cause__
        return "".join(lines)


def create_log_formatter() -> logging.Formatter:
    return RedactingJsonFormatter(
        ["levelname", "name", "message"],
        rename_fields={"levelname": "level", "name": "logger", "exc_info": "exception"},
        timestamp=True,
    )


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    # Below WARNING, libraries log client addresses and URLs.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("sawa").setLevel(logging.INFO)
    logging.captureWarnings(capture=True)
