from fastapi import APIRouter

from vendseal.auth import service
from vendseal.auth.dependencies import CurrentUser
from vendseal.auth.models import SessionKind
from vendseal.auth.schemas import CodeRequest, CodeVerification, SignIn, UserProfile
from vendseal.auth.sessions import end_session
from vendseal.dependencies import ClientAddress, ServicesDep, SessionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
def request_code(body: CodeRequest, services: ServicesDep, client_address: ClientAddress) -> None:
    """Mails a one-time code. The reply is the same for a known and an unknown address."""
    service.request_code(services, body.email, client_address)


@router.post("/verify")
def verify_code(
    body: CodeVerification, services: ServicesDep, client_address: ClientAddress
) -> SignIn:
    return service.verify_code(services, body, client_address, SessionKind.PHONE)


@router.get("/me")
def get_current_user(principal: CurrentUser, session: SessionDep) -> UserProfile:
    return service.get_profile(session, principal.user_id)


@router.post("/sign-out", status_code=204)
def sign_out(principal: CurrentUser, session: SessionDep) -> None:
    end_session(session, principal.session_id)
