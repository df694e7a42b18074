"""Refusals that concern conversations."""

from sawa.errors.base import ForbiddenError


class ConversationClosedError(ForbiddenError):
    code = "conversation_closed"
