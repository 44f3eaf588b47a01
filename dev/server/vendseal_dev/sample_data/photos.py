"""Draws the sample reports' photos: candy machines in a room, and close-ups of their shelves."""

import io
from functools import cache
from random import Random

from PIL import Image, ImageDraw, ImageFilter

Box = tuple[int, int, int, int]

PHOTO_COUNT = 6
# Pillow draws without anti-aliasing, so the scene is drawn larger than the photo and scaled down.
_SCENE_SIZE = (1920, 1440)
_PHOTO_SIZE = (960, 720)
_FLOOR_Y = 1230
_CLOSE_UP_BOX = (560, 230, 1360, 830)
# Wall, floor and cabinet colors.
_PALETTES = [
    ("#F3E3CF", "#C9A27C", "#D9480F"),
    ("#D8E8EA", "#9DB1B5", "#12727E"),
    ("#E9DFF0", "#A99BB8", "#4A3A78"),
]
_CANDY_COLORS = ["#F03E5E", "#FF922B", "#FFD43B", "#40C057", "#339AF0", "#B15CE0", "#F783AC"]


@cache
def draw_photo(photo_index: int) -> bytes:
    """Return the JPEG for `photo_index`, from 0 to PHOTO_COUNT - 1. Odd indexes are close-ups."""
    scene = _draw_scene(photo_index // 2)
    if photo_index % 2:
        photo = scene.resize(_PHOTO_SIZE, Image.Resampling.BICUBIC, _CLOSE_UP_BOX)
    else:
        photo = scene.reduce(2)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=88)
    return output.getvalue()


@cache
def _draw_scene(palette_index: int) -> Image.Image:
    wall_color, floor_color, cabinet_color = _PALETTES[palette_index]
    random = Random(palette_index)
    scene = _draw_room(wall_color, floor_color)
    draw = ImageDraw.Draw(scene, "RGBA")
    _draw_cabinet(draw, cabinet_color)
    for shelf_index in range(4):
        _draw_shelf(draw, random, top=290 + shelf_index * 180, holds_jars=shelf_index == 1)
    draw.polygon([(880, 270), (1040, 270), (720, 1010), (600, 1010), (600, 920)], "#FFFFFF1C")
    _draw_gumball_machine(draw, random, cabinet_color)
    _draw_plant(draw)
    return scene


def _draw_room(wall_color: str, floor_color: str) -> Image.Image:
    room = Image.new("RGB", _SCENE_SIZE, wall_color)
    draw = ImageDraw.Draw(room, "RGBA")
    draw.rectangle((0, _FLOOR_Y - 36, _SCENE_SIZE[0], _FLOOR_Y), "#FFFFFFB0")
    draw.rectangle((0, _FLOOR_Y, *_SCENE_SIZE), floor_color)
    draw.polygon([(0, 0), (620, 0), (300, _FLOOR_Y), (0, _FLOOR_Y)], "#FFFFFF48")

    shadow = Image.new("L", (_SCENE_SIZE[0] // 10, _SCENE_SIZE[1] // 10))
    shadow_draw = ImageDraw.Draw(shadow)
    shadow_draw.rectangle((60, 16, 141, 130), 60)
    for ellipse in [(50, 127, 144, 135), (149, 128, 179, 134), (16, 128, 42, 134)]:
        shadow_draw.ellipse(ellipse, 120)
    mask = shadow.filter(ImageFilter.GaussianBlur(2)).resize(_SCENE_SIZE, Image.Resampling.BILINEAR)
    room.paste("#2B2018", mask=mask)
    return room


def _draw_cabinet(draw: ImageDraw.ImageDraw, color: str) -> None:
    for foot_x in (610, 1230):
        draw.rounded_rectangle((foot_x, 1260, foot_x + 80, 1312), 10, "#2B2522")
    draw.rounded_rectangle((560, 100, 1360, 1284), 48, color)
    draw.text((960, 186), "SWEETS", "#FFF8EE", anchor="mm", font_size=96, stroke_width=2)
    draw.rounded_rectangle((600, 266, 1140, 1014), 24, "#2B2522")
    draw.rounded_rectangle((640, 1070, 1100, 1210), 22, "#00000059")
    draw.text((870, 1140), "PUSH", "#FFFFFFB0", anchor="mm", font_size=44)

    draw.rounded_rectangle((1168, 266, 1324, 1014), 22, "#00000038")
    draw.rounded_rectangle((1186, 296, 1306, 366), 10, "#D3F9D8")
    draw.text((1246, 331), "READY", "#0B6B4B", anchor="mm", font_size=30)
    for key_index in range(12):
        row, column = divmod(key_index, 3)
        left, top = 1188 + column * 41, 400 + row * 46
        draw.rounded_rectangle((left, top, left + 34, top + 36), 8, "#FFF8EE")
    draw.rounded_rectangle((1196, 630, 1296, 760), 16, "#2B2522")
    for radius in (16, 30, 44):
        draw.arc((1226 - radius, 695 - radius, 1226 + radius, 695 + radius), -45, 45, "#FFF", 5)
    draw.rounded_rectangle((1206, 900, 1286, 980), 14, "#2B2522")


def _draw_shelf(draw: ImageDraw.ImageDraw, random: Random, top: int, holds_jars: bool) -> None:
    for slot_index, color in enumerate(random.sample(_CANDY_COLORS, 5)):
        left = 622 + slot_index * 102
        if holds_jars:
            _draw_jar(draw, random, (left, top + 14, left + 88, top + 136), color)
        else:
            _draw_bag(draw, (left + 2, top + random.randint(6, 26), left + 86, top + 136), color)
    draw.rectangle((600, top + 136, 1140, top + 160), "#57504B")
    for slot_index in range(5):
        left = 646 + slot_index * 102
        draw.rounded_rectangle((left, top + 142, left + 40, top + 154), 4, "#FFF8EE")


def _draw_bag(draw: ImageDraw.ImageDraw, box: Box, color: str) -> None:
    left, top, right, bottom = box
    x, y = (left + right) // 2, (top + bottom) // 2
    draw.rounded_rectangle(box, 10, color)
    draw.rectangle((left, top + 8, right, top + 14), "#00000026")
    for side in (-1, 1):
        draw.polygon([(x, y), (x + side * 33, y - 14), (x + side * 33, y + 14)], "#FFFFFFC8")
    draw.circle((x, y), 18, "#FFF8EE")
    draw.rounded_rectangle((left + 18, bottom - 22, right - 18, bottom - 15), 4, "#FFFFFF90")


def _draw_jar(draw: ImageDraw.ImageDraw, random: Random, box: Box, lid_color: str) -> None:
    left, top, right, bottom = box
    draw.rounded_rectangle((left, top + 14, right, bottom), 18, "#FFFFFF38")
    draw.rounded_rectangle((left + 10, top, right - 10, top + 16), 6, lid_color)
    for row in range(5):
        for x in range(left + 14 + row % 2 * 10, right - 10, 20):
            _draw_gumball(draw, random, x, bottom - 14 - row * 18, radius=10)


def _draw_gumball_machine(draw: ImageDraw.ImageDraw, random: Random, color: str) -> None:
    draw.rectangle((1626, 1000, 1654, 1296), "#2B2522")
    draw.rounded_rectangle((1540, 1286, 1740, 1312), 13, "#2B2522")
    draw.circle((1640, 690), 150, "#FFFFFF90", "#FFFFFF", 6)
    for row, y in enumerate(range(810, 620, -35)):
        for x in range(1500 + row % 2 * 20, 1800, 40):
            if (x - 1640) ** 2 + (y - 690) ** 2 < 128**2:
                _draw_gumball(draw, random, x, y, radius=20)
    draw.rounded_rectangle((1575, 520, 1705, 558), 18, color)
    draw.polygon([(1556, 818), (1724, 818), (1750, 1010), (1530, 1010)], color)
    draw.circle((1640, 890), 38, "#E9E5E1")
    draw.rounded_rectangle((1612, 883, 1668, 897), 7, "#6B635D")
    draw.rounded_rectangle((1608, 950, 1672, 996), 14, "#00000059")


def _draw_gumball(draw: ImageDraw.ImageDraw, random: Random, x: int, y: int, radius: int) -> None:
    draw.circle((x, y), radius, random.choice(_CANDY_COLORS))
    draw.circle((x - radius / 3, y - radius / 3), radius / 4, "#FFFFFFA0")


def _draw_plant(draw: ImageDraw.ImageDraw) -> None:
    leaves = [(170, 900), (400, 880), (220, 770), (350, 740), (285, 660), (290, 900)]
    for leaf_index, (x, y) in enumerate(leaves):
        draw.line([(290, 1130), (x, y)], "#2F6B47", 7)
        draw.ellipse((x - 44, y - 84, x + 44, y + 44), "#3E8A5B" if leaf_index % 2 else "#57A873")
    draw.polygon([(196, 1110), (384, 1110), (358, 1312), (222, 1312)], "#FBF7F2")
