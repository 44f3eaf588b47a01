from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from vendseal.auth.models import SessionKind
from vendseal.auth.sessions import Principal, authenticate_token
from vendseal.dependencies import ServicesDep
from vendseal.errors import ForbiddenError
from vendseal.organizations.models import Role

SESSION_COOKIE = "vendseal_session"
CSRF_HEADER = "X-Requested-With"
CSRF_HEADER_VALUE = "vendseal"

bearer_scheme = HTTPBearer(auto_error=False)
cookie_scheme = APIKeyCookie(name=SESSION_COOKIE, auto_error=False)


def authenticate_user(
    services: ServicesDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    token = credentials.credentials if credentials else None
    return authenticate_token(services, token, SessionKind.PHONE)


def require_csrf_header(request: Request) -> None:
    """Another site cannot add a custom header, because the server allows no CORS preflight."""
    is_safe_method = request.method in ("GET", "HEAD")
    if not is_safe_method and request.headers.get(CSRF_HEADER) != CSRF_HEADER_VALUE:
        raise ForbiddenError(f"The {CSRF_HEADER} header must be {CSRF_HEADER_VALUE!r}.")


def authenticate_admin(
    request: Request, services: ServicesDep, token: Annotated[str | None, Depends(cookie_scheme)]
) -> Principal:
    principal = authenticate_token(services, token, SessionKind.OFFICE)
    require_csrf_header(request)
    if principal.role is not Role.ADMIN:
        raise ForbiddenError("The office is for admins only.")
    return principal


CurrentUser = Annotated[Principal, Depends(authenticate_user)]
CurrentAdmin = Annotated[Principal, Depends(authenticate_admin)]
