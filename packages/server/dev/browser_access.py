"""Lets the browser preview call the API, and keeps every other web page from the dev routes."""

import re
from http import HTTPStatus

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.requests import HTTPConnection
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOOPBACK_HOSTNAMES = ("localhost", "127.0.0.1")
DEV_ROUTE_PREFIX = "/dev"
BEARER_SUBPROTOCOL = "bearer"
TOKEN_COOKIE_NAME = "sawa_token"
PHOTO_PATH_PATTERN = re.compile("/users/[^/]+/photo")


def set_bearer_token(scope: Scope, token: str) -> None:
    MutableHeaders(scope=scope).setdefault("Authorization", f"Bearer {token}")


class SocketTokenMiddleware:
    """A browser's WebSocket cannot send headers, so it offers the subprotocols [bearer, TOKEN]."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        match scope.get("subprotocols"):
            case [subprotocol, token] if subprotocol == BEARER_SUBPROTOCOL:
                set_bearer_token(scope, token)
                await self._app(scope, receive, send_with_subprotocol)
            case _:
                await self._app(scope, receive, send)


class PhotoCookieMiddleware:
    """A browser's image request cannot send headers, so it carries the token in a cookie."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_photo = scope.get("method") == "GET" and PHOTO_PATH_PATTERN.fullmatch(scope["path"])
        if is_photo and (token := HTTPConnection(scope).cookies.get(TOKEN_COOKIE_NAME)):
            set_bearer_token(scope, token)
        await self._app(scope, receive, send)


class DevRouteGuardMiddleware:
    """The dev routes sign anyone in, and CORS only hides a response: it runs the request."""

    def __init__(self, app: ASGIApp, preview_origins: list[str]) -> None:
        self._app = app
        self._preview_origins = preview_origins

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_dev_route = scope["type"] == "http" and scope["path"].startswith(f"{DEV_ROUTE_PREFIX}/")
        if is_dev_route and not self._is_trusted(HTTPConnection(scope)):
            detail = f"The dev routes accept loopback clients and origins {self._preview_origins}"
            await PlainTextResponse(detail, HTTPStatus.FORBIDDEN)(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    def _is_trusted(self, connection: HTTPConnection) -> bool:
        return (
            connection.client is not None
            and connection.client.host in LOOPBACK_HOSTNAMES
            # A page whose domain resolves to loopback sends no Origin with a GET, but its Host.
            and connection.url.hostname in LOOPBACK_HOSTNAMES
            and connection.headers.get("Origin") in (None, *self._preview_origins)
        )


def allow_preview(app: FastAPI, preview_port: int) -> None:
    origins = [f"http://{hostname}:{preview_port}" for hostname in LOOPBACK_HOSTNAMES]
    app.add_middleware(SocketTokenMiddleware)
    app.add_middleware(PhotoCookieMiddleware)
    app.add_middleware(DevRouteGuardMiddleware, origins)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
