"""The body of every refusal, over HTTP and over the socket."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from sawa.errors.base import InvalidInputError
from sawa.schemas.base import ApiModel


class ErrorBody(ApiModel):
    code: str
    params: dict[str, str | int]
    detail: str


def build_invalid_input_error(errors: Sequence[ErrorDetails]) -> InvalidInputError:
    """Describe the first validation error without repeating the input, which may be private."""
    field = ".".join(str(part) for part in errors[0]["loc"][1:])
    return InvalidInputError(f"{field or 'body'}: {errors[0]['msg']}", {"field": field})
