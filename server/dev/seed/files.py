"""Draws the sample attachments."""

import math
from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

FOREGROUND_COLOR = "#111c30"
PAGE_SIZE = (827, 1169)
PAGE_MARGIN = 90


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


def draw_document(heading: str, lines: Sequence[str]) -> bytes:
    """Return a one-page PDF."""
    page = Image.new("RGB", PAGE_SIZE, "white")
    canvas = ImageDraw.Draw(page)
    canvas.text((PAGE_MARGIN, 100), heading, fill=FOREGROUND_COLOR, font=ImageFont.load_default(40))
    canvas.line((PAGE_MARGIN, 170, PAGE_SIZE[0] - PAGE_MARGIN, 170), fill=FOREGROUND_COLOR, width=2)
    canvas.multiline_text(
        (PAGE_MARGIN, 210),
        "\n".join(lines),
        fill=FOREGROUND_COLOR,
        font=ImageFont.load_default(24),
        spacing=20,
    )
    return encode_image(page, "PDF")


def draw_building() -> bytes:
    """Return a JPEG of a building's front."""
    photo = Image.new("RGB", (1200, 900), "#bcd9f0")
    canvas = ImageDraw.Draw(photo)
    canvas.rectangle((0, 740, 1200, 900), fill="#8a929c")
    canvas.rectangle((180, 200, 1020, 740), fill="#b9694a")
    canvas.rectangle((160, 170, 1040, 200), fill="#3d4758")
    for left in range(240, 960, 150):
        for top in (260, 420):
            canvas.rectangle((left, top, left + 110, top + 110), fill="#e6f1fa", outline="#3d4758", width=6)
    canvas.rectangle((530, 580, 670, 740), fill="#17794b", outline="#3d4758", width=6)
    return encode_image(photo, "JPEG")


def draw_signature(name: str) -> bytes:
    """Return a PNG of a looping stroke whose heights follow the letters of `name`."""
    image = Image.new("RGB", (900, 300), "white")
    points = []
    for index in range(600):
        progress = index / 600
        angle = progress * len(name) * math.pi * 1.4
        height = (30 + ord(name[int(angle / math.tau)]) % 7 * 12) * (1 - progress / 2)
        points.append(
            (110 + progress * 680 - 38 * math.sin(angle), 200 - height * (1 - math.cos(angle)) * 0.8)
        )
    ImageDraw.Draw(image).line(points, fill=FOREGROUND_COLOR, width=5, joint="curve")
    return encode_image(image, "PNG")
