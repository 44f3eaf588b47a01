from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select

from vendseal.articles.models import Article
from vendseal.articles.schemas import ArticleFields
from vendseal.catalog import RowVersion, get_field_values, store_row
from vendseal.organizations.writer import OrganizationWriter
from vendseal.reports.models import Report

ARCHIVED_VALUES: dict[str, object] = {"deleted_at": None, "archived": True}


def save_article(
    writer: OrganizationWriter,
    version: RowVersion,
    fields: ArticleFields,
    deleted_at: datetime | None = None,
) -> Article:
    """Deleting an article that a report uses archives it instead."""
    values = get_field_values(ArticleFields, fields) | {"deleted_at": deleted_at}
    if deleted_at and is_article_used(writer, version.id):
        values |= ARCHIVED_VALUES
    return store_row(writer, Article, version, values)


def is_article_used(writer: OrganizationWriter, article_id: UUID) -> bool:
    is_used = exists().where(
        Report.org_id == writer.org_id, Report.article_ids.contains([article_id])
    )
    return writer.session.scalars(select(is_used)).one()
