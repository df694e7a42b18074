"""The WebSocket endpoint."""

from typing import Annotated

from fastapi import APIRouter, Header, WebSocket

from sawa.realtime.socket_lifecycle import serve_socket
from sawa.routes.dependencies import GatewayDep

router = APIRouter()


@router.websocket("/socket")
async def open_socket(
    websocket: WebSocket, gateway: GatewayDep, authorization: Annotated[str, Header()] = ""
) -> None:
    await serve_socket(gateway, websocket, authorization.removeprefix("Bearer "))
