"""Sign-in to the office. These routes work without a subscription."""

from fastapi import APIRouter, Depends, Response

from vendseal.auth.dependencies import SESSION_COOKIE, CurrentAdmin, require_csrf_header
from vendseal.auth.models import SessionKind
from vendseal.auth.schemas import CodeRequest, CodeVerification, UserProfile
from vendseal.auth.service import get_profile, request_code, verify_code
from vendseal.auth.sessions import SESSION_LIFETIME, end_session
from vendseal.dependencies import ClientAddress, ServicesDep, SessionDep
from vendseal.schemas import Name, WireModel
from vendseal.subscriptions.router import Entitlement, build_entitlement

router = APIRouter(prefix="/api/office", tags=["office"])

OFFICE_DEVICE_ID = "office"


class OfficeSignIn(CodeRequest):
    code: Name


class OfficeSession(WireModel):
    user: UserProfile
    time_zone: str
    entitlement: Entitlement


@router.post("/request-code", status_code=204, dependencies=[Depends(require_csrf_header)])
def request_office_code(
    body: CodeRequest, services: ServicesDep, client_address: ClientAddress
) -> None:
    request_code(services, body.email, client_address)


@router.post("/sign-in", status_code=204, dependencies=[Depends(require_csrf_header)])
def sign_in_to_office(
    body: OfficeSignIn, response: Response, services: ServicesDep, client_address: ClientAddress
) -> None:
    attempt = CodeVerification(email=body.email, code=body.code, device_id=OFFICE_DEVICE_ID)
    sign_in = verify_code(services, attempt, client_address, SessionKind.OFFICE)
    response.set_cookie(
        SESSION_COOKIE,
        sign_in.token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        httponly=True,
        samesite="strict",
        secure=services.settings.public_url.startswith("https://"),
    )


@router.get("/session")
def get_office_session(
    admin: CurrentAdmin, session: SessionDep, services: ServicesDep
) -> OfficeSession:
    return OfficeSession(
        user=get_profile(session, admin.user_id),
        time_zone=admin.time_zone,
        entitlement=build_entitlement(session, services, admin),
    )


@router.post("/sign-out", status_code=204)
def sign_out_of_office(admin: CurrentAdmin, response: Response, session: SessionDep) -> None:
    end_session(session, admin.session_id)
    response.delete_cookie(SESSION_COOKIE)
