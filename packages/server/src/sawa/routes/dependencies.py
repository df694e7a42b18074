"""The values that routes receive by injection."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlmodel import Session

from sawa.database.engine import open_transaction
from sawa.errors.base import AccountPendingError
from sawa.models.users import User
from sawa.realtime.gateway import Gateway
from sawa.runtime import Runtime
from sawa.services.accounts.authentication import (
    Caller,
    TokenClaims,
    authenticate_caller,
    decode_session_token,
)
from sawa.services.accounts.lock import acquire_shared_account_lock


async def get_gateway(connection: HTTPConnection) -> Gateway:
    gateway: Gateway = connection.state.gateway
    return gateway


GatewayDep = Annotated[Gateway, Depends(get_gateway)]


async def get_runtime(gateway: GatewayDep) -> Runtime:
    return gateway.runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


async def get_current_time(runtime: RuntimeDep) -> datetime:
    return runtime.clock.get_time()


NowDep = Annotated[datetime, Depends(get_current_time)]


async def get_secret_key(runtime: RuntimeDep) -> SecretStr:
    return runtime.settings.secret_key


SecretKeyDep = Annotated[SecretStr, Depends(get_secret_key)]


async def acquire_transaction_slot(gateway: GatewayDep) -> AsyncIterator[None]:
    async with gateway.transaction_semaphore:
        yield


def open_request_session(
    runtime: RuntimeDep,
    _slot: Annotated[None, Depends(acquire_transaction_slot, scope="function")],
) -> Iterator[Session]:
    with open_transaction(runtime.engine) as session:
        yield session


# The function scope commits before the response is sent; the default scope commits after it.
SessionDep = Annotated[Session, Depends(open_request_session, scope="function")]


async def get_token_claims(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    secret_key: SecretKeyDep,
) -> TokenClaims:
    return decode_session_token(credentials.credentials if credentials else "", secret_key)


ClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


def get_caller(request: Request, claims: ClaimsDep, session: SessionDep, now: NowDep) -> Caller:
    if request.method != "GET":
        acquire_shared_account_lock(session, claims.user_id)
    return authenticate_caller(session, claims, now)


PendingOrActiveCallerDep = Annotated[Caller, Depends(get_caller)]


async def get_active_caller(caller: PendingOrActiveCallerDep) -> Caller:
    if caller.is_pending:
        raise AccountPendingError
    return caller


CallerDep = Annotated[Caller, Depends(get_active_caller)]


async def get_active_user(caller: CallerDep) -> User:
    return caller.user


UserDep = Annotated[User, Depends(get_active_user)]


async def get_detached_caller(claims: ClaimsDep, gateway: GatewayDep, now: NowDep) -> Caller:
    return await get_active_caller(await gateway.call_service(authenticate_caller, claims, now))


# For a route that opens its own transactions: this one has ended when the route starts.
DetachedCallerDep = Annotated[Caller, Depends(get_detached_caller)]
