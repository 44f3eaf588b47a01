"""Routes without authentication, for the dev controls, the fake subscription and tests."""

import re
import secrets
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from vendseal.auth.schemas import SignIn
from vendseal.dependencies import ServicesDep
from vendseal.errors import NotFoundError
from vendseal.organizations.writer import write_organization
from vendseal.schemas import Timestamp, WireModel
from vendseal.subscriptions.service import grant_subscription, revoke_subscription
from vendseal_dev.mailer import DirectoryMailer
from vendseal_dev.organizations import (
    backdate_clock,
    create_demo_organization,
    sign_in_without_code,
)
from vendseal_dev.seed import seed_organization

router = APIRouter(prefix="/dev")


class LastCode(WireModel):
    code: str


class SubscriptionChange(WireModel):
    org_id: UUID
    expires_at: Timestamp | None


class OrganizationRequest(WireModel):
    data: Literal["empty", "sample", "longNames"]
    expires_at: Timestamp | None
    technician_count: int = Field(default=1, ge=1, le=100)


class CreatedOrganization(WireModel):
    org_id: UUID
    owner: SignIn
    admin: SignIn
    technicians: list[SignIn]


@router.get("/last-code")
def get_last_code(email: str, services: ServicesDep) -> LastCode:
    assert isinstance(services.mailer, DirectoryMailer)
    match = re.search(r"code is (\d{6})", services.mailer.read_last_body(email))
    if match is None:
        raise NotFoundError(f"No code has been sent to {email}.")
    return LastCode(code=match[1])


@router.post("/subscription", status_code=204)
def set_subscription(body: SubscriptionChange, services: ServicesDep) -> None:
    with write_organization(services, body.org_id) as writer:
        if body.expires_at:
            grant_subscription(writer, body.expires_at)
        else:
            revoke_subscription(writer)


@router.post("/organizations")
def create_isolated_organization(
    body: OrganizationRequest, services: ServicesDep
) -> CreatedOrganization:
    users = create_demo_organization(
        services if body.data == "empty" else backdate_clock(services),
        body.expires_at,
        body.technician_count,
        email_suffix=f".{secrets.token_hex(4)}",
        has_long_names=body.data == "longNames",
    )
    if body.data != "empty":
        seed_organization(services, users[0].org_id, users, body.data)
    owner, admin, *technicians = (sign_in_without_code(services, user) for user in users)
    return CreatedOrganization(
        org_id=owner.user.org_id, owner=owner, admin=admin, technicians=technicians
    )
