"""The sections of a service report. One without content is an empty list."""

from datetime import date

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, KeepTogether, Spacer

from vendseal.articles.schemas import Unit
from vendseal.pdf import layout, theme
from vendseal.pdf.drawings import create_check_mark
from vendseal.pdf.images import create_photo_tile, create_signature_tile
from vendseal.pdf.layout import CONTENT_WIDTH, create_field, create_section
from vendseal.pdf.printable_report import (
    PrintableReport,
    ReportReference,
    format_date,
    format_report_number,
)
from vendseal.pdf.text import create_paragraph, create_paragraphs, has_unprintable_characters
from vendseal.reports.content import RestockLineContent

UNIT_PLURALS = {Unit.PIECE: "pieces", Unit.BOX: "boxes", Unit.KG: "kg"}
SIGNER_CAPTIONS = {"employee": "Technician", "customer": "Confirmed for the customer"}
PHOTOS_PER_ROW = 3
SIGNATURE_HEIGHT = 70
TASK_NOTE_STYLE = ParagraphStyle("task_note", theme.SECONDARY, leftIndent=layout.ICON_COLUMN_WIDTH)


def create_notices(report: PrintableReport) -> list[Flowable]:
    notices = []
    if not report.has_matching_hash:
        text = "The stored content no longer matches the hash taken when it was signed."
        notices += layout.create_notice(
            "This report was changed after signing", text, theme.DANGER, theme.DANGER_TINT
        )
    if report.latest_version:
        text = f"It is replaced by {_describe_reference(report, report.latest_version)}."
        notices += layout.create_notice(
            "This report has been corrected", text, theme.WARNING, theme.WARNING_TINT
        )
    if report.corrected_report:
        text = f"It replaces {_describe_reference(report, report.corrected_report)}."
        notices += layout.create_notice("This is a correction", text, theme.INFO, theme.INFO_TINT)
    return notices


def create_summary(report: PrintableReport) -> list[Flowable]:
    content = report.content
    rows = [
        [
            create_field("Customer", content.customer_name),
            create_field("Location", content.location_label),
            create_field("Machine", content.machine_code),
        ],
        [
            create_field("Technician", content.technician_name),
            create_field("Started", report.format_time(content.started_at)),
            create_field("Signed and sealed", report.format_time(content.sealed_at)),
        ],
    ]
    return [layout.create_card(rows, theme.SURFACE)]


def create_tasks(report: PrintableReport) -> list[Flowable]:
    body = []
    for task in report.content.tasks:
        label = create_paragraph(task.type.capitalize(), theme.STRONG)
        body.append(layout.create_icon_row(create_check_mark(theme.BODY.leading), label))
        body += create_paragraphs(task.note or "", TASK_NOTE_STYLE)
    return create_section("Work done", body)


def create_restock(report: PrintableReport) -> list[Flowable]:
    if not report.content.restock_lines:
        return []
    header = [
        *(create_paragraph(text, theme.CAPTION) for text in ("Article", "SKU", "Batch", "Expiry")),
        create_paragraph("Quantity", theme.CAPTION_RIGHT),
    ]
    rows = [header, *map(_create_restock_row, report.content.restock_lines)]
    column_widths = [CONTENT_WIDTH - 320, 85, 85, 80, 70]
    table = layout.create_list(rows, column_widths)
    return create_section("Restocked articles", [table])


def create_notes(report: PrintableReport) -> list[Flowable]:
    paragraphs = create_paragraphs(report.content.notes or "")
    return create_section("Notes", paragraphs, min_height=28) if paragraphs else []


def create_photos(report: PrintableReport) -> list[Flowable]:
    width = layout.get_tile_width(PHOTOS_PER_ROW)
    height = width * 3 / 4
    tiles = [
        [
            create_photo_tile(report, photo.media_key, width, height),
            create_paragraph(report.format_time(photo.taken_at), theme.CAPTION),
        ]
        for photo in report.content.photos
    ]
    rows = [
        KeepTogether(layout.create_tile_row(tiles[start : start + PHOTOS_PER_ROW], PHOTOS_PER_ROW))
        for start in range(0, len(tiles), PHOTOS_PER_ROW)
    ]
    return create_section("Photos", rows, height + 2 * theme.CAPTION.leading) if rows else []


def create_signatures(report: PrintableReport) -> list[Flowable]:
    tiles = [
        [
            create_signature_tile(
                report, signature.media_key, layout.get_tile_width(2), SIGNATURE_HEIGHT
            ),
            create_paragraph(signature.signer_name, theme.STRONG),
            create_paragraph(
                f"{SIGNER_CAPTIONS[signature.role]} · {report.format_time(signature.signed_at)}",
                theme.CAPTION,
            ),
        ]
        for signature in report.content.signatures
    ]
    row = layout.create_tile_row(tiles, 2)
    return [KeepTogether(create_section("Signatures", [row, *_create_seal_explanation(report)]))]


def _create_seal_explanation(report: PrintableReport) -> list[Flowable]:
    text = (
        f"Report {report.content.id} was received on {report.format_time(report.received_at)}. "
        "Any change to its text, photos or signatures would change the content hash below."
    )
    if has_unprintable_characters(report.content.model_dump_json() + report.organization_name):
        text += " A code in the form [U+…] stands for a character that this font lacks."
    return [Spacer(0, layout.GAP), create_paragraph(text, theme.CAPTION)]


def _describe_reference(report: PrintableReport, reference: ReportReference) -> str:
    name = f"report {format_report_number(reference.id)}"
    return f"{name} of {report.format_time(reference.sealed_at)}" if reference.sealed_at else name


def _create_restock_row(line: RestockLineContent) -> list[Flowable]:
    expiry = format_date(date.fromisoformat(line.expiry)) if line.expiry else None
    unit = line.unit if line.quantity == 1 else UNIT_PLURALS[line.unit]
    return [
        create_paragraph(line.article_name),
        *(
            create_paragraph(text or "–", theme.SECONDARY)
            for text in (line.sku, line.batch, expiry)
        ),
        create_paragraph(f"{line.quantity:,} {unit}", theme.STRONG_RIGHT),
    ]
