"""One errand in each state that the app lists."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session

from dev.accounts import get_user
from dev.seed.people import CHILD, FAMILY_CIRCLE, FATHER, MOTHER, Person, derive_seed_id
from sawa.schemas.errands import ErrandCreateRequest
from sawa.services.errands.creation import create_errand
from sawa.services.errands.transitions import complete_errand, take_errand


def seed_errands(session: Session, now: datetime) -> None:
    def request_errand(
        requester: Person, text: str, items: list[str], due_at: datetime | None = None
    ) -> UUID:
        request = ErrandCreateRequest(
            id=derive_seed_id(text),
            circle_id=FAMILY_CIRCLE.id,
            text=text,
            items=items,
            due_at=due_at,
        )
        return create_errand(session, get_user(session, requester.id), request, now).id

    due_at = (now + timedelta(hours=5)).replace(minute=0, second=0, microsecond=0)
    request_errand(FATHER, "Groceries for tonight", ["Flatbread", "Tomatoes", "Mint"], due_at)

    taken_id = request_errand(MOTHER, "Collect the parcel from the post office", [])
    take_errand(session, get_user(session, FATHER.id), taken_id, now)

    done_id = request_errand(CHILD, "Return my library books", [])
    take_errand(session, get_user(session, MOTHER.id), done_id, now)
    complete_errand(session, get_user(session, MOTHER.id), done_id, now)
