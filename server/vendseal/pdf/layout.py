"""Page geometry and the tables that the service report is composed of."""

from collections.abc import Sequence
from typing import TypeAlias

from reportlab.lib.colors import Color
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, Spacer, Table

from vendseal.pdf import theme
from vendseal.pdf.text import create_paragraph

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 18 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
GAP = 8
SECTION_GAP = 14
CARD_PADDING = 12
CORNER_RADIUS = 9
ICON_COLUMN_WIDTH = 21

Cell: TypeAlias = Flowable | list[Flowable]
ALL_CELLS = ((0, 0), (-1, -1))


def create_section(title: str, body: list[Flowable], min_height: float = 50) -> list[Flowable]:
    """Return a titled section that starts on a new page unless `min_height` of `body` fits."""
    return [
        Spacer(0, SECTION_GAP),
        CondPageBreak(theme.HEADING.leading + theme.HEADING.spaceAfter + min_height),
        create_paragraph(title, theme.HEADING),
        *body,
    ]


def create_field(label: str, value: str) -> list[Flowable]:
    return [create_paragraph(label, theme.CAPTION), create_paragraph(value, theme.STRONG)]


def create_card(rows: Sequence[Sequence[Cell]], background: Color) -> Table:
    """Return a full-width rounded card with columns of equal width."""
    column_count = len(rows[0])
    style = [
        ("BACKGROUND", *ALL_CELLS, background),
        ("LEFTPADDING", *ALL_CELLS, CARD_PADDING),
        ("RIGHTPADDING", *ALL_CELLS, CARD_PADDING),
        ("TOPPADDING", *ALL_CELLS, 0),
        ("TOPPADDING", (0, 0), (-1, 0), 10),
        ("BOTTOMPADDING", *ALL_CELLS, 10),
        ("ROUNDEDCORNERS", [CORNER_RADIUS] * 4),
    ]
    return _create_table(rows, [CONTENT_WIDTH / column_count] * column_count, style)


def create_notice(title: str, text: str, color: Color, background: Color) -> list[Flowable]:
    cell = [
        create_paragraph(title, ParagraphStyle("notice", theme.STRONG, textColor=color)),
        create_paragraph(text),
    ]
    return [create_card([[cell]], background), Spacer(0, GAP)]


def create_icon_row(icon: Flowable, label: Flowable) -> Table:
    column_widths = [ICON_COLUMN_WIDTH, CONTENT_WIDTH - ICON_COLUMN_WIDTH]
    style = [("LEFTPADDING", *ALL_CELLS, 0), ("BOTTOMPADDING", *ALL_CELLS, 1)]
    return _create_table([[icon, label]], column_widths, style)


def create_list(rows: Sequence[Sequence[Cell]], column_widths: list[float]) -> Table:
    """Return rows between dividers. The first row is the header, which repeats on every page."""
    style = [
        ("LINEBELOW", *ALL_CELLS, 0.6, theme.DIVIDER),
        ("LEFTPADDING", *ALL_CELLS, 0),
        ("RIGHTPADDING", *ALL_CELLS, GAP),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
        ("TOPPADDING", *ALL_CELLS, 4.5),
        ("BOTTOMPADDING", *ALL_CELLS, 4.5),
    ]
    return _create_table(rows, column_widths, style, header_row_count=1)


def get_tile_width(column_count: int) -> float:
    return float(CONTENT_WIDTH - (column_count - 1) * GAP) / column_count


def create_tile_row(tiles: Sequence[Cell], column_count: int) -> Table:
    """Return `tiles` side by side, each `get_tile_width(column_count)` wide."""
    style = [
        ("LEFTPADDING", *ALL_CELLS, 0),
        ("RIGHTPADDING", *ALL_CELLS, GAP),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
        ("TOPPADDING", *ALL_CELLS, 2),
        ("BOTTOMPADDING", *ALL_CELLS, 2),
    ]
    tile_width = get_tile_width(column_count)
    column_widths = [tile_width + GAP] * (len(tiles) - 1) + [tile_width]
    return _create_table([tiles], column_widths, style)


def _create_table(
    rows: Sequence[Sequence[Cell]],
    column_widths: list[float],
    style: Sequence[object],
    header_row_count: int = 0,
) -> Table:
    return Table(
        rows,
        column_widths,
        style=[("VALIGN", *ALL_CELLS, "TOP"), *style],
        repeatRows=header_row_count,
        hAlign="LEFT",
        # A row that is taller than a page continues on the next one.
        splitInRow=1,
    )
