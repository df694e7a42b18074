"""Issues session tokens and resolves them to a user and a device."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr
from sqlmodel import Session, any_, bindparam, col, select

from sawa.errors.base import UnauthenticatedError
from sawa.helpers.digests import compute_keyed_digest
from sawa.models.sessions import DeviceSession
from sawa.models.users import User, UserStatus

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Keeps ordinary requests from writing to the session row.
LAST_USED_RESOLUTION = timedelta(hours=1)

CALLER_QUERY = (
    select(DeviceSession, User)
    .join(User)
    .where(
        col(DeviceSession.id) == any_(bindparam("session_ids")),
        col(DeviceSession.last_used_at) > bindparam("idle_since"),
    )
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID
    # The account or this device waits for a parent's approval.
    is_pending: bool


def build_caller(user: User, device_session: DeviceSession) -> Caller:
    is_pending = device_session.is_pending or user.status != UserStatus.ACTIVE
    return Caller(user=user, session_id=device_session.id, is_pending=is_pending)


def derive_session_id(secret_key: SecretStr, code_id: UUID | str, request_id: UUID) -> UUID:
    """Return the same id for each retry of one sign-in request."""
    return UUID(compute_keyed_digest(secret_key, "session_id", f"{code_id}:{request_id}")[:32])


def encode_session_token(device_session: DeviceSession, secret_key: SecretStr) -> str:
    claims = {"sub": str(device_session.user_id), "sid": str(device_session.id)}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_token(token: str, secret_key: SecretStr) -> TokenClaims:
    try:
        claims = jwt.decode(token, secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except JWTError as error:
        raise UnauthenticatedError("The bearer token is missing or invalid") from error
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def authenticate_sessions(session: Session, session_ids: list[UUID], now: datetime) -> list[Caller]:
    """Return the caller of each of `session_ids` that is neither revoked nor expired."""
    parameters = {"session_ids": session_ids, "idle_since": now - SESSION_IDLE_TIMEOUT}
    callers = []
    for device_session, user in session.exec(CALLER_QUERY, params=parameters):
        if now - device_session.last_used_at > LAST_USED_RESOLUTION:
            device_session.last_used_at = now
        callers.append(build_caller(user, device_session))
    return callers


def authenticate_caller(session: Session, claims: TokenClaims, now: datetime) -> Caller:
    callers = authenticate_sessions(session, [claims.session_id], now)
    if not callers:
        raise UnauthenticatedError("The session is revoked or expired")
    return callers[0]
