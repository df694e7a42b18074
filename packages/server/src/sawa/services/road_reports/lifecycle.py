"""Files road reports, counts the votes on them and removes them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from sawa.database.locks import LockId
from sawa.errors.base import IdInUseError, NotFoundError, RateLimitedError
from sawa.models.road_reports import RoadReport, RoadReportType, RoadReportVote
from sawa.schemas.road_reports import RoadReportRequest, RoadReportResponse
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.regions import require_point_in_region
from sawa.services.road_reports.search import find_duplicate_report
from sawa.services.road_reports.subscriptions import publish_report

REPORT_LIFETIMES = {
    RoadReportType.POLICE: timedelta(minutes=60),
    RoadReportType.CRASH: timedelta(minutes=120),
    RoadReportType.HAZARD: timedelta(minutes=60),
    RoadReportType.STOPPED_VEHICLE: timedelta(minutes=60),
}
REMOVAL_DENY_COUNT = 3
MIN_REPORT_INTERVAL = timedelta(minutes=1)
# Counts votes, retries and refused reports too, since each takes the lock.
REQUEST_RATE_LIMIT = RateLimit("road_reports", max_count=20, window=timedelta(minutes=1))


def acquire_reports_lock(session: Session) -> None:
    """Serialise the writes, so that simultaneous duplicates merge and every vote counts."""
    session.exec(select(func.pg_advisory_xact_lock(LockId.ROAD_REPORTS.value)))


def enforce_report_interval(session: Session, user_id: UUID, now: datetime) -> None:
    last_filed_at = session.exec(
        select(func.max(RoadReportVote.filed_at)).where(RoadReportVote.user_id == user_id)
    ).one()
    if last_filed_at is not None and now < last_filed_at + MIN_REPORT_INTERVAL:
        raise RateLimitedError(
            f"A user can file one report per {MIN_REPORT_INTERVAL}",
            retry_after=last_filed_at + MIN_REPORT_INTERVAL - now,
        )


def insert_report(
    session: Session, user_id: UUID, request: RoadReportRequest, now: datetime
) -> RoadReport:
    if session.get(RoadReport, request.id):
        raise IdInUseError(request.id)
    report = RoadReport(
        **request.model_dump(by_alias=False),
        reporter_id=user_id,
        created_at=now,
        expires_at=now + REPORT_LIFETIMES[request.type],
    )
    session.add(report)
    session.flush()
    return report


def record_vote(session: Session, report: RoadReport, vote: RoadReportVote, now: datetime) -> None:
    """Store `vote` in place of the user's previous one, and publish the recounted `report`."""
    session.merge(vote)
    votes = session.exec(select(RoadReportVote).filter_by(report_id=report.id)).all()
    report.confirms = sum(row.is_confirmed and row.user_id != report.reporter_id for row in votes)
    report.denies = sum(not row.is_confirmed for row in votes)
    if report.denies >= REMOVAL_DENY_COUNT:
        report.expires_at = now
    publish_report(session, report, now)


def file_report(
    session: Session, user_id: UUID, request: RoadReportRequest, now: datetime
) -> RoadReportResponse:
    """Return the new report, or the nearby duplicate that `request` confirms."""
    enforce_rate_limit(session, REQUEST_RATE_LIMIT, user_id, now)
    require_point_in_region(session, request)
    acquire_reports_lock(session)
    report = session.exec(
        select(RoadReport).join(RoadReportVote).filter_by(user_id=user_id, request_id=request.id)
    ).first()
    if report is None:
        enforce_report_interval(session, user_id, now)
        duplicate = find_duplicate_report(session, request, now)
        report = duplicate or insert_report(session, user_id, request, now)
        vote = RoadReportVote(
            report_id=report.id,
            user_id=user_id,
            is_confirmed=True,
            request_id=request.id,
            filed_at=now,
        )
        record_vote(session, report, vote, now)
    return RoadReportResponse.model_validate(report)


def vote_on_report(
    session: Session, user_id: UUID, report_id: UUID, is_confirmed: bool, now: datetime
) -> None:
    """A vote on a report that has just ended is accepted and changes nothing."""
    enforce_rate_limit(session, REQUEST_RATE_LIMIT, user_id, now)
    acquire_reports_lock(session)
    report = session.get(RoadReport, report_id)
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    if report.expires_at > now:
        vote = session.get(RoadReportVote, (report_id, user_id))
        if vote is None:
            vote = RoadReportVote(report_id=report_id, user_id=user_id, is_confirmed=is_confirmed)
        else:
            vote.is_confirmed = is_confirmed
        record_vote(session, report, vote, now)


def delete_expired_reports(session: Session, now: datetime) -> None:
    """A report outlasts its expiry by MIN_REPORT_INTERVAL, which its votes enforce."""
    session.exec(delete(RoadReport).where(col(RoadReport.expires_at) <= now - MIN_REPORT_INTERVAL))
