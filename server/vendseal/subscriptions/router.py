from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from vendseal.auth.dependencies import CurrentUser
from vendseal.auth.sessions import Principal
from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.organizations.service import get_owner
from vendseal.schemas import Timestamp, WireModel
from vendseal.services import Services
from vendseal.subscriptions.gate import is_subscription_active

router = APIRouter(tags=["subscription"])


class Plan(WireModel):
    price: str | None
    period: str | None
    terms_url: str | None
    privacy_url: str | None
    contact: str | None


class Entitlement(WireModel):
    user_id: UUID
    active: bool
    expires_at: Timestamp | None
    is_owner: bool
    owner_name: str
    owner_email: str
    server_time: Timestamp
    plan: Plan


def build_entitlement(session: Session, services: Services, principal: Principal) -> Entitlement:
    owner = get_owner(session, principal.org_id)
    settings = services.settings
    now = services.clock()
    return Entitlement(
        user_id=principal.user_id,
        active=is_subscription_active(principal.subscription_expires_at, now),
        expires_at=principal.subscription_expires_at,
        is_owner=owner.id == principal.user_id,
        owner_name=owner.display_name,
        owner_email=owner.email,
        server_time=now,
        plan=Plan(
            price=settings.plan_price,
            period=settings.plan_period,
            terms_url=settings.plan_terms_url,
            privacy_url=settings.plan_privacy_url,
            contact=settings.plan_contact,
        ),
    )


@router.get("/entitlement")
def get_entitlement(
    principal: CurrentUser, session: SessionDep, services: ServicesDep
) -> Entitlement:
    return build_entitlement(session, services, principal)
