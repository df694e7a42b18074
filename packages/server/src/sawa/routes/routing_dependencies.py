"""The caller of a route that waits for the router.

Such a route is `async` and takes neither SessionDep nor UserDep, which hold a transaction until
it returns. It uses `gateway.call_service` and `gateway.routing_pool.call_router` in turn.
"""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends

from sawa.models.users import User
from sawa.routes.dependencies import DetachedCallerDep, GatewayDep, NowDep
from sawa.services.rate_limits import RateLimit, enforce_rate_limit

ROUTING_RATE_LIMIT = RateLimit("routing", max_count=60, window=timedelta(minutes=1))


async def get_routing_user(caller: DetachedCallerDep, gateway: GatewayDep, now: NowDep) -> User:
    await gateway.call_service(enforce_rate_limit, ROUTING_RATE_LIMIT, caller.user.id, now)
    return caller.user


RoutingUserDep = Annotated[User, Depends(get_routing_user)]
