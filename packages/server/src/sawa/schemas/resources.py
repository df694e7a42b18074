"""Resource names: the OpenAPI tags of the routes, and so the app's cache tags."""

from enum import StrEnum, auto


class ResourceName(StrEnum):
    APPROVALS = auto()
    CIRCLES = auto()
    CONTACTS = auto()
    CONVERSATIONS = auto()
    DESTINATIONS = auto()
    ERRANDS = auto()
    MESSAGES = auto()
    OUTINGS = auto()
    POSITIONS = auto()
    PROFILE = auto()
    SESSIONS = auto()
    SETTINGS = auto()
    SHARES = auto()
    SOS = auto()
    TRANSIT = auto()
