"""Workshop pictures for the demo shop, drawn in code."""

import math
from collections.abc import Callable
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageOps
from PIL.ImageDraw import ImageDraw

from hoistbook.photos.images import EncodedPhoto, encode_photo

Drawing = Callable[[ImageDraw], None]

CANVAS_SIZE = (1600, 1200)
OUTPUT_SIZE = (1200, 900)
CENTRE = (800, 600)


def get_polar_point(radius: float, degrees: float) -> tuple[float, float]:
    angle = math.radians(degrees)
    return CENTRE[0] + radius * math.cos(angle), CENTRE[1] + radius * math.sin(angle)


def draw_scored_rotor(draw: ImageDraw) -> None:
    random = Random(1)
    draw.circle(CENTRE, 520, fill="#6B4630")
    for radius in range(500, 270, -5):
        grey = random.choice([120, 165, 175, 180, 185, 195])
        draw.circle(CENTRE, radius, fill=(grey, grey + 4, grey + 10))
    draw.circle(CENTRE, 275, fill="#7A4E33")
    draw.circle(CENTRE, 245, fill="#4A4F57", outline="#2A2D33", width=10)
    draw.circle(CENTRE, 85, fill="#1B1E23", outline="#8A9099", width=14)
    for degrees in range(0, 360, 60):
        stud = get_polar_point(170, degrees)
        draw.circle(stud, 30, fill="#C9CED6", outline="#23262B", width=8)
    draw.arc((220, 20, 1380, 1180), -62, 8, fill="#B3261E", width=230)
    draw.arc((290, 90, 1310, 1110), -50, -4, fill="#7F1A14", width=80)
    for degrees in (-56, 2):
        draw.circle(get_polar_point(470, degrees), 22, fill="#D5D9DF")


def draw_worn_pads(draw: ImageDraw) -> None:
    random = Random(2)
    draw.rectangle(((0, 0), CANVAS_SIZE), fill="#2F6690")
    for top, lining_color in [(200, "#55504B"), (660, "#A9A39B")]:
        draw.rounded_rectangle((250, top + 130, 1350, top + 230), 24, fill="#1D2025")
        draw.rounded_rectangle((320, top, 1280, top + 350), 130, fill="#1D2025")
        draw.rounded_rectangle(
            (370, top + 40, 1230, top + 310), 100, lining_color, "#7A4E33", 10
        )
        for y in range(top + 80, top + 280, 14):
            score = (random.randint(420, 640), y, random.randint(960, 1180), y)
            draw.line(score, fill="#7D7770", width=random.randint(2, 6))
        draw.rectangle((785, top + 40, 815, top + 310), fill="#1D2025")


def draw_tyre_tread(draw: ImageDraw) -> None:
    draw.rounded_rectangle((290, -200, 1310, 1400), 160, fill="#0E1013")
    for column, x in enumerate(range(320, 1280, 198)):
        slope = (column - 2) * 28
        for y in range(-120 + column % 2 * 60, 1300, 125):
            right = x + 165
            block = [(x, y), (right, y + slope), (right, y + slope + 104), (x, y + 104)]
            draw.polygon(block, fill="#40454C", outline="#565C65", width=4)
    draw.line([(600, 620), (740, 780), (1020, 420)], "#F5D547", 30, joint="curve")


def draw_dyno_graph(draw: ImageDraw) -> None:
    draw.rounded_rectangle((90, 110, 1510, 1090), 30, "#F8FAFC", "#14171C", 28)
    draw.text((200, 170), "Power (kW)", fill="#0077B6", font_size=52)
    draw.text((560, 170), "Torque (Nm)", fill="#C2410C", font_size=52)
    for index in range(6):
        x, y = 200 + index * 240, 280 + index * 132
        draw.line((x, 280, x, 940), fill="#CBD5E1", width=3)
        draw.line((200, y, 1400, y), fill="#CBD5E1", width=3)
        draw.text((x, 965), f"{index + 2}000", "#475569", font_size=38, anchor="mt")
    torque_points, power_points = [], []
    for rpm in range(2000, 7001, 50):
        torque_nm = 405 - 26 * ((rpm - 4200) / 1000) ** 2
        power_kw = torque_nm * rpm / 9549
        x = 200 + (rpm - 2000) * 240 // 1000
        torque_points.append((x, 940 - torque_nm * 1.5))
        power_points.append((x, 940 - power_kw * 2.6))
    draw.line(torque_points, "#C2410C", 12, joint="curve")
    draw.line(power_points, "#0077B6", 12, joint="curve")


@cache
def render_drawing(drawing: Drawing) -> EncodedPhoto:
    gradient = Image.radial_gradient("L").resize(CANVAS_SIZE)
    image = ImageOps.colorize(gradient, black="#66707D", white="#171B21")
    drawing(ImageDraw(image))
    output = BytesIO()
    # Pillow draws without antialiasing; downscaling smooths the edges.
    image.resize(OUTPUT_SIZE).save(output, "JPEG", quality=95)
    return encode_photo(output.getvalue())
