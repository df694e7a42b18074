"""Travel times and route plans. They are POSTs so that no point appears in a URL."""

from fastapi import APIRouter

from sawa.routes.dependencies import GatewayDep, NowDep
from sawa.routes.routing_dependencies import RoutingUserDep
from sawa.schemas.routing import (
    RouteConditions,
    RouteConditionsRequest,
    RoutePlan,
    RoutePlanRequest,
    TravelTimesRequest,
    TravelTimesResponse,
)
from sawa.services.route_plans import (
    build_route_plan,
    find_guided_route,
    list_route_edges,
    load_drive_conditions,
)
from sawa.services.traffic.speed_profile import load_speed_profile
from sawa.services.travel_times import estimate_travel_times

router = APIRouter()


@router.post("/travel-times")
async def get_travel_times(
    request: TravelTimesRequest, _user: RoutingUserDep, gateway: GatewayDep, now: NowDep
) -> TravelTimesResponse:
    speed_profile = await gateway.call_service(load_speed_profile, now)
    return await gateway.routing_pool.call_router(estimate_travel_times, speed_profile, request)


@router.post("/route-plans")
async def plan_route(
    request: RoutePlanRequest, user: RoutingUserDep, gateway: GatewayDep, now: NowDep
) -> RoutePlan:
    route = await gateway.routing_pool.call_router(find_guided_route, request)
    return await gateway.call_service(build_route_plan, user.id, route, now)


@router.post("/route-conditions")
async def refresh_route_conditions(
    request: RouteConditionsRequest, user: RoutingUserDep, gateway: GatewayDep, now: NowDep
) -> RouteConditions:
    edges = await gateway.routing_pool.call_router(list_route_edges, request.polyline)
    return await gateway.call_service(load_drive_conditions, user.id, request.polyline, edges, now)
