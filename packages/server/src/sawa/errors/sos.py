"""Refusals that concern an SOS."""

from sawa.errors.base import ConflictError


class NoSosRecipientsError(ConflictError):
    code = "no_sos_recipients"


class SosOnOtherDeviceError(ConflictError):
    code = "sos_on_other_device"
