"""Draws landscapes for the sample people's photos."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 800
# The top of the sky, the horizon, and the nearest hill.
PALETTES = (
    ("#3B4BA8", "#FFC48A", "#1B2440"),
    ("#2C8FE0", "#DDF3FF", "#14532D"),
    ("#5B2A86", "#FF9E80", "#2A1B3D"),
)
HILL_COUNT = 4


def draw_landscape(seed: int) -> bytes:
    generator = np.random.default_rng(seed)
    sky_color, horizon_color, hill_color = PALETTES[seed % len(PALETTES)]
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, sky_color, horizon_color, whitepoint=160)
    drawing = ImageDraw.Draw(image, "RGBA")
    drawing.circle((generator.uniform(0.3, 0.7) * WIDTH, 0.4 * HEIGHT), 70, "#FFF6E0")
    xs = np.linspace(0, WIDTH, 120)
    for index in range(HILL_COUNT):
        phases = generator.uniform(0, 2 * np.pi, 2)
        waves = 38 * np.sin(xs / 190 + phases[0]) + 14 * np.sin(xs / 70 + phases[1])
        ridge = zip(xs, HEIGHT * (0.52 + 0.11 * index) + waves, strict=True)
        drawing.polygon([(0, HEIGHT), *ridge, (WIDTH, HEIGHT)], hill_color + "70")
    stream = BytesIO()
    image.save(stream, "JPEG")
    return stream.getvalue()
