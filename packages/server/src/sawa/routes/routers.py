"""Every router of the API."""

from sawa.routes import (
    approvals,
    auth,
    children,
    circles,
    contacts,
    device_sessions,
    invite_codes,
    notifications,
    outings,
    photos,
    positions,
    profile,
    routing,
    settings,
    shares,
    socket,
)

ROUTERS = [
    approvals.router,
    auth.router,
    children.router,
    circles.router,
    contacts.router,
    device_sessions.router,
    invite_codes.router,
    notifications.router,
    outings.router,
    photos.router,
    positions.router,
    profile.router,
    routing.router,
    settings.router,
    shares.router,
    socket.router,
]
