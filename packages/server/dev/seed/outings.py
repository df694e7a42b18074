"""An outing that is ready for the simulated participants."""

from datetime import datetime, timedelta

from sqlmodel import Session

from dev.accounts import get_user
from dev.sample_town.landmarks import RIVERSIDE_CAFE
from dev.seed.people import FATHER, FRIENDS, GRANDMOTHER, MOTHER, derive_seed_id
from sawa.models.outings import OutingKind, ShareMode
from sawa.schemas.outings import OutingCreateRequest
from sawa.services.outings.organising import create_outing
from sawa.services.outings.participation import answer_invitation

OUTING_ID = derive_seed_id("outing")


def seed_outing(session: Session, now: datetime) -> None:
    start_at = (now + timedelta(minutes=90)).replace(minute=0, second=0, microsecond=0)
    request = OutingCreateRequest(
        id=OUTING_ID,
        title="Tea by the river",
        kind=OutingKind.MEETUP,
        dest_lat=RIVERSIDE_CAFE.lat,
        dest_lng=RIVERSIDE_CAFE.lng,
        dest_name=RIVERSIDE_CAFE.names.en,
        start_at=start_at,
        share_mode=ShareMode.TRIP,
        invitee_ids=[FATHER.id, GRANDMOTHER.id, FRIENDS[0].id],
    )
    create_outing(session, get_user(session, MOTHER.id), request, now)
    answer_invitation(session, FATHER.id, OUTING_ID, is_accepted=True, now=now)
