from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field
from sqlalchemy import Row, Select
from sqlalchemy.orm import Session

from vendseal.schemas import WireModel

PAGE_SIZE = 25
MAX_PAGE = 100_000

Item = TypeVar("Item")


class PageQuery(WireModel):
    page: int = Field(default=1, ge=1, le=MAX_PAGE)


class Page(WireModel, Generic[Item]):
    """It has no total, because counting costs as much as reading every page."""

    items: list[Item]
    page: int
    page_size: int
    has_more: bool


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    page: int,
    create_items: Callable[[Sequence[Row[*tuple[Any, ...]]]], list[Item]],
) -> Page[Item]:
    """Return one page of `statement`, whose order must be total."""
    rows = session.execute(statement.offset((page - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)).all()
    items = create_items(rows[:PAGE_SIZE])
    return Page(items=items, page=page, page_size=PAGE_SIZE, has_more=len(rows) > PAGE_SIZE)
