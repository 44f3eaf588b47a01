import secrets
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from vendseal.auth.sessions import Principal
from vendseal.database import copy_rows
from vendseal.errors import InvalidError, NotFoundError, UnauthenticatedError
from vendseal.hashing import hash_text
from vendseal.office.report_filter import Conditions, build_report_conditions
from vendseal.organizations.models import User
from vendseal.reports.models import Report
from vendseal.sharing.models import SharedReport, ShareLink
from vendseal.sharing.schemas import CreatedShareLink, LinkState, NewShareLink

MAX_SHARED_REPORT_COUNT = 10_000
SECRET_BYTES = 32


def get_link_state(link: ShareLink, now: datetime) -> LinkState:
    if link.revoked_at:
        return LinkState.REVOKED
    return LinkState.ACTIVE if now < link.expires_at else LinkState.EXPIRED


def find_report_ids(session: Session, admin: Principal, fields: NewShareLink) -> list[UUID]:
    if fields.filter is None:
        scope: Conditions = [Report.org_id == admin.org_id, Report.id == fields.report_id]
    else:
        scope = build_report_conditions(admin.org_id, ZoneInfo(admin.time_zone), fields.filter)
    statement = select(Report.id).where(*scope).limit(MAX_SHARED_REPORT_COUNT + 1)
    report_ids = list(session.scalars(statement))
    if not report_ids:
        raise NotFoundError("There is no report to share.")
    if len(report_ids) > MAX_SHARED_REPORT_COUNT:
        message = f"A link holds at most {MAX_SHARED_REPORT_COUNT:,} reports. Narrow the filters."
        raise InvalidError(message, "filter")
    return report_ids


def create_link(
    session: Session, admin: Principal, fields: NewShareLink, now: datetime
) -> CreatedShareLink:
    report_ids = find_report_ids(session, admin, fields)
    # The row lock makes a concurrent deactivation either refuse this link or revoke it.
    if not session.get_one(User, admin.user_id, with_for_update={"read": True}).is_active:
        raise UnauthenticatedError("Your session has ended. Sign in again.")
    secret = secrets.token_urlsafe(SECRET_BYTES)
    link = ShareLink(
        org_id=admin.org_id,
        created_by_id=admin.user_id,
        secret_hash=hash_text(secret),
        name=fields.name,
        report_count=len(report_ids),
        created_at=now,
        expires_at=now + timedelta(days=fields.lifetime_days),
    )
    session.add(link)
    session.flush()
    rows = [{"link_id": link.id, "report_id": report_id} for report_id in report_ids]
    copy_rows(session, SharedReport, rows)
    return CreatedShareLink(
        id=link.id, secret=secret, report_count=link.report_count, expires_at=link.expires_at
    )


def revoke_link(session: Session, org_id: UUID, link_id: UUID, now: datetime) -> None:
    link = session.get(ShareLink, link_id)
    if link is None or link.org_id != org_id:
        raise NotFoundError("This link does not exist.")
    link.revoked_at = link.revoked_at or now


def revoke_share_links_of_user(session: Session, user_id: UUID, now: datetime) -> None:
    session.execute(
        update(ShareLink)
        .where(ShareLink.created_by_id == user_id, ShareLink.revoked_at.is_(None))
        .values(revoked_at=now)
    )
