import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from vendseal.catalog import RowVersion
from vendseal.schemas import Name, OptionalName, OptionalNotes, Timestamp, WireModel


def check_email_shape(value: str | None) -> str | None:
    # No stricter than the app's form, so a customer that was saved offline is never refused.
    if value is not None and not re.fullmatch(r"[^@\s]+@[^@\s]+", value):
        raise ValueError("Enter a valid email address")
    return value


class CustomerFields(WireModel):
    name: Name
    contact_name: OptionalName = None
    phone: OptionalName = None
    email: Annotated[OptionalName, AfterValidator(check_email_shape)] = None
    billing_ref: OptionalName = None
    notes: OptionalNotes = None


class CustomerInput(CustomerFields, RowVersion):
    deleted_at: Timestamp | None = None


class CustomerRow(RowVersion):
    org_id: UUID
    name: str
    contact_name: str | None
    phone: str | None
    email: str | None
    billing_ref: str | None
    notes: str | None
    deleted_at: Timestamp | None
