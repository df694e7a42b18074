"""Confirmation of notifications. Delivery is over the socket."""

from http import HTTPStatus

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, NowDep, SessionDep
from sawa.schemas.notifications import NotificationConfirmationRequest
from sawa.services.notifications import delivery
from sawa.services.sos.alerts import record_alert_deliveries

router = APIRouter()


@router.post("/notifications/confirm", status_code=HTTPStatus.NO_CONTENT)
def confirm_notifications(
    request: NotificationConfirmationRequest, session: SessionDep, caller: CallerDep, now: NowDep
) -> None:
    # In this order, rows are locked as an acknowledgement locks them, so the two cannot deadlock.
    record_alert_deliveries(session, caller.user.id, request.notification_ids, now)
    delivery.confirm_notifications(session, caller, request.notification_ids)
