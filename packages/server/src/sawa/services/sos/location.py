"""Keeps the latest fix of an SOS."""

from uuid import UUID

from sqlmodel import Session, update

from sawa.models.sos import SosEvent
from sawa.schemas.shares import LocationFix


def record_sos_fix(session: Session, share_id: UUID, fix: LocationFix) -> None:
    """The caller holds the sharing lock, and has checked that `share_id` is open."""
    session.exec(
        update(SosEvent)
        .filter_by(share_id=share_id)
        .values(lat=fix.lat, lng=fix.lng, accuracy_m=fix.accuracy_m, located_at=fix.at)
    )
