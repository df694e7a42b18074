"""The speed readings of guided drivers."""

from http import HTTPStatus

from fastapi import APIRouter

from sawa.routes.dependencies import DetachedCallerDep, GatewayDep, NowDep, SecretKeyDep
from sawa.schemas.traffic import TrafficSamplesRequest
from sawa.services.traffic.samples import filter_readings, locate_readings, record_samples

router = APIRouter()


@router.post("/traffic-samples", status_code=HTTPStatus.NO_CONTENT)
async def upload_traffic_samples(
    request: TrafficSamplesRequest,
    caller: DetachedCallerDep,
    gateway: GatewayDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> None:
    readings = await gateway.call_service(filter_readings, caller.user, request.readings, now)
    located_readings = await gateway.routing_pool.call_router(locate_readings, readings)
    await gateway.call_service(record_samples, secret_key, caller.user.id, located_readings, now)
