"""The base model and the field types that all wire schemas share."""

from datetime import UTC, datetime
from typing import Annotated, TypeVar

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from vendseal.clock import format_timestamp, truncate_to_milliseconds
from vendseal.errors import InvalidError

MAX_PERSON_NAME_LENGTH = 80
MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 5000
MAX_EMAIL_LENGTH = 320


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ErrorBody(WireModel):
    code: str
    message: str
    field: str | None = None


Model = TypeVar("Model", bound=BaseModel)


def validate_input(schema: type[Model], value: object) -> Model:
    """Validate `value`, or raise an InvalidError that names the first invalid field."""
    try:
        return schema.model_validate(value, from_attributes=False)
    except ValidationError as error:
        first = error.errors(include_url=False, include_input=False)[0]
        raise InvalidError.from_validation_error(first) from error


def check_year(value: datetime) -> datetime:
    # A margin of one year keeps every time zone conversion inside datetime's range.
    if not 1 < value.year < 9999:
        raise ValueError("Year should be between 2 and 9998")
    return value


def normalize_timestamp(value: datetime) -> datetime:
    # The offset can move a time into another year, and the stored time must be valid too.
    return truncate_to_milliseconds(check_year(check_year(value).astimezone(UTC)))


def reject_nul(value: str) -> str:
    if "\0" in value:
        raise ValueError("Text should not contain a NUL character")
    return value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_email(value: str) -> str:
    try:
        email = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address") from error
    return str(email.ascii_email).lower()


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(lambda value: format_timestamp(value), when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
WithoutNul = AfterValidator(reject_nul)
BlankAsNone = BeforeValidator(convert_blank_to_none)
Trimmed = StringConstraints(strip_whitespace=True, min_length=1)

PersonName = Annotated[str, Trimmed, Field(max_length=MAX_PERSON_NAME_LENGTH), WithoutNul]
Name = Annotated[str, Trimmed, Field(max_length=MAX_NAME_LENGTH), WithoutNul]
Notes = Annotated[str, Trimmed, Field(max_length=MAX_NOTES_LENGTH), WithoutNul]
OptionalName = Annotated[Name | None, BlankAsNone]
OptionalNotes = Annotated[Notes | None, BlankAsNone]
Email = Annotated[str, Trimmed, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
