"""A clock that can be advanced. Its offset is in a file, so that several processes share it."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from threading import Lock


class AdjustableClock:
    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path
        self._write_lock = Lock()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._read_offset()

    def advance_time(self, duration: timedelta) -> None:
        with self._write_lock:
            # Renamed when complete, so that another process never reads an empty file.
            partial_path = self._offset_path.with_suffix(".partial")
            partial_path.write_text(str((self._read_offset() + duration).total_seconds()))
            partial_path.replace(self._offset_path)

    def _read_offset(self) -> timedelta:
        try:
            return timedelta(seconds=float(self._offset_path.read_text()))
        except FileNotFoundError:
            return timedelta()
