from enum import StrEnum
from uuid import UUID

from vendseal.catalog import RowVersion
from vendseal.schemas import Name, OptionalName, Timestamp, WireModel


class Unit(StrEnum):
    PIECE = "piece"
    BOX = "box"
    KG = "kg"


class ArticleFields(WireModel):
    name: Name
    sku: OptionalName = None
    unit: Unit
    archived: bool = False


class ArticleInput(ArticleFields, RowVersion):
    deleted_at: Timestamp | None = None


class ArticleRow(RowVersion):
    org_id: UUID
    name: str
    sku: str | None
    unit: Unit
    archived: bool
    deleted_at: Timestamp | None
