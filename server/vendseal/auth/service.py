"""Sign-in by one-time code. A failed attempt must be stored too, so these functions commit."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vendseal.auth import rate_limits
from vendseal.auth.login_events import record_attempt
from vendseal.auth.models import LoginOutcome, SessionKind, SignInCode
from vendseal.auth.rate_limits import enforce_rate_limit
from vendseal.auth.schemas import CodeVerification, SignIn, UserProfile
from vendseal.auth.sessions import start_session
from vendseal.errors import ApiError, ForbiddenError, UnauthenticatedError
from vendseal.hashing import compute_hmac, derive_key
from vendseal.mail import Mail
from vendseal.organizations.models import Organization, Role, User
from vendseal.organizations.service import find_user_by_email
from vendseal.services import Services

CODE_LIFETIME_MINUTES = 10
MAX_FAILURE_COUNT = 5


class InvalidCodeError(UnauthenticatedError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("That code is wrong or has expired.", "code")


def compute_code_hmac(services: Services, user_id: UUID, code: str) -> str:
    key = derive_key(services.settings.secret_key, "sign-in-code")
    return compute_hmac(key, f"{user_id} {code}")


def request_code(services: Services, email: str, client_address: str) -> None:
    enforce_rate_limit(services, rate_limits.CODE_REQUESTS_PER_CLIENT, client_address)
    enforce_rate_limit(services, rate_limits.CODE_REQUESTS_PER_EMAIL, email)
    with services.open_transaction() as session:
        user = find_user_by_email(session, email)
        code = issue_code(session, services, user.id) if user and user.is_active else None
    if code is None:
        # An unknown address gets the same reply as a known one, during an SMTP outage too.
        services.mailer.check_connection()
        return
    body = (
        f"Your Vendseal sign-in code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, ignore this email.\n"
    )
    services.mailer.send(Mail(email, "Your Vendseal sign-in code", body))


def issue_code(session: Session, services: Services, user_id: UUID) -> str:
    """Store and return a new code, which replaces the user's previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hmac": compute_code_hmac(services, user_id, code),
        "expires_at": services.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failure_count": 0,
    }
    session.execute(
        insert(SignInCode)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[SignInCode.user_id], set_=values)
    )
    return code


def consume_code(session: Session, services: Services, user_id: UUID, code: str) -> bool:
    # The row lock makes concurrent tries count one by one.
    stored = session.get(SignInCode, user_id, with_for_update=True)
    if stored is None or stored.expires_at <= services.clock():
        return False
    is_correct = hmac.compare_digest(stored.code_hmac, compute_code_hmac(services, user_id, code))
    if is_correct or stored.failure_count + 1 >= MAX_FAILURE_COUNT:
        session.delete(stored)
    else:
        stored.failure_count += 1
    return is_correct


def verify_code(
    services: Services, attempt: CodeVerification, client_address: str, kind: SessionKind
) -> SignIn:
    enforce_rate_limit(services, rate_limits.VERIFICATIONS_PER_CLIENT, client_address)
    enforce_rate_limit(services, rate_limits.VERIFICATIONS_PER_EMAIL, attempt.email)
    with services.open_transaction() as session:
        user = find_user_by_email(session, attempt.email)
        error: ApiError
        if not (user and user.is_active and consume_code(session, services, user.id, attempt.code)):
            error = InvalidCodeError()
        elif kind is SessionKind.OFFICE and user.role is not Role.ADMIN:
            error = ForbiddenError("The office is for admins only.")
        else:
            record_attempt(session, services.clock(), attempt, user, kind, LoginOutcome.SUCCESS)
            token = start_session(session, services, user.id, kind)
            return SignIn(token=token, user=get_profile(session, user.id))
        record_attempt(session, services.clock(), attempt, user, kind, LoginOutcome.FAILURE)
    raise error


def get_profile(session: Session, user_id: UUID) -> UserProfile:
    user = session.get_one(User, user_id)
    return UserProfile(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        org_id=user.org_id,
        org_name=session.get_one(Organization, user.org_id).name,
    )
