"""Refusals that concern errands."""

from sawa.errors.base import ConflictError, ForbiddenError


class ErrandAlreadyTakenError(ConflictError):
    code = "errand_already_taken"


class ErrandClosedError(ConflictError):
    code = "errand_closed"


class RequesterRequiredError(ForbiddenError):
    code = "requester_required"
