"""Every router of the API."""

from sawa.routes import (
    notifications,
    profile,
    socket,
)

ROUTERS = [
    notifications.router,
    profile.router,
    socket.router,
]
