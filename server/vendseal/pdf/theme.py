"""Fonts, colors and paragraph styles shared by every PDF."""

import threading
from pathlib import Path

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"

for font_name in (REGULAR_FONT, BOLD_FONT):
    pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))

# ASCII85 makes every embedded photo a quarter larger, and its encoder is pure Python.
rl_config.useA85 = 0

# A registered font reads its glyphs through one shared file position, so two threads must not
# write a document at the same time.
RENDER_LOCK = threading.Lock()

TEXT = HexColor("#1C1917")
SECONDARY_TEXT = HexColor("#6B635D")
DIVIDER = HexColor("#E9E5E1")
SURFACE = HexColor("#F4F2F0")
BRAND = HexColor("#C2410C")
ACCENT = HexColor("#B93C0A")
SUCCESS = HexColor("#0B6B4B")
SUCCESS_TINT = HexColor("#E3F5EC")
WARNING = HexColor("#8A5300")
WARNING_TINT = HexColor("#FFF3D1")
DANGER = HexColor("#B4233C")
DANGER_TINT = HexColor("#FFE9EC")
INFO = HexColor("#1D5FA8")
INFO_TINT = HexColor("#E6F0FC")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=13.5, textColor=TEXT)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
STRONG_RIGHT = ParagraphStyle("strong_right", STRONG, alignment=TA_RIGHT)
SECONDARY = ParagraphStyle("secondary", BODY, textColor=SECONDARY_TEXT)
SMALL = ParagraphStyle("small", BODY, fontSize=8, leading=11.5)
CAPTION = ParagraphStyle("caption", SMALL, textColor=SECONDARY_TEXT)
CAPTION_RIGHT = ParagraphStyle("caption_right", CAPTION, alignment=TA_RIGHT)
CAPTION_CENTER = ParagraphStyle("caption_center", CAPTION, alignment=TA_CENTER)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=27, spaceAfter=10)
REPORT_NUMBER = ParagraphStyle("report_number", STRONG, textColor=ACCENT)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12, leading=16, spaceAfter=5)


def apply_style(canvas: Canvas, style: ParagraphStyle) -> None:
    canvas.setFont(style.fontName, style.fontSize)
    canvas.setFillColor(style.textColor)
