"""Filing road reports and voting on them. A driver reads them with the route's conditions."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.road_reports import RoadReportRequest, RoadReportResponse, RoadReportVoteRequest
from sawa.services.road_reports import lifecycle

router = APIRouter(prefix="/reports")


@router.post("")
def file_report(
    request: RoadReportRequest, session: SessionDep, user: UserDep, now: NowDep
) -> RoadReportResponse:
    return lifecycle.file_report(session, user.id, request, now)


@router.put("/{report_id}/vote", status_code=HTTPStatus.NO_CONTENT)
def vote_on_report(
    report_id: UUID, request: RoadReportVoteRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    lifecycle.vote_on_report(session, user.id, report_id, request.is_confirmed, now)
