"""Travel times and route plans. They are POSTs so that no point appears in a URL."""

from fastapi import APIRouter

from sawa.routes.dependencies import GatewayDep, NowDep
from sawa.routes.routing_dependencies import RoutingUserDep
from sawa.schemas.routing import TravelTimesRequest, TravelTimesResponse
from sawa.services.travel_times import estimate_travel_times, load_speed_profile

router = APIRouter()


@router.post("/travel-times")
async def get_travel_times(
    request: TravelTimesRequest, _user: RoutingUserDep, gateway: GatewayDep, now: NowDep
) -> TravelTimesResponse:
    speed_profile = await gateway.call_service(load_speed_profile, now)
    return await gateway.routing_pool.call_router(estimate_travel_times, speed_profile, request)
