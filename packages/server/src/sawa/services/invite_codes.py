"""Issues and redeems the codes that request a contact or a circle membership."""

from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from sawa.errors.accounts import InvalidCodeError
from sawa.helpers.codes import compute_join_code_digest, derive_join_code
from sawa.models.join_codes import ChildInvite, InviteCode
from sawa.models.users import User
from sawa.schemas.contacts import InviteCodeRequest, JoinCodeResponse, RedemptionOutcome
from sawa.services.accounts.profiles import require_display_name
from sawa.services.circles.access import require_adult, require_member
from sawa.services.circles.membership import request_membership
from sawa.services.contacts import request_contact
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.lock import acquire_sharing_lock

INVITE_CODE_LIFETIME = timedelta(days=7)
CODE_ISSUE_LIMIT = RateLimit("join_code_issues", 60, timedelta(hours=1))
REDEMPTION_LIMIT = RateLimit("invite_code_redemptions", 20, timedelta(minutes=15))


def store_join_code(session: Session, code: str, row: InviteCode | ChildInvite) -> JoinCodeResponse:
    """Store `row`, unless this is a replay, and answer with the first request's expiry."""
    table = type(row)
    session.exec(insert(table).values(row.model_dump()).on_conflict_do_nothing())
    expires_at = session.exec(
        select(table.expires_at).where(table.code_digest == row.code_digest)
    ).one()
    return JoinCodeResponse(code=code, expires_at=expires_at)


def issue_invite_code(
    session: Session, user: User, request: InviteCodeRequest, secret_key: SecretStr, now: datetime
) -> JoinCodeResponse:
    enforce_rate_limit(session, CODE_ISSUE_LIMIT, user.id, now)
    if request.circle_id is not None:
        require_adult(user)
        require_member(session, request.circle_id, user.id)
    code = derive_join_code(secret_key, f"invite:{user.id}:{request.circle_id}:{request.id}")
    invite_code = InviteCode(
        code_digest=compute_join_code_digest(secret_key, code),
        owner_id=user.id,
        circle_id=request.circle_id,
        expires_at=now + INVITE_CODE_LIFETIME,
    )
    return store_join_code(session, code, invite_code)


def redeem_invite_code(
    session: Session, user: User, code: str, secret_key: SecretStr, now: datetime
) -> RedemptionOutcome:
    require_display_name(user)
    enforce_rate_limit(session, REDEMPTION_LIMIT, user.id, now)
    acquire_sharing_lock(session)
    invite_code = session.get(InviteCode, compute_join_code_digest(secret_key, code))
    if invite_code is None or invite_code.expires_at <= now:
        raise InvalidCodeError("The invite code is unknown or expired")
    if invite_code.circle_id is not None:
        return request_membership(session, user, invite_code.circle_id, now)
    return request_contact(session, user, session.get_one(User, invite_code.owner_id), now)


def delete_expired_join_codes(session: Session, now: datetime) -> None:
    session.exec(delete(InviteCode).where(col(InviteCode.expires_at) <= now))
    session.exec(delete(ChildInvite).where(col(ChildInvite.expires_at) <= now))
