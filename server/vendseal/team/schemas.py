from uuid import UUID

from vendseal.auth.models import LoginOutcome, SessionKind
from vendseal.office.paging import PageQuery
from vendseal.organizations.models import Role
from vendseal.schemas import Timestamp, WireModel


class TeamMember(WireModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    is_owner: bool
    is_active: bool
    last_sync_at: Timestamp | None


class AccessChange(WireModel):
    """An absent field keeps its value, so a role change never undoes a deactivation."""

    role: Role | None = None
    is_active: bool | None = None


class LoginQuery(PageQuery):
    user_id: UUID | None = None
    outcome: LoginOutcome | None = None


class LoginItem(WireModel):
    id: UUID
    display_name: str
    email: str
    device_id: str
    kind: SessionKind
    outcome: LoginOutcome
    at: Timestamp
    is_device_reported: bool
