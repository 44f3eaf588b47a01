"""Photos and signatures, each in a rounded tile of a fixed size."""

from io import BytesIO

from PIL import Image
from reportlab.lib.colors import Color, white
from reportlab.platypus import Flowable, Table
from reportlab.platypus import Image as ImageFlowable

from vendseal.pdf import theme
from vendseal.pdf.layout import ALL_CELLS, CORNER_RADIUS
from vendseal.pdf.printable_report import PrintableReport
from vendseal.pdf.text import create_paragraph

MAX_EDGE_PIXELS = 1200
SIGNATURE_PADDING = 8


def create_photo_tile(report: PrintableReport, key: str, width: float, height: float) -> Table:
    photo = _create_image(report, key, "Photo", width, height)
    return _create_tile(photo, width, height, theme.SURFACE)


def create_signature_tile(report: PrintableReport, key: str, width: float, height: float) -> Table:
    inset = 2 * SIGNATURE_PADDING
    signature = _create_image(report, key, "Signature", width - inset, height - inset)
    return _create_tile(signature, width, height, white)


def _create_image(
    report: PrintableReport, key: str, noun: str, max_width: float, max_height: float
) -> Flowable:
    if key not in report.files:
        return create_paragraph(f"{noun} not uploaded yet", theme.CAPTION_CENTER)
    data = report.files[key]
    image = _downscale_image(data) if data else None
    if image is None:
        return create_paragraph(f"{noun} missing or damaged", theme.CAPTION_CENTER)
    return ImageFlowable(image, max_width, max_height, kind="proportional")


def _downscale_image(data: bytes) -> BytesIO | None:
    """Return a smaller copy on white, or None if the pixels do not decode."""
    try:
        image = Image.open(BytesIO(data), formats=["JPEG", "PNG"])
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        foreground = image.convert("RGBA")
    except (OSError, SyntaxError, ValueError):
        return None
    flattened = Image.new("RGB", foreground.size, "white")
    flattened.paste(foreground, mask=foreground)
    output = BytesIO()
    flattened.save(output, image.format)
    output.seek(0)
    return output


def _create_tile(content: Flowable, width: float, height: float, background: Color) -> Table:
    sides = ("LEFT", "RIGHT", "TOP", "BOTTOM")
    style = [
        ("BACKGROUND", *ALL_CELLS, background),
        ("BOX", *ALL_CELLS, 0.8, theme.DIVIDER),
        ("ROUNDEDCORNERS", [CORNER_RADIUS] * 4),
        ("ALIGN", *ALL_CELLS, "CENTER"),
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
        *((f"{side}PADDING", *ALL_CELLS, 0) for side in sides),
    ]
    return Table([[content]], [width], [height], style=style, spaceAfter=4)
