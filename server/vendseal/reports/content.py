"""The sealed report content, version 1. It is validated as received and never normalized."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from vendseal.articles.schemas import Unit
from vendseal.schemas import (
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_PERSON_NAME_LENGTH,
    check_year,
)

MAX_KEYS = 32
MAX_TASKS = 50
MAX_RESTOCK_LINES = 200
MAX_PHOTOS = 5
MAX_QUANTITY = 9999


class TaskType(StrEnum):
    CLEANING = "cleaning"
    INSTALLATION = "installation"
    REFILL = "refill"
    REPAIR = "repair"
    INSPECTION = "inspection"
    REMOVAL = "removal"
    OTHER = "other"


def check_time(value: str) -> str:
    check_year(datetime.fromisoformat(value))
    return value


def check_date(value: str) -> str:
    date.fromisoformat(value)
    return value


def check_not_blank(value: str) -> str:
    if not value.strip(" \t\r\n"):
        raise ValueError("Text should not be blank")
    return value


NO_NUL = r"^[^\x00]*$"
Id = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Sha256 = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
TimeText = Annotated[
    str, Field(pattern=r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$"), AfterValidator(check_time)
]
DateText = Annotated[str, Field(pattern=r"^\d{4}-\d\d-\d\d$"), AfterValidator(check_date)]
NameText = Annotated[str, Field(max_length=MAX_NAME_LENGTH, pattern=NO_NUL)]
NoteText = Annotated[str, Field(max_length=MAX_NOTES_LENGTH, pattern=NO_NUL)]
SignerName = Annotated[
    str, Field(max_length=MAX_PERSON_NAME_LENGTH, pattern=NO_NUL), AfterValidator(check_not_blank)
]


class ContentModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True, extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def check_key_count(cls, value: object) -> object:
        # Each unknown key would become an error object, which costs time and memory.
        if isinstance(value, dict) and len(value) > MAX_KEYS:
            raise ValueError(f"Object should have at most {MAX_KEYS} keys")
        return value


class TaskContent(ContentModel):
    id: Id
    type: TaskType
    note: NoteText | None


class RestockLineContent(ContentModel):
    id: Id
    article_id: Id
    article_name: NameText
    sku: NameText | None
    unit: Unit
    quantity: int = Field(strict=True, ge=1, le=MAX_QUANTITY)
    batch: NameText | None
    expiry: DateText | None


class PhotoContent(ContentModel):
    id: Id
    taken_at: TimeText
    sha256: Sha256

    @property
    def media_key(self) -> str:
        return f"{self.sha256}.jpg"


class SignatureContent(ContentModel):
    id: Id
    role: Literal["employee", "customer"]
    signer_name: SignerName
    signed_at: TimeText
    sha256: Sha256

    @property
    def media_key(self) -> str:
        return f"{self.sha256}.png"


class ReportContent(ContentModel):
    # Literal[1] would also accept true and 1.0, which serialize differently.
    version: int = Field(strict=True, ge=1, le=1, json_schema_extra={"const": 1})
    id: Id
    org_id: Id
    machine_id: Id
    customer_id: Id
    technician_id: Id
    started_at: TimeText
    sealed_at: TimeText
    notes: NoteText | None
    corrects_report_id: Id | None
    machine_code: NameText
    location_label: NameText
    customer_name: NameText
    technician_name: NameText
    tasks: list[TaskContent] = Field(min_length=1, max_length=MAX_TASKS, fail_fast=True)
    restock_lines: list[RestockLineContent] = Field(max_length=MAX_RESTOCK_LINES, fail_fast=True)
    photos: list[PhotoContent] = Field(max_length=MAX_PHOTOS)
    signatures: list[SignatureContent] = Field(max_length=2)

    @model_validator(mode="after")
    def check_rules(self) -> Self:
        if not self.restock_lines and any(task.type is TaskType.REFILL for task in self.tasks):
            raise ValueError("restockLines should have at least 1 item for a refill task")
        if [signature.role for signature in self.signatures] != ["employee", "customer"]:
            raise ValueError("signatures should be the employee's and then the customer's")
        if self.corrects_report_id == self.id:
            raise ValueError("correctsReportId should differ from id")
        return self
