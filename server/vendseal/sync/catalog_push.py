"""Last-write-wins for pushed customers, articles and machines, on top of their own write rules."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from uuid import UUID

from vendseal.articles.models import Article
from vendseal.articles.schemas import ArticleInput, ArticleRow
from vendseal.articles.service import save_article
from vendseal.catalog import CatalogModel, RowVersion, find_row, preload_rows
from vendseal.customers.models import Customer
from vendseal.customers.schemas import CustomerInput, CustomerRow
from vendseal.customers.service import save_customer
from vendseal.hashing import hash_text
from vendseal.machines.models import Machine
from vendseal.machines.schemas import MachineInput, MachineRow
from vendseal.machines.service import save_machine
from vendseal.organizations.writer import OrganizationWriter
from vendseal.schemas import validate_input
from vendseal.sync.models import CappedEdit
from vendseal.sync.schemas import PushEntity, StoredRow


def hash_edit(edit: RowVersion) -> str:
    return hash_text(edit.model_dump_json())


def is_outdated(writer: OrganizationWriter, edit: RowVersion, stored: CatalogModel) -> bool:
    if edit.updated_at <= stored.updated_at:
        return True
    return writer.session.get(CappedEdit, (writer.org_id, hash_edit(edit))) is not None


def has_same_values(edit: RowVersion, stored: CatalogModel) -> bool:
    names = type(edit).model_fields.keys() - RowVersion.model_fields.keys()
    return all(getattr(edit, name) == getattr(stored, name) for name in names)


def apply_edit(
    writer: OrganizationWriter,
    edit: RowVersion,
    stored: CatalogModel | None,
    save: Callable[[], CatalogModel],
) -> str:
    """Call `save` if `edit` is newer than `stored`, and return the result code."""
    if stored and is_outdated(writer, edit, stored):
        return "unchanged" if has_same_values(edit, stored) else "stale"
    if save().updated_at < edit.updated_at:
        writer.session.add(CappedEdit(org_id=writer.org_id, edit_hash=hash_edit(edit)))
    return "applied"


def push_customer(writer: OrganizationWriter, row: object) -> str:
    edit = validate_input(CustomerInput, row)
    stored = find_row(writer, Customer, edit.id)
    return apply_edit(
        writer, edit, stored, lambda: save_customer(writer, edit, edit, edit.deleted_at)
    )


def push_article(writer: OrganizationWriter, row: object) -> str:
    edit = validate_input(ArticleInput, row)
    stored = find_row(writer, Article, edit.id)
    return apply_edit(
        writer, edit, stored, lambda: save_article(writer, edit, edit, edit.deleted_at)
    )


def push_machine(writer: OrganizationWriter, row: object) -> str:
    edit = validate_input(MachineInput, row)
    stored = find_row(writer, Machine, edit.id)
    if stored and stored.merged_into_id:
        if not is_outdated(writer, edit, stored):
            redirected = edit.model_copy(update={"id": stored.merged_into_id})
            first = find_row(writer, Machine, redirected.id)
            apply_edit(writer, redirected, first, lambda: save_machine(writer, redirected, edit))
        return "merged"
    code = apply_edit(
        writer, edit, stored, lambda: save_machine(writer, edit, edit, merge_duplicate=not stored)
    )
    machine = find_row(writer, Machine, edit.id)
    return "merged" if machine and machine.merged_into_id else code


def parse_id(pushed_id: str) -> UUID | None:
    try:
        return UUID(pushed_id)
    except ValueError:
        return None


@dataclass(frozen=True)
class CatalogEntity:
    model: type[CatalogModel]
    row_schema: type[StoredRow]
    push: Callable[[OrganizationWriter, object], str]

    def preload_rows(self, writer: OrganizationWriter, pushed_ids: Iterable[str]) -> None:
        if row_ids := list(filter(None, map(parse_id, pushed_ids))):
            preload_rows(writer, self.model, row_ids)

    def find_stored_row(self, writer: OrganizationWriter, pushed_id: str) -> StoredRow | None:
        row_id = parse_id(pushed_id)
        row = find_row(writer, self.model, row_id) if row_id else None
        return self.row_schema.model_validate(row) if row else None


CATALOG_ENTITIES: dict[PushEntity, CatalogEntity] = {
    "customer": CatalogEntity(Customer, CustomerRow, push_customer),
    "article": CatalogEntity(Article, ArticleRow, push_article),
    "machine": CatalogEntity(Machine, MachineRow, push_machine),
}
