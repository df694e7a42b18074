"""Confirmation of notifications. Delivery is over the socket."""

from http import HTTPStatus

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, SessionDep
from sawa.schemas.notifications import NotificationConfirmationRequest
from sawa.services import notifications

router = APIRouter()


@router.post("/notifications/confirm", status_code=HTTPStatus.NO_CONTENT)
def confirm_notifications(
    request: NotificationConfirmationRequest, session: SessionDep, caller: CallerDep
) -> None:
    notifications.confirm_notifications(session, caller, request.notification_ids)
