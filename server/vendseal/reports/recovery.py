"""After a backup restore, rebuilds lost customers, machines and articles from reports.

A row that the office created after the backup may now exist only on technicians' phones. They
cannot push it, so the reports that name it would be refused forever.
"""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import ValidationError

from vendseal.articles.models import Article
from vendseal.articles.schemas import ArticleFields
from vendseal.articles.service import save_article
from vendseal.catalog import CatalogModel, RowVersion, load_row
from vendseal.customers.models import Customer
from vendseal.customers.schemas import CustomerFields
from vendseal.customers.service import save_customer
from vendseal.errors import MissingReferenceError
from vendseal.machines.models import Machine
from vendseal.machines.schemas import MachineFields
from vendseal.machines.service import save_machine
from vendseal.organizations.writer import OrganizationWriter
from vendseal.reports.content import ReportContent

RECOVERY_PERIOD = timedelta(days=30)
# Loses against the complete row, if an admin's phone sends it later.
OLDEST_UPDATED_AT = datetime(1970, 1, 1, tzinfo=UTC)


def is_recovering(writer: OrganizationWriter) -> bool:
    restored_at = writer.organization.restored_at
    return restored_at is not None and writer.now < restored_at + RECOVERY_PERIOD


def rebuild_missing_rows(writer: OrganizationWriter, content: ReportContent) -> None:
    def is_missing(model: type[CatalogModel], row_id: str) -> bool:
        return load_row(writer, model, UUID(row_id)) is None

    def create_version(row_id: str) -> RowVersion:
        return RowVersion(id=UUID(row_id), created_at=writer.now, updated_at=OLDEST_UPDATED_AT)

    # A row that cannot be rebuilt stays missing, and the report gets its usual refusal.
    with suppress(ValidationError, MissingReferenceError):
        if is_missing(Customer, content.customer_id):
            customer = CustomerFields(name=content.customer_name)
            save_customer(writer, create_version(content.customer_id), customer)
        if is_missing(Machine, content.machine_id):
            machine = MachineFields(
                qr_code=content.machine_code,
                location_label=content.location_label,
                customer_id=UUID(content.customer_id),
            )
            save_machine(writer, create_version(content.machine_id), machine, merge_duplicate=True)
        for line in content.restock_lines:
            if is_missing(Article, line.article_id):
                article = ArticleFields(name=line.article_name, sku=line.sku, unit=line.unit)
                save_article(writer, create_version(line.article_id), article)
