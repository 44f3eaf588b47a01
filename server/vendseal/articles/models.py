from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from vendseal.articles.schemas import ArticleRow, Unit
from vendseal.audit.models import AuditEntity
from vendseal.catalog import CatalogModel


class Article(CatalogModel):
    __tablename__ = "articles"
    __table_args__ = (Index(None, "org_id", "changed_at"),)

    name: Mapped[str]
    sku: Mapped[str | None]
    unit: Mapped[Unit]
    archived: Mapped[bool]
    deleted_at: Mapped[datetime | None]

    def get_audit_entity(self) -> AuditEntity:
        return AuditEntity.ARTICLE

    def create_snapshot(self) -> dict[str, object]:
        return ArticleRow.model_validate(self).model_dump(mode="json")
