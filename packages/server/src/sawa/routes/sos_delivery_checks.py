"""Starts an SOS delivery check, and collects the report of each recipient's phone."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.sos import SosDeliveryCheckRequest, SosDeliveryCheckResponse, SosReadinessRequest
from sawa.services.sos import delivery_checks

router = APIRouter(prefix="/sos-delivery-checks", tags=[ResourceName.SOS])


@router.post("", status_code=HTTPStatus.NO_CONTENT)
def start_sos_delivery_check(
    request: SosDeliveryCheckRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    delivery_checks.start_delivery_check(session, user, request.id, now)


@router.get("/latest")
def get_latest_sos_delivery_check(
    session: SessionDep, user: UserDep
) -> SosDeliveryCheckResponse | None:
    return delivery_checks.find_latest_delivery_check(session, user.id)


@router.put("/{check_id}/result", status_code=HTTPStatus.NO_CONTENT)
def report_sos_readiness(
    check_id: UUID, request: SosReadinessRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    delivery_checks.report_readiness(session, user.id, check_id, request.readiness, now)
