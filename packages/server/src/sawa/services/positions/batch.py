"""Stores and broadcasts a batch of fixes, with four statements plus one for each SOS in it."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import DateTime, Session, Text, Uuid, any_, bindparam, cast, col, text

from sawa.database.event_channel import Delivery, send_deliveries
from sawa.helpers.geo import LatLng
from sawa.models.outings import Outing
from sawa.models.shares import LocationShare, Position
from sawa.schemas.shares import LocationFix, PositionEvent, PositionResponse
from sawa.services.positions import filters
from sawa.services.shares.lock import acquire_shared_sharing_lock
from sawa.services.shares.visibility import POSITION_VIEWER_IDS, is_share_open
from sawa.services.sos.location import record_sos_fix


class OpenShare(NamedTuple):
    """An open share with its destination, its viewers and its owner's stored position."""

    # Ids that are only passed on stay text, which saves parsing and formatting them.
    id: str
    viewer_ids: list[str]
    user_id: UUID
    session_id: UUID
    starts_at: datetime
    # None for the share of an SOS.
    dest_lat: float | None
    dest_lng: float
    previous_at: datetime | None
    previous_accuracy_m: float
    arrival_timer: float | None


SHARE_ID_TEXT = cast(col(LocationShare.id), Text)
OPEN_SHARE_QUERY = (
    select(
        SHARE_ID_TEXT,
        cast(POSITION_VIEWER_IDS, ARRAY(Text)),
        col(LocationShare.user_id),
        col(LocationShare.session_id),
        col(LocationShare.starts_at),
        col(Outing.dest_lat),
        col(Outing.dest_lng),
        col(Position.at),
        col(Position.accuracy_m),
        col(Position.arrival_timers)[SHARE_ID_TEXT].as_float(),
    )
    .select_from(LocationShare)
    .outerjoin(Outing, col(Outing.id) == LocationShare.outing_id)
    .outerjoin(Position, col(Position.user_id) == LocationShare.user_id)
    .where(
        col(LocationShare.session_id) == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        is_share_open(bindparam("now", type_=DateTime(timezone=True))),
    )
)

# Rows are written in user id order, so that the batches of two processes cannot deadlock.
UPSERT_STATEMENT = text(
    """
    INSERT INTO positions
    SELECT * FROM json_populate_recordset(NULL::positions, CAST(:rows AS json)) ORDER BY user_id
    ON CONFLICT (user_id) DO UPDATE
    SET lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m,
        speed_mps = excluded.speed_mps, heading = excluded.heading, at = excluded.at,
        arrival_timers = excluded.arrival_timers
    WHERE positions.at <= excluded.at
    """
)


@dataclass
class BatchResult:
    # Devices that sent a fix without an open share.
    refused_session_ids: set[UUID]
    # Arrival needs the exclusive lock, so the caller records it in a second transaction.
    arrived_share_ids: list[UUID] = field(default_factory=list)


def is_fix_usable(fix: LocationFix, shares: list[OpenShare]) -> bool:
    if filters.is_before_share(fix, max(share.starts_at for share in shares)):
        return False
    previous_at, previous_accuracy_m = shares[0].previous_at, shares[0].previous_accuracy_m
    return previous_at is None or not (
        filters.is_out_of_order(fix, previous_at)
        or filters.is_coarse_after_accurate(fix, previous_at, previous_accuracy_m)
    )


def compute_arrival_timers(fix: LocationFix, shares: list[OpenShare]) -> dict[str, float]:
    timers = {
        share.id: filters.update_arrival_timer(
            share.arrival_timer, fix, LatLng(share.dest_lat, share.dest_lng)
        )
        for share in shares
        if share.dest_lat is not None
    }
    return {share_id: started_at for share_id, started_at in timers.items() if started_at}


def load_open_shares(
    session: Session, session_ids: list[UUID], now: datetime
) -> dict[UUID, list[OpenShare]]:
    shares_by_session_id = defaultdict(list)
    rows = session.connection().execute(OPEN_SHARE_QUERY, {"session_ids": session_ids, "now": now})
    for share in map(OpenShare._make, rows.all()):
        shares_by_session_id[share.session_id].append(share)
    return shares_by_session_id


def record_fixes(
    session: Session, fixes_by_session_id: Mapping[UUID, LocationFix], now: datetime
) -> BatchResult:
    acquire_shared_sharing_lock(session)
    shares_by_session_id = load_open_shares(session, list(fixes_by_session_id), now)
    result = BatchResult(refused_session_ids=fixes_by_session_id.keys() - shares_by_session_id)
    rows_by_user_id = {}
    deliveries = []
    for session_id, shares in shares_by_session_id.items():
        fix = fixes_by_session_id[session_id]
        if not is_fix_usable(fix, shares):
            continue
        for share in shares:
            if share.dest_lat is None:
                record_sos_fix(session, UUID(share.id), fix)
        timers = compute_arrival_timers(fix, shares)
        result.arrived_share_ids += [
            UUID(share_id)
            for share_id, started_at in timers.items()
            if filters.is_arrival_confirmed(started_at, fix)
        ]
        position = PositionResponse(user_id=shares[0].user_id, **vars(fix))
        rows_by_user_id[position.user_id] = vars(position) | {"arrival_timers": timers}
        viewer_ids = {viewer_id for share in shares for viewer_id in share.viewer_ids}
        frame = PositionEvent(position=position).model_dump_json()
        deliveries.append(Delivery(list(viewer_ids), frame))
    rows_json = to_json(list(rows_by_user_id.values())).decode()
    session.connection().execute(UPSERT_STATEMENT, {"rows": rows_json})
    send_deliveries(session, deliveries)
    return result
