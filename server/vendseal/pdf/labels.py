"""QR label sheets: A4 with 2 by 7 labels of 99.1 x 38.1 mm, the common L7163 format."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Frame, KeepInFrame

from vendseal.pdf import theme
from vendseal.pdf.drawings import create_logo, create_qr_code
from vendseal.pdf.text import create_paragraph, truncate_line

COLUMN_COUNT = 2
ROW_COUNT = 7
LABELS_PER_SHEET = COLUMN_COUNT * ROW_COUNT
LABEL_WIDTH = 99.1 * mm
LABEL_HEIGHT = 38.1 * mm
COLUMN_GAP = 2.5 * mm
LEFT_MARGIN = (A4[0] - COLUMN_COUNT * LABEL_WIDTH - COLUMN_GAP) / 2
TOP_MARGIN = (A4[1] - ROW_COUNT * LABEL_HEIGHT) / 2

# The outline lies inside the label's edge, so a slightly shifted print stays on the label.
OUTLINE_INSET = 1.5 * mm
QR_INSET = 2.5 * mm
TEXT_LEFT = LABEL_HEIGHT - 1 * mm
TEXT_WIDTH = LABEL_WIDTH - TEXT_LEFT - 5 * mm
TEXT_BOTTOM = 11 * mm
TEXT_HEIGHT = 22 * mm
LOGO_SIZE = 4 * mm

CODE_STYLE = ParagraphStyle("label_code", theme.STRONG, fontSize=17, leading=21, spaceAfter=2)


@dataclass(frozen=True)
class MachineLabel:
    code: str
    location_label: str
    customer_name: str


def render_label_sheets(labels: Sequence[MachineLabel], organization_name: str) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, initialFontName=theme.REGULAR_FONT)
    canvas.setTitle("Machine labels")
    canvas.setViewerPreference("PrintScaling", "None")
    for index, label in enumerate(labels):
        if index > 0 and index % LABELS_PER_SHEET == 0:
            canvas.showPage()
        row, column = divmod(index % LABELS_PER_SHEET, COLUMN_COUNT)
        canvas.saveState()
        canvas.translate(
            LEFT_MARGIN + column * (LABEL_WIDTH + COLUMN_GAP),
            A4[1] - TOP_MARGIN - (row + 1) * LABEL_HEIGHT,
        )
        _draw_outline(canvas)
        qr_code = create_qr_code(label.code, LABEL_HEIGHT - 2 * QR_INSET)
        qr_code.drawOn(canvas, QR_INSET, QR_INSET)
        _draw_description(canvas, label)
        _draw_organization(canvas, organization_name)
        canvas.restoreState()
    with theme.RENDER_LOCK:
        canvas.save()
    return output.getvalue()


def _draw_outline(canvas: Canvas) -> None:
    canvas.setStrokeColor(theme.DIVIDER)
    width, height = LABEL_WIDTH - 2 * OUTLINE_INSET, LABEL_HEIGHT - 2 * OUTLINE_INSET
    canvas.roundRect(OUTLINE_INSET, OUTLINE_INSET, width, height, radius=3 * mm)


def _draw_description(canvas: Canvas, label: MachineLabel) -> None:
    # The code is typed by hand when a scan fails, so it shrinks to fit and is never truncated.
    paragraphs = [
        create_paragraph(label.code, CODE_STYLE),
        create_paragraph(truncate_line(label.location_label, theme.BODY, 1.7 * TEXT_WIDTH)),
        create_paragraph(
            truncate_line(label.customer_name, theme.CAPTION, TEXT_WIDTH), theme.CAPTION
        ),
    ]
    frame = Frame(TEXT_LEFT, TEXT_BOTTOM, TEXT_WIDTH, TEXT_HEIGHT, 0, 0, 0, 0)
    frame.add(KeepInFrame(TEXT_WIDTH, TEXT_HEIGHT, paragraphs, mode="shrink"), canvas)


def _draw_organization(canvas: Canvas, organization_name: str) -> None:
    create_logo(LOGO_SIZE).drawOn(canvas, TEXT_LEFT, 6 * mm)
    name_offset = LOGO_SIZE + 1.5 * mm
    theme.apply_style(canvas, theme.SMALL)
    name = truncate_line(organization_name, theme.SMALL, TEXT_WIDTH - name_offset)
    canvas.drawString(TEXT_LEFT + name_offset, 7 * mm, name)
