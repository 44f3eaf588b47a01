"""What customers, articles and machines have in common: versioned rows that sync both ways."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Self, TypeVar, cast
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.audit.models import AuditEntity
from vendseal.database import IDS, Base
from vendseal.errors import ForbiddenError
from vendseal.organizations.writer import OrganizationWriter
from vendseal.schemas import Timestamp, WireModel

VERSION_STEP = timedelta(milliseconds=1)


class CatalogModel(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    created_at: Mapped[datetime]
    # The time of the edit, which decides conflicts.
    updated_at: Mapped[datetime]
    # The organization's change stamp, which orders pulls.
    changed_at: Mapped[datetime]

    def get_audit_entity(self) -> AuditEntity:
        raise NotImplementedError

    def create_snapshot(self) -> dict[str, object]:
        """Return the values that the audit trail records and later compares with the row."""
        raise NotImplementedError


Row = TypeVar("Row", bound=CatalogModel)


class RowVersion(WireModel):
    id: UUID
    created_at: Timestamp
    updated_at: Timestamp

    @classmethod
    def create(cls, now: datetime, row_id: UUID | None = None) -> Self:
        """Return the version of an edit made on the server; without `row_id`, of a new row."""
        return cls(id=row_id or uuid4(), created_at=now, updated_at=now)


def get_field_values(schema: type[WireModel], fields: WireModel) -> dict[str, object]:
    """Return the column values of `schema`; `fields` may be an instance of a subclass."""
    return {name: getattr(fields, name) for name in schema.model_fields}


def preload_rows(writer: OrganizationWriter, model: type[Row], row_ids: Sequence[UUID]) -> None:
    """Load `row_ids` in one query, so that `load_row` needs none for them."""
    rows = writer.session.scalars(select(model).where(model.id == IDS), {"ids": row_ids})
    writer.row_cache |= {(model, row_id): None for row_id in row_ids}
    writer.row_cache |= {(model, row.id): row for row in rows}


def load_row(writer: OrganizationWriter, model: type[Row], row_id: UUID) -> Row | None:
    """Return the row of any organization. `find_row` returns only the writer's own."""
    if (model, row_id) not in writer.row_cache:
        writer.row_cache[model, row_id] = writer.session.get(model, row_id)
    return cast(Row | None, writer.row_cache[model, row_id])


def find_row(writer: OrganizationWriter, model: type[Row], row_id: UUID) -> Row | None:
    row = load_row(writer, model, row_id)
    return row if row and row.org_id == writer.org_id else None


def store_row(
    writer: OrganizationWriter, model: type[Row], version: RowVersion, values: dict[str, object]
) -> Row:
    """Create or overwrite the row `version.id`, stamp it for pulls and audit the change."""
    # The cap keeps a device with a fast clock from winning every later conflict.
    updated_at = min(version.updated_at, writer.now)
    row = load_row(writer, model, version.id)
    if row is None:
        action = "created"
        row = model(id=version.id, org_id=writer.org_id, created_at=version.created_at)
        writer.session.add(row)
        writer.row_cache[model, row.id] = row
    elif row.org_id == writer.org_id:
        action = "deleted" if values.get("deleted_at") else "updated"
        updated_at = max(updated_at, row.updated_at + VERSION_STEP)
    else:
        raise ForbiddenError(f"id: {version.id} belongs to another organization.", "id")
    for name, value in values.items():
        setattr(row, name, value)
    row.updated_at = updated_at
    row.changed_at = writer.create_change_stamp()
    writer.append_audit(row.get_audit_entity(), row.id, action, row.create_snapshot())
    return row


def amend_row(writer: OrganizationWriter, row: CatalogModel, **values: object) -> None:
    """Store a change that a server rule requires, without outranking edits made offline."""
    store_row(writer, type(row), RowVersion.model_validate(row), values)
