"""The production application, with the dev routes and access for the browser preview."""

from fastapi import FastAPI

from dev.browser_access import DEV_ROUTE_PREFIX, allow_preview
from dev.clock import AdjustableClock
from dev.inbox import Inbox
from dev.routes import accounts, clock, emails, region, simulations
from sawa.application import create_app
from sawa.runtime import Runtime

DEV_ROUTERS = [accounts.router, clock.router, emails.router, region.router, simulations.router]


def create_development_app(
    runtime: Runtime, adjustable_clock: AdjustableClock, inbox: Inbox, preview_port: int
) -> FastAPI:
    app = create_app(runtime)
    app.state.clock = adjustable_clock
    app.state.inbox = inbox
    for router in DEV_ROUTERS:
        app.include_router(router, prefix=DEV_ROUTE_PREFIX)
    allow_preview(app, preview_port)
    return app
