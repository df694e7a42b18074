"""The application factory, shared by the production and development entry points."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Lifespan

from sawa.realtime.gateway import Gateway
from sawa.routes.error_handlers import register_error_handlers
from sawa.routes.request_log import RequestLogMiddleware
from sawa.routes.routers import ROUTERS
from sawa.runtime import Runtime
from sawa.schemas.errors import ErrorBody

MAX_BODY_SIZE_BYTES = 5 * 1024 * 1024


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes and middleware. Without `lifespan` it can only describe itself."""
    app = FastAPI(
        title="Sawa",
        version=version("sawa"),
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    @asynccontextmanager
    async def run_gateway(_app: FastAPI) -> AsyncIterator[dict[str, Gateway]]:
        gateway = Gateway(runtime)
        async with gateway.run_background_tasks():
            yield {"gateway": gateway}

    return build_api(run_gateway)
