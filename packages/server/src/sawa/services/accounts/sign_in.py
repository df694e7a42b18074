"""Signs an adult in with an emailed code."""

from datetime import datetime, timedelta
from uuid import UUID

from passlib.context import CryptContext
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from sawa.errors.accounts import CodeExpiredError, InvalidCodeError
from sawa.helpers.digests import compute_keyed_digest
from sawa.models.sessions import DeviceSession, SignInChallenge
from sawa.models.users import User
from sawa.schemas.sign_in import EmailSignInRequest, SignInCodeRequest, SignInResponse
from sawa.services.accounts.authentication import (
    build_caller,
    derive_session_id,
    encode_session_token,
)
from sawa.services.accounts.device_sessions import create_device_session
from sawa.services.accounts.profiles import build_profile, register_user
from sawa.services.rate_limits import RateLimit, enforce_rate_limit, increment_rate_counter

CODE_LIFETIME = timedelta(minutes=10)
CHALLENGE_ATTEMPT_LIMIT = RateLimit("sign_in_challenge_attempts", 5, CODE_LIFETIME)
ADDRESS_REQUEST_LIMIT = RateLimit("sign_in_address_requests", 5, timedelta(minutes=15))
ADDRESS_ATTEMPT_LIMIT = RateLimit("sign_in_address_attempts", 15, timedelta(hours=1))
CLIENT_REQUEST_LIMIT = RateLimit("sign_in_client_requests", 30, timedelta(minutes=15))
CLIENT_ATTEMPT_LIMIT = RateLimit("sign_in_client_attempts", 60, timedelta(minutes=15))

# OWASP's minimum Argon2 parameters.
code_hasher = CryptContext(
    ["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def create_challenge(
    session: Session,
    request: SignInCodeRequest,
    client_key: str,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    """Record that a code must be emailed. Nothing here depends on whether the account exists."""
    enforce_rate_limit(session, CLIENT_REQUEST_LIMIT, client_key, now)
    address_key = compute_keyed_digest(secret_key, "email", request.email)
    enforce_rate_limit(session, ADDRESS_REQUEST_LIMIT, address_key, now)
    session.exec(
        insert(SignInChallenge)
        .values(**request.model_dump(), next_send_at=now, expires_at=now + CODE_LIFETIME)
        .on_conflict_do_nothing()
    )


def check_code(
    session: Session, challenge: SignInChallenge, code: str, secret_key: SecretStr, now: datetime
) -> None:
    attempt_count, _resets_at = increment_rate_counter(
        session, CHALLENGE_ATTEMPT_LIMIT, challenge.id, now
    )
    if attempt_count > CHALLENGE_ATTEMPT_LIMIT.max_count:
        raise CodeExpiredError(f"The code allows {CHALLENGE_ATTEMPT_LIMIT.max_count} attempts")
    address_key = compute_keyed_digest(secret_key, "email", challenge.email)
    enforce_rate_limit(session, ADDRESS_ATTEMPT_LIMIT, address_key, now)
    if not code_hasher.verify(code, challenge.code_hash):
        raise InvalidCodeError("The code does not match the challenge")


def sign_in_with_email(
    session: Session,
    request: EmailSignInRequest,
    client_key: str,
    secret_key: SecretStr,
    now: datetime,
) -> SignInResponse:
    enforce_rate_limit(session, CLIENT_ATTEMPT_LIMIT, client_key, now)
    challenge = session.get(SignInChallenge, request.challenge_id, with_for_update=True)
    session_id = derive_session_id(secret_key, request.challenge_id, request.request_id)
    if challenge is None or challenge.expires_at <= now:
        raise CodeExpiredError("The challenge is unknown or expired")
    if challenge.session_id not in (None, session_id):
        raise CodeExpiredError("The code is already used")
    # Otherwise this is a replay, which its secret request id authenticates. It uses no attempt.
    if challenge.session_id is None:
        check_code(session, challenge, request.code, secret_key, now)
        challenge.session_id = session_id
        user = session.exec(select(User).where(User.email == challenge.email)).first()
        if user is None:
            user = User(email=challenge.email, locale=challenge.locale, created_at=now)
            register_user(session, user)
        create_device_session(session, session_id, user, request.device_name, now)
    return build_sign_in_response(session, session_id, secret_key)


def build_sign_in_response(
    session: Session, session_id: UUID, secret_key: SecretStr
) -> SignInResponse:
    device_session = session.get(DeviceSession, session_id)
    if device_session is None:
        raise CodeExpiredError("The session that the code created is revoked")
    caller = build_caller(session.get_one(User, device_session.user_id), device_session)
    return SignInResponse(
        token=encode_session_token(device_session, secret_key), profile=build_profile(caller)
    )


def delete_expired_challenges(session: Session, now: datetime) -> None:
    session.exec(delete(SignInChallenge).where(col(SignInChallenge.expires_at) <= now))
