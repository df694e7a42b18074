"""Every router of the API."""

from sawa.routes import (
    notifications,
    profile,
    routing,
    socket,
)

ROUTERS = [
    notifications.router,
    profile.router,
    routing.router,
    socket.router,
]
