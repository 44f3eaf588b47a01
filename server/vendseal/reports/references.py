from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from vendseal.articles.models import Article
from vendseal.articles.service import ARCHIVED_VALUES
from vendseal.catalog import amend_row
from vendseal.customers.models import Customer
from vendseal.database import IDS, ORG_ID
from vendseal.errors import MissingReferenceError
from vendseal.machines.models import Machine
from vendseal.organizations.writer import OrganizationWriter
from vendseal.reports.content import ReportContent

FirstMachine = aliased(Machine)

SELECT_MACHINES = (
    select(Machine.id, FirstMachine.id, FirstMachine.customer_id)
    .join(FirstMachine, FirstMachine.id == func.coalesce(Machine.merged_into_id, Machine.id))
    .where(Machine.org_id == ORG_ID, Machine.id == IDS)
)
SELECT_CUSTOMERS = select(Customer.id).where(Customer.org_id == ORG_ID, Customer.id == IDS)
SELECT_ARTICLES = select(Article.id, Article.deleted_at).where(
    Article.org_id == ORG_ID, Article.id == IDS
)


class ResolvedMachine(NamedTuple):
    id: UUID
    customer_id: str


class References:
    """The machines, customers and articles that a batch of reports names, in three queries."""

    def __init__(self, writer: OrganizationWriter, contents: Sequence[ReportContent]) -> None:
        def bind(ids: Iterable[str]) -> dict[str, object]:
            return {"org_id": writer.org_id, "ids": list(set(ids))}

        session = writer.session
        machines = session.execute(SELECT_MACHINES, bind(item.machine_id for item in contents))
        customer_ids = session.scalars(
            SELECT_CUSTOMERS, bind(item.customer_id for item in contents)
        )
        articles = session.execute(
            SELECT_ARTICLES,
            bind(line.article_id for item in contents for line in item.restock_lines),
        ).all()
        self._writer = writer
        self._machines = {
            str(machine_id): ResolvedMachine(first_id, str(customer_id))
            for machine_id, first_id, customer_id in machines
        }
        self._customer_ids = {str(customer_id) for customer_id in customer_ids}
        self._article_ids = {str(article.id) for article in articles}
        self._deleted_article_ids = {str(article.id) for article in articles if article.deleted_at}

    def resolve(self, content: ReportContent) -> ResolvedMachine:
        """Return the report's machine, after checking that every row it names exists."""
        if content.machine_id not in self._machines:
            raise MissingReferenceError("machineId", content.machine_id)
        if content.customer_id not in self._customer_ids:
            raise MissingReferenceError("customerId", content.customer_id)
        for index, line in enumerate(content.restock_lines):
            if line.article_id not in self._article_ids:
                raise MissingReferenceError(f"restockLines.{index}.articleId", line.article_id)
        return self._machines[content.machine_id]

    def archive_deleted_articles(self, content: ReportContent) -> None:
        for line in content.restock_lines:
            if line.article_id in self._deleted_article_ids:
                self._deleted_article_ids.remove(line.article_id)
                article = self._writer.session.get_one(Article, UUID(line.article_id))
                amend_row(self._writer, article, **ARCHIVED_VALUES)
