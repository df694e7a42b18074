"""Loads a share for a request of its owner."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, select

from sawa.errors.base import NotFoundError
from sawa.errors.outings import ShareClosedError
from sawa.models.shares import LocationShare
from sawa.services.shares.visibility import is_share_open


def get_open_share(
    session: Session, share_id: UUID, now: datetime, is_accessible: ColumnElement[bool]
) -> LocationShare:
    row = session.exec(
        select(LocationShare, is_share_open(now)).where(LocationShare.id == share_id, is_accessible)
    ).first()
    if row is None:
        raise NotFoundError(f"The caller has no share {share_id} that accepts this request")
    share, is_open = row
    if not is_open:
        raise ShareClosedError(f"Share {share_id} is stopped or expired")
    return share
