"""Keeps the latest fix of an SOS."""

from uuid import UUID

from sqlmodel import Session, bindparam, update

from sawa.models.sos import SosEvent
from sawa.schemas.shares import LocationFix

UPDATE_STATEMENT = update(SosEvent).filter_by(share_id=bindparam("sos_share_id"))


def record_sos_fix(session: Session, share_id: UUID, fix: LocationFix) -> None:
    """The caller holds the sharing lock, and has checked that `share_id` is open."""
    location = {"lat": fix.lat, "lng": fix.lng, "accuracy_m": fix.accuracy_m, "located_at": fix.at}
    session.connection().execute(UPDATE_STATEMENT, {"sos_share_id": share_id, **location})
