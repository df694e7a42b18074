"""Carries socket frames between processes over NOTIFY, which sends only on commit."""

import json
from collections.abc import Sequence
from typing import NamedTuple
from uuid import uuid4

from sqlmodel import Session, text

EVENT_CHANNEL = "sawa_events"
# NOTIFY refuses 8,000 bytes; the remainder is for the chunk header.
CHUNK_SIZE_BYTES = 7_900

NOTIFY_STATEMENT = text(
    r"SELECT pg_notify(:channel, payload) FROM unnest(string_to_array(:lines, E'\n')) AS payload"
)


class Delivery(NamedTuple):
    # User ids, or device session ids to address single devices.
    recipient_ids: list[str]
    # None closes the recipients' sockets.
    frame: str | None


def send_deliveries(session: Session, deliveries: Sequence[Delivery]) -> None:
    """Send `deliveries` as chunks. PostgreSQL keeps one transaction's payloads in sequence."""
    if not deliveries:
        return
    ascii_json = json.dumps(deliveries)
    offsets = range(0, len(ascii_json), CHUNK_SIZE_BYTES)
    # PostgreSQL drops a payload that equals an earlier one of the same transaction.
    nonce = uuid4().hex
    payloads = [
        f"{nonce}:{len(offsets) - number}:{ascii_json[offset : offset + CHUNK_SIZE_BYTES]}"
        for number, offset in enumerate(offsets, start=1)
    ]
    # The JSON holds no line break. An array parameter would escape each of its quotes in Python.
    lines = "\n".join(payloads)
    session.connection().execute(NOTIFY_STATEMENT, {"channel": EVENT_CHANNEL, "lines": lines})


class DeliveryDecoder:
    """Reassembles the chunks of `send_deliveries`."""

    def __init__(self) -> None:
        self._chunks: list[str] = []

    def decode_payload(self, payload: str) -> list[Delivery]:
        """Return the deliveries that `payload` completes, or none while chunks remain."""
        _nonce, remaining_count, chunk = payload.split(":", 2)
        self._chunks.append(chunk)
        if int(remaining_count) > 0:
            return []
        ascii_json = "".join(self._chunks)
        self._chunks.clear()
        return [Delivery(*fields) for fields in json.loads(ascii_json)]
