"""Transit itineraries. The search is a POST so that no point appears in a URL."""

from fastapi import APIRouter

from sawa.routes.dependencies import GatewayDep, NowDep
from sawa.routes.routing_dependencies import RoutingUserDep
from sawa.schemas.transit import ItineraryChoices, ItinerarySearchRequest
from sawa.services.transit import search

router = APIRouter()


@router.post("/itineraries")
async def search_itineraries(
    request: ItinerarySearchRequest, _user: RoutingUserDep, gateway: GatewayDep, now: NowDep
) -> ItineraryChoices:
    context = await gateway.call_service(search.load_search_context)
    return await gateway.routing_pool.call_router(search.search_itineraries, context, request, now)
