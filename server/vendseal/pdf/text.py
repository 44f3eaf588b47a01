"""Converts users' text to what the bundled font can draw, never to markup."""

import re
import unicodedata
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.platypus import Paragraph

from vendseal.pdf.theme import BODY, REGULAR_FONT

# The font maps private-use code points to stylistic alternates, which would misrepresent the text.
PRINTABLE_CHARACTERS = frozenset(
    character
    for character in map(chr, pdfmetrics.getFont(REGULAR_FONT).face.charToGlyph)
    if unicodedata.category(character) not in ("Cc", "Co")
)


def is_printable(character: str) -> bool:
    return character in PRINTABLE_CHARACTERS or character.isspace()


def has_unprintable_characters(text: str) -> bool:
    return not all(map(is_printable, unicodedata.normalize("NFC", text)))


def to_printable_line(text: str) -> str:
    """Return `text` on one line, with `[U+XXXX]` for each character that the font lacks."""
    line = re.sub(r"\s+", " ", unicodedata.normalize("NFC", text)).strip()
    return "".join(
        character if is_printable(character) else f"[U+{ord(character):04X}]" for character in line
    )


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return `text` as one wrapping paragraph. Line breaks become spaces."""
    return Paragraph(escape(to_printable_line(text)), style)


def create_paragraphs(text: str, style: ParagraphStyle = BODY) -> list[Paragraph]:
    """Return one paragraph for each line of `text`. A run of blank lines becomes one."""
    lines = re.sub(r"\n\s*\n", "\n\n", text.strip()).splitlines()
    return [
        create_paragraph(line, style) if line.strip() else Paragraph("&nbsp;", style)
        for line in lines
    ]


def truncate_line(text: str, style: ParagraphStyle, max_width: float) -> str:
    """Return `text` as one printable line, ending in an ellipsis if it exceeds `max_width`."""
    line = to_printable_line(text)
    if pdfmetrics.stringWidth(line, style.fontName, style.fontSize) <= max_width:
        return line
    remaining_width = max_width - pdfmetrics.stringWidth("…", style.fontName, style.fontSize)
    for index, character in enumerate(line):
        remaining_width -= pdfmetrics.stringWidth(character, style.fontName, style.fontSize)
        if remaining_width < 0:
            return line[:index].rstrip() + "…"
    return line
