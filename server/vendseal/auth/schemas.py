from typing import Annotated
from uuid import UUID

from pydantic import Field

from vendseal.auth.models import LoginOutcome
from vendseal.organizations.models import Role
from vendseal.schemas import (
    MAX_EMAIL_LENGTH,
    Email,
    Name,
    Timestamp,
    WireModel,
    WithoutNul,
)


class CodeRequest(WireModel):
    email: Email


class CodeVerification(WireModel):
    email: Email
    code: Name
    device_id: Name
    login_event_id: UUID | None = None


class UserProfile(WireModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    org_id: UUID
    org_name: str


class SignIn(WireModel):
    token: str
    user: UserProfile


class LoginEventInput(WireModel):
    id: UUID
    user_id: UUID | None = None
    # As it was typed, so it need not be a valid address.
    email: Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), WithoutNul] | None = None
    device_id: Name
    at: Timestamp
    outcome: LoginOutcome
