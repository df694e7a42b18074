"""Probes for a process supervisor and a load balancer. The app does not call them."""

from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import select

from sawa.errors.base import UnavailableError
from sawa.routes.dependencies import GatewayDep, SessionDep

router = APIRouter(include_in_schema=False)


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Answer while the event loop runs, whatever the state of the database."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(session: SessionDep, gateway: GatewayDep) -> None:
    """Routing is not checked: positions, chat and SOS work without it."""
    session.exec(select(1))
    if not gateway.listener.is_listening.is_set():
        raise UnavailableError("The event listener is not connected to the database")
