"""The base class and field types of every request, response and event."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from sawa.helpers.codes import normalize_code

SUPPORTED_YEARS = range(2000, 2200)
MAX_TYPED_CODE_LENGTH = 40


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


def convert_to_utc(timestamp: datetime) -> datetime:
    if timestamp.year not in SUPPORTED_YEARS:
        raise ValueError(f"year {timestamp.year} is outside {SUPPORTED_YEARS}")
    return timestamp.astimezone(UTC)


def check_visible_character(text: str) -> str:
    if not any(character.isprintable() and not character.isspace() for character in text):
        raise ValueError("the text has no visible character")
    return text


REQUIRE_VISIBLE_CHARACTER = AfterValidator(check_visible_character)

# A constrained string also rejects lone surrogates; PostgreSQL stores neither those nor NUL.
SingleLineText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern="^[^\\x00-\\x1f\\x7f-\\x9f\u2028\u2029]*$"),
]
MultilineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
TypedCode = Annotated[str, Field(max_length=MAX_TYPED_CODE_LENGTH), AfterValidator(normalize_code)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# Degrees clockwise from north.
Heading = Annotated[float, Field(ge=0, le=360)]


class GeoPoint(ApiModel):
    lat: Latitude
    lng: Longitude
