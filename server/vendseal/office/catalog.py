"""What the office's customer, machine and article routes have in common."""

from collections.abc import Callable, Iterable, Sequence
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from vendseal.catalog import CatalogModel, Row, RowVersion
from vendseal.errors import ConflictError, NotFoundError
from vendseal.office.paging import PAGE_SIZE, Item, Page, PageQuery
from vendseal.office.report_filter import SearchText
from vendseal.organizations.writer import OrganizationWriter
from vendseal.schemas import Timestamp, WireModel
from vendseal.text import fold_text

Match = TypeVar("Match")


class EditConflictError(ConflictError):
    code = "edit_conflict"


class CatalogQuery(PageQuery):
    text: SearchText = ""


class CountedPage(Page[Item], Generic[Item]):
    total_count: int


class Edit(WireModel):
    # The row's `updatedAt` when the form was opened.
    expected_updated_at: Timestamp


def search_rows(
    rows: Iterable[Match], text: str, get_texts: Callable[[Match], Iterable[str | None]]
) -> list[Match]:
    """Return the rows whose texts hold every word of `text`, sorted by those texts.

    A catalog has some thousand rows at most, so it is folded here and needs no search column.
    """
    words = fold_text(text).split()
    folded_rows = [(fold_text(" ".join(filter(None, get_texts(row)))), row) for row in rows]
    folded_rows.sort(key=lambda pair: pair[0])
    return [row for folded, row in folded_rows if all(word in folded for word in words)]


def slice_page(
    rows: Sequence[Match], page: int, create_item: Callable[[Match], Item]
) -> CountedPage[Item]:
    end = page * PAGE_SIZE
    return CountedPage(
        items=[create_item(row) for row in rows[end - PAGE_SIZE : end]],
        page=page,
        page_size=PAGE_SIZE,
        has_more=len(rows) > end,
        total_count=len(rows),
    )


def get_listed_row(session: Session, org_id: UUID, model: type[Row], row_id: UUID) -> Row:
    row = session.get(model, row_id)
    is_removed = getattr(row, "deleted_at", None) or getattr(row, "merged_into_id", None)
    if row is None or row.org_id != org_id or is_removed:
        raise NotFoundError(f"This {model.__name__.lower()} no longer exists.")
    return row


def create_edit_version(
    writer: OrganizationWriter, model: type[CatalogModel], row_id: UUID, edit: Edit
) -> RowVersion:
    """Return the version to save `edit` under, unless the row changed since the form opened."""
    row = get_listed_row(writer.session, writer.org_id, model, row_id)
    if row.updated_at != edit.expected_updated_at:
        raise EditConflictError(f"Someone else has changed this {model.__name__.lower()}.")
    return RowVersion.create(writer.now, row_id)
