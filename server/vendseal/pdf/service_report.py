"""The service report document: its sections, header and footer."""

from functools import partial
from io import BytesIO

from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from vendseal.pdf import report_sections as sections
from vendseal.pdf import theme
from vendseal.pdf.drawings import create_logo
from vendseal.pdf.layout import CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH
from vendseal.pdf.printable_report import PrintableReport, format_report_number
from vendseal.pdf.text import create_paragraph, truncate_line

LOGO_SIZE = 22
HEADER_BOTTOM = PAGE_HEIGHT - 13 * mm - LOGO_SIZE
BODY_TOP = HEADER_BOTTOM - 14
BODY_BOTTOM = 26 * mm
FOOTER_TOP = 23 * mm
FOOTER_LABEL_WIDTH = 110
RIGHT_EDGE = PAGE_WIDTH - MARGIN

SECTION_FACTORIES = (
    sections.create_notices,
    sections.create_summary,
    sections.create_tasks,
    sections.create_restock,
    sections.create_notes,
    sections.create_signatures,
    sections.create_photos,
)


def render_service_report(report: PrintableReport) -> bytes:
    story: list[Flowable] = [create_paragraph("Service report", theme.TITLE)]
    for create_flowables in SECTION_FACTORIES:
        story += create_flowables(report)
    frame = Frame(MARGIN, BODY_BOTTOM, CONTENT_WIDTH, BODY_TOP - BODY_BOTTOM, 0, 0, 0, 0)
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPage=partial(_draw_margins, report))],
        title=f"Service report {format_report_number(report.content.id)}",
        author=report.organization_name,
        subject=report.content.customer_name,
        creator="Vendseal",
        lang="en",
        initialFontName=theme.REGULAR_FONT,
    )
    with theme.RENDER_LOCK:
        document.build(story)
    return output.getvalue()


def _draw_margins(report: PrintableReport, canvas: Canvas, document: BaseDocTemplate) -> None:
    canvas.saveState()
    _draw_header(report, canvas)
    _draw_footer(report, canvas, document.page)
    canvas.restoreState()


def _draw_header(report: PrintableReport, canvas: Canvas) -> None:
    create_logo(LOGO_SIZE).drawOn(canvas, MARGIN, HEADER_BOTTOM)
    header_baseline = HEADER_BOTTOM + 7
    organization_name = truncate_line(report.organization_name, theme.HEADING, 0.7 * CONTENT_WIDTH)
    theme.apply_style(canvas, theme.HEADING)
    canvas.drawString(MARGIN + LOGO_SIZE + 8, header_baseline, organization_name)

    theme.apply_style(canvas, theme.REPORT_NUMBER)
    number = format_report_number(report.content.id)
    canvas.drawRightString(RIGHT_EDGE, header_baseline, f"Report {number}")


def _draw_footer(report: PrintableReport, canvas: Canvas, page_number: int) -> None:
    """Every page carries the proof, so that a single page can be traced to its record."""
    canvas.setStrokeColor(theme.DIVIDER)
    canvas.line(MARGIN, FOOTER_TOP, RIGHT_EDGE, FOOTER_TOP)
    theme.apply_style(canvas, theme.CAPTION)
    lines = [
        ("Content hash (SHA-256)", report.content_hash),
        (f"Audit proof, entry {report.audit_proof.sequence}", report.audit_proof.chain_value),
        ("Sealed with Vendseal", f"All times are in the {report.time_zone.key} time zone"),
    ]
    baseline = FOOTER_TOP - 2
    for label, value in lines:
        baseline -= theme.CAPTION.leading
        canvas.drawString(MARGIN, baseline, label)
        canvas.drawString(MARGIN + FOOTER_LABEL_WIDTH, baseline, value)
    canvas.drawRightString(RIGHT_EDGE, baseline, f"Page {page_number}")
