"""The choices of the office's searchable filters and form fields."""

from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Select, null, select

from vendseal.articles.models import Article
from vendseal.auth.dependencies import CurrentAdmin
from vendseal.customers.models import Customer
from vendseal.dependencies import SessionDep
from vendseal.machines.models import Machine
from vendseal.office.catalog import search_rows
from vendseal.office.report_filter import SearchText
from vendseal.organizations.models import User
from vendseal.schemas import WireModel

router = APIRouter(prefix="/api/office/options", tags=["office"])

MAX_OPTION_COUNT = 50

Entity = Literal["customers", "machines", "technicians", "articles"]


class Option(WireModel):
    id: UUID
    label: str
    detail: str | None


class OptionQuery(WireModel):
    text: SearchText = ""
    selected_id: UUID | None = None


class OptionList(WireModel):
    options: list[Option]
    selected: Option | None


def select_options(entity: Entity, org_id: UUID) -> Select[UUID, str, Any]:
    """Select the id, label and detail. Admins write reports too, so all users are technicians."""
    statements: dict[Entity, Select[UUID, str, Any]] = {
        "customers": select(Customer.id, Customer.name, null()).where(
            Customer.org_id == org_id, Customer.deleted_at.is_(None)
        ),
        "machines": select(Machine.id, Machine.qr_code, Machine.location_label).where(
            Machine.org_id == org_id, Machine.merged_into_id.is_(None)
        ),
        "technicians": select(User.id, User.display_name, null()).where(User.org_id == org_id),
        "articles": select(Article.id, Article.name, Article.sku).where(
            Article.org_id == org_id, Article.deleted_at.is_(None)
        ),
    }
    return statements[entity]


@router.get("/{entity}")
def list_options(
    entity: Entity, query: Annotated[OptionQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> OptionList:
    options = [
        Option(id=option_id, label=label, detail=detail)
        for option_id, label, detail in session.execute(select_options(entity, admin.org_id))
    ]
    matches = search_rows(options, query.text, lambda option: (option.label, option.detail))
    return OptionList(
        options=matches[:MAX_OPTION_COUNT],
        selected=next((option for option in options if option.id == query.selected_id), None),
    )
