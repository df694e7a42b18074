"""Refusals that concern outings and location shares."""

from sawa.errors.base import ConflictError, ForbiddenError, InvalidInputError


class InviteNotAllowedError(ForbiddenError):
    code = "invite_not_allowed"


class OrganiserRequiredError(ForbiddenError):
    code = "organiser_required"


class InvalidStartTimeError(InvalidInputError):
    code = "invalid_start_time"


class OutingEndedError(ConflictError):
    code = "outing_ended"


class OutingNotAcceptedError(ConflictError):
    code = "outing_not_accepted"


class TripTooEarlyError(ConflictError):
    code = "trip_too_early"


class AudienceEmptyError(ConflictError):
    code = "audience_empty"


class ShareClosedError(ConflictError):
    code = "share_closed"
