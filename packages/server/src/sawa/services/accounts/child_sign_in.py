"""Issues a child's one-time join code, and signs the child's phone in with it."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import Session

from sawa.errors.accounts import InvalidCodeError
from sawa.errors.base import InvalidInputError
from sawa.helpers.codes import compute_join_code_digest, derive_join_code
from sawa.models.approvals import Approval, ApprovalKind
from sawa.models.join_codes import ChildInvite
from sawa.models.users import User, UserRole, UserStatus
from sawa.schemas.circles import MAX_CHILD_AGE_YEARS, ChildCodeRequest
from sawa.schemas.contacts import JoinCodeResponse
from sawa.schemas.sign_in import ChildSignInRequest, SignInResponse
from sawa.services.accounts.authentication import derive_session_id
from sawa.services.accounts.device_sessions import create_device_session
from sawa.services.accounts.profiles import register_user
from sawa.services.accounts.sign_in import build_sign_in_response
from sawa.services.approvals.requests import request_approval
from sawa.services.circles.access import get_child_circle_id, require_parent
from sawa.services.circles.children import get_own_child
from sawa.services.invite_codes import CODE_ISSUE_LIMIT, store_join_code
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.lock import acquire_sharing_lock

CHILD_CODE_LIFETIME = timedelta(hours=24)
CLIENT_ATTEMPT_LIMIT = RateLimit("child_code_attempts", 10, timedelta(minutes=15))


def issue_child_code(
    session: Session,
    parent_id: UUID,
    request: ChildCodeRequest,
    secret_key: SecretStr,
    now: datetime,
) -> JoinCodeResponse:
    require_parent(session, request.circle_id, parent_id)
    if not 0 <= now.year - request.birth_year <= MAX_CHILD_AGE_YEARS:
        raise InvalidInputError(
            f"birthYear must be {now.year - MAX_CHILD_AGE_YEARS} to {now.year}",
            {"field": "birthYear"},
        )
    enforce_rate_limit(session, CODE_ISSUE_LIMIT, parent_id, now)
    code = derive_join_code(secret_key, f"child:{parent_id}:{request.id}")
    invite = ChildInvite(
        code_digest=compute_join_code_digest(secret_key, code),
        parent_id=parent_id,
        circle_id=request.circle_id,
        child_name=request.child_name,
        birth_year=request.birth_year,
        expires_at=now + CHILD_CODE_LIFETIME,
    )
    return store_join_code(session, code, invite)


def issue_child_device_code(
    session: Session,
    parent_id: UUID,
    child_id: UUID,
    request_id: UUID,
    secret_key: SecretStr,
    now: datetime,
) -> JoinCodeResponse:
    child = get_own_child(session, parent_id, child_id)
    enforce_rate_limit(session, CODE_ISSUE_LIMIT, parent_id, now)
    code = derive_join_code(secret_key, f"child_device:{parent_id}:{child.id}:{request_id}")
    invite = ChildInvite(
        code_digest=compute_join_code_digest(secret_key, code),
        parent_id=parent_id,
        circle_id=get_child_circle_id(session, child.id),
        child_id=child.id,
        expires_at=now + CHILD_CODE_LIFETIME,
    )
    return store_join_code(session, code, invite)


def use_invite(
    session: Session,
    invite: ChildInvite,
    session_id: UUID,
    request: ChildSignInRequest,
    now: datetime,
) -> None:
    if invite.child_id is None:
        child = User(
            display_name=invite.child_name,
            role=UserRole.CHILD,
            parent_id=invite.parent_id,
            birth_year=invite.birth_year,
            status=UserStatus.PENDING_APPROVAL,
            locale=request.locale,
            created_at=now,
        )
        register_user(session, child)
    else:
        child = session.get_one(User, invite.child_id)
    invite.used_by = child.id
    invite.session_id = session_id
    create_device_session(session, session_id, child, request.device_name, now)
    approval = Approval(
        kind=ApprovalKind.CHILD_DEVICE if invite.child_id else ApprovalKind.CHILD_ACCOUNT,
        circle_id=invite.circle_id,
        user_id=child.id,
        session_id=session_id,
        created_at=now,
    )
    request_approval(session, approval)


def sign_in_with_child_code(
    session: Session,
    request: ChildSignInRequest,
    client_key: str,
    secret_key: SecretStr,
    now: datetime,
) -> SignInResponse:
    enforce_rate_limit(session, CLIENT_ATTEMPT_LIMIT, client_key, now)
    code_digest = compute_join_code_digest(secret_key, request.code)
    session_id = derive_session_id(secret_key, code_digest, request.request_id)
    # Orders this against another redemption, and against the parent leaving the circle.
    acquire_sharing_lock(session)
    invite = session.get(ChildInvite, code_digest)
    if invite is None or invite.expires_at <= now or invite.session_id not in (None, session_id):
        raise InvalidCodeError("The join code is unknown, expired or used")
    if invite.session_id is None:
        use_invite(session, invite, session_id, request, now)
    return build_sign_in_response(session, session_id, secret_key)
