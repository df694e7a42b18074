"""Refusals of sign-in, profile changes and account deletion."""

from sawa.errors.base import BadRequestError, ConflictError, InvalidInputError


class InvalidCodeError(BadRequestError):
    code = "invalid_code"


class CodeExpiredError(BadRequestError):
    code = "code_expired"


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"


class ProfileIncompleteError(ConflictError):
    code = "profile_incomplete"
