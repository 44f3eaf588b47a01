"""Vector graphics: the logo, the check mark and QR codes."""

from itertools import groupby

import qrcode
from reportlab.graphics.shapes import Circle, Drawing, Path, PolyLine, Rect
from reportlab.lib.colors import Color, black, white

from vendseal.pdf.theme import BRAND, SUCCESS, SUCCESS_TINT

GRID_SIZE = 24


def create_logo(size: float) -> Drawing:
    shield = Path(fillColor=white, strokeColor=white, strokeWidth=1.6, strokeLineJoin=1)
    shield.moveTo(12, 17.6)
    for x, y in ((16.6, 15.9), (16.6, 9.6), (12, 6.2), (7.4, 9.6), (7.4, 15.9)):
        shield.lineTo(x, y)
    shield.closePath()
    drawing = _create_drawing(size, GRID_SIZE)
    drawing.add(Rect(0, 0, GRID_SIZE, GRID_SIZE, rx=7, ry=7, fillColor=BRAND, strokeColor=None))
    drawing.add(shield)
    drawing.add(_create_check_stroke([9.9, 12.2, 11.4, 10.7, 14.3, 13.7], BRAND, width=1.2))
    return drawing


def create_check_mark(size: float) -> Drawing:
    drawing = _create_drawing(size, GRID_SIZE)
    drawing.add(Circle(12, 12, 12, fillColor=SUCCESS_TINT, strokeColor=None))
    drawing.add(_create_check_stroke([7, 12, 10.5, 8.5, 17, 15.5], SUCCESS, width=2.2))
    return drawing


def create_qr_code(payload: str, size: float) -> Drawing:
    """Return a QR code with its quiet zone, which still scans with a quarter of it damaged."""
    code = qrcode.QRCode(error_correction=qrcode.ERROR_CORRECT_Q)
    code.add_data(payload)
    matrix = code.get_matrix()
    # One path for all modules: separate rectangles get antialiased seams between them.
    modules = Path(fillColor=black, strokeColor=None)
    for y, row in enumerate(reversed(matrix)):
        left = 0
        for is_dark, run in groupby(row):
            right = left + len(list(run))
            if is_dark:
                modules.moveTo(left, y)
                modules.lineTo(right, y)
                modules.lineTo(right, y + 1)
                modules.lineTo(left, y + 1)
                modules.closePath()
            left = right
    drawing = _create_drawing(size, len(matrix))
    drawing.add(modules)
    return drawing


def _create_drawing(size: float, grid_size: int) -> Drawing:
    drawing = Drawing(size, size)
    drawing.scale(size / grid_size, size / grid_size)
    return drawing


def _create_check_stroke(points: list[float], color: Color, width: float) -> PolyLine:
    return PolyLine(points, strokeColor=color, strokeWidth=width, strokeLineCap=1, strokeLineJoin=1)
