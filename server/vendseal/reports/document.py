"""Turns a pushed report into its canonical document and the values derived from it."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from vendseal.hashing import hash_text, serialize_canonical
from vendseal.reports.content import ReportContent
from vendseal.reports.schemas import ReportInput
from vendseal.schemas import validate_input
from vendseal.text import fold_text


@dataclass(frozen=True)
class PreparedReport:
    id: UUID
    content: ReportContent
    canonical_json: str
    content_hash: str
    claimed_hash: str


def prepare_report(row: dict[str, Any]) -> PreparedReport:
    """Validate and hash a `{content, contentHash}` row. This needs no database and no lock."""
    report = validate_input(ReportInput, row)
    canonical_json = serialize_canonical(row["content"])
    return PreparedReport(
        id=UUID(report.content.id),
        content=report.content,
        canonical_json=canonical_json,
        content_hash=hash_text(canonical_json),
        claimed_hash=report.content_hash,
    )


def build_search_text(content: ReportContent) -> str:
    terms = [
        content.machine_code,
        content.location_label,
        content.customer_name,
        content.technician_name,
        content.notes,
        *(task.note for task in content.tasks),
    ]
    for line in content.restock_lines:
        terms += (line.article_name, line.sku, line.batch)
    return fold_text(" ".join(filter(None, terms)))


def derive_report_columns(content: ReportContent, received_at: datetime) -> dict[str, Any]:
    """Return the columns of `reports` that follow from `content`. Ids are strings."""
    sealed_at = datetime.fromisoformat(content.sealed_at)
    media_keys = [photo.media_key for photo in content.photos]
    media_keys += [signature.media_key for signature in content.signatures]
    return {
        "id": content.id,
        "org_id": content.org_id,
        "customer_id": content.customer_id,
        "technician_id": content.technician_id,
        "corrects_report_id": content.corrects_report_id,
        "sealed_at": sealed_at,
        "received_at": received_at,
        "service_at": min(sealed_at, received_at),
        "line_count": len(content.restock_lines),
        "task_types": list(dict.fromkeys(task.type.value for task in content.tasks)),
        "article_ids": list(dict.fromkeys(line.article_id for line in content.restock_lines)),
        "machine_code": content.machine_code,
        "location_label": content.location_label,
        "customer_name": content.customer_name,
        "technician_name": content.technician_name,
        "search_text": build_search_text(content),
        "media_keys": list(dict.fromkeys(media_keys)),
    }


def derive_line_rows(content: ReportContent, service_at: datetime) -> list[dict[str, Any]]:
    """Return the rows of `restock_lines` that follow from `content`. Ids are strings."""
    return [
        {
            "report_id": content.id,
            "position": position,
            "org_id": content.org_id,
            "customer_id": content.customer_id,
            "article_id": line.article_id,
            "service_at": service_at,
            "unit": line.unit.value,
            "quantity": line.quantity,
        }
        for position, line in enumerate(content.restock_lines)
    ]


def create_receipt_details(machine_id: UUID, has_customer_mismatch: bool) -> dict[str, object]:
    """Return the audit details of a report: the columns that its content does not determine."""
    return {"machineId": machine_id, "hasCustomerMismatch": has_customer_mismatch}
