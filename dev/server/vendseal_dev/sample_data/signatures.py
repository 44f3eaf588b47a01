"""Draws the sample reports' signatures: dark ink on a transparent ground, like the phone's pad."""

import io
import math
from functools import cache
from itertools import pairwise
from random import Random

from PIL import Image, ImageDraw

Point = tuple[float, float]

_SIZE = (660, 280)
_SUPERSAMPLING = 3
_BASELINE_Y = 180
_SLANT = 0.35
_INK_COLOR = "#1C1917"
_POINTS_PER_LETTER = 40


@cache
def draw_signature(signature_index: int) -> bytes:
    """Return a PNG whose handwriting is determined by `signature_index`."""
    mask = Image.new("L", (_SIZE[0] * _SUPERSAMPLING, _SIZE[1] * _SUPERSAMPLING))
    draw = ImageDraw.Draw(mask)
    for start, end in pairwise(_create_stroke(Random(signature_index))):
        # A pen presses harder on the way down.
        radius = (2.6 if end[1] > start[1] else 2.0) * _SUPERSAMPLING
        segment = [(x * _SUPERSAMPLING, y * _SUPERSAMPLING) for x, y in (start, end)]
        draw.line(segment, 255, round(radius * 2))
        draw.circle(segment[1], radius, 255)
    signature = Image.new("RGBA", _SIZE, _INK_COLOR)
    signature.putalpha(mask.reduce(_SUPERSAMPLING))
    output = io.BytesIO()
    signature.save(output, "PNG")
    return output.getvalue()


def _create_stroke(random: Random) -> list[Point]:
    """Return one pen stroke: a capital, small letters with an ascender and a descender, a tail."""
    small_heights = [random.uniform(22, 46) for _ in range(random.randint(4, 5))]
    other_heights = [*small_heights[1:], random.uniform(80, 105), -random.uniform(45, 65)]
    random.shuffle(other_heights)
    points: list[Point] = []
    left = 70.0
    for height in [random.uniform(120, 140), small_heights[0], *other_heights]:
        width = random.uniform(34, 46) + abs(height) * 0.16
        loop_radius = abs(height) * random.uniform(0.16, 0.3)
        for step in range(_POINTS_PER_LETTER):
            progress = step / _POINTS_PER_LETTER
            rise = height * math.sin(math.pi * progress) ** 2
            x = left + width * progress + loop_radius * math.sin(2 * math.pi * progress)
            points.append((x + rise * _SLANT, _BASELINE_Y - rise))
        left += width
    tail_rise = random.uniform(20, 45)
    for step in range(_POINTS_PER_LETTER):
        progress = step / _POINTS_PER_LETTER
        rise = tail_rise * math.sin(progress * 1.8) ** 2
        points.append((left + (590 - left) * progress, _BASELINE_Y - rise))
    return [(x, y - (x - 330) * 0.05) for x, y in points]
