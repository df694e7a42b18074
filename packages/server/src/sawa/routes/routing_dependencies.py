"""The caller of a route that waits for the router.

Such a route is `async` and takes neither SessionDep nor UserDep, which hold a transaction until
it returns. It uses `gateway.call_service` and `gateway.routing_pool.call_router` in turn.
"""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from sawa.models.users import User
from sawa.routes.dependencies import GatewayDep, NowDep, get_active_caller, get_caller
from sawa.services.authentication import Caller
from sawa.services.rate_limits import RateLimit, enforce_rate_limit

ROUTING_RATE_LIMIT = RateLimit("routing", max_count=60, window=timedelta(minutes=1))


async def get_routing_user(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    gateway: GatewayDep,
    now: NowDep,
) -> User:
    def admit_caller(session: Session) -> Caller:
        caller = get_caller(credentials, session, gateway.runtime, now)
        enforce_rate_limit(session, ROUTING_RATE_LIMIT, caller.user.id, now)
        return caller

    caller = await get_active_caller(await gateway.call_service(admit_caller))
    return caller.user


RoutingUserDep = Annotated[User, Depends(get_routing_user)]
