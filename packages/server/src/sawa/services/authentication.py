"""Issues session tokens and resolves them to a user and a device."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr
from sqlmodel import Session, select

from sawa.errors.base import UnauthenticatedError
from sawa.models.sessions import DeviceSession
from sawa.models.users import User

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Keeps ordinary requests from writing to the session row.
LAST_USED_RESOLUTION = timedelta(hours=1)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID


def issue_session_token(
    session: Session, user: User, device_name: str, secret_key: SecretStr, now: datetime
) -> str:
    """Create a device session for `user` and return its bearer token."""
    device_session = DeviceSession(
        user_id=user.id, device_name=device_name, created_at=now, last_used_at=now
    )
    session.add(device_session)
    return encode_session_token(device_session, secret_key)


def encode_session_token(device_session: DeviceSession, secret_key: SecretStr) -> str:
    claims = {"sub": str(device_session.user_id), "sid": str(device_session.id)}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_token(token: str, secret_key: SecretStr) -> TokenClaims:
    try:
        claims = jwt.decode(token, secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except JWTError as error:
        raise UnauthenticatedError("The bearer token is missing or invalid") from error
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def authenticate_caller(session: Session, claims: TokenClaims, now: datetime) -> Caller:
    row = session.exec(
        select(DeviceSession, User)
        .join(User)
        .where(
            DeviceSession.id == claims.session_id,
            DeviceSession.last_used_at > now - SESSION_IDLE_TIMEOUT,
        )
    ).first()
    if row is None:
        raise UnauthenticatedError("The session is revoked or expired")
    device_session, user = row
    if now - device_session.last_used_at > LAST_USED_RESOLUTION:
        device_session.last_used_at = now
    return Caller(user=user, session_id=device_session.id)
