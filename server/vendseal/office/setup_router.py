from fastapi import APIRouter
from sqlalchemy import exists, select

from vendseal.articles.models import Article
from vendseal.auth.dependencies import CurrentAdmin
from vendseal.customers.models import Customer
from vendseal.dependencies import SessionDep
from vendseal.machines.models import Machine
from vendseal.organizations.models import Role, User
from vendseal.reports.models import Report
from vendseal.schemas import WireModel

router = APIRouter(prefix="/api/office/setup", tags=["office"])


class SetupProgress(WireModel):
    has_customers: bool
    has_machines: bool
    has_articles: bool
    has_technicians: bool
    has_reports: bool


@router.get("")
def get_setup_progress(admin: CurrentAdmin, session: SessionDep) -> SetupProgress:
    org_id = admin.org_id
    steps = {
        "has_customers": exists().where(Customer.org_id == org_id, Customer.deleted_at.is_(None)),
        "has_machines": exists().where(Machine.org_id == org_id),
        "has_articles": exists().where(Article.org_id == org_id, Article.deleted_at.is_(None)),
        "has_technicians": exists().where(User.org_id == org_id, User.role == Role.TECHNICIAN),
        "has_reports": exists().where(Report.org_id == org_id),
    }
    statement = select(*(is_done.label(name) for name, is_done in steps.items()))
    return SetupProgress.model_validate(session.execute(statement).one())
