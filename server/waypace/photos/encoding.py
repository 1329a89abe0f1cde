"""Turns an uploaded image into upright JPEGs without any metadata, which can hold a position."""

from io import BytesIO

from PIL import Image, ImageOps

from waypace.kit.errors import InvalidFieldError
from waypace.photos.models import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_SIDES_PX: dict[PhotoSize, int] = {"full": 2048, "thumbnail": 640}
JPEG_QUALITY = 82


def encode_photo(content: bytes) -> dict[PhotoSize, bytes]:
    source = _decode_image(content)
    # A new image has none of the source's `info`, part of which `save` would write.
    image = Image.new("RGB", source.size, "white")
    image.paste(source, mask=source if source.mode == "RGBA" else None)
    jpegs_by_size: dict[PhotoSize, bytes] = {}
    for size, max_side_px in MAX_SIDES_PX.items():
        image.thumbnail((max_side_px, max_side_px))
        stream = BytesIO()
        image.save(stream, "JPEG", quality=JPEG_QUALITY)
        jpegs_by_size[size] = stream.getvalue()
    return jpegs_by_size


def _decode_image(content: bytes) -> Image.Image:
    too_large_error = InvalidFieldError(
        "data", f"the image must have at most {MAX_PIXEL_COUNT} pixels", code="photo_too_large"
    )
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large_error
            image.thumbnail((MAX_SIDES_PX["full"], MAX_SIDES_PX["full"]))
            mode = "RGBA" if image.has_transparency_data else "RGB"
            return ImageOps.exif_transpose(image).convert(mode)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    # Pillow reports damaged data with each of these.
    except (OSError, SyntaxError, ValueError) as error:
        message = f"data must be a whole image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidFieldError("data", message, code="not_an_image") from error
