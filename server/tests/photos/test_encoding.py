from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.photos.uploads import build_image, download_image, post_photo, upload_photo

ROTATED_CLOCKWISE = 6


def build_camera_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (60.0, 10.0, 12.0)
    return build_image(exif=exif, comment="At home", xmp=b"<position/>")


async def test_the_orientation_is_applied(client):
    photo_id = await upload_photo(client, content=build_camera_jpeg())

    assert (await download_image(client, photo_id)).size == (20, 40)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_no_metadata_is_kept(client, size):
    photo_id = await upload_photo(client, content=build_camera_jpeg())

    image = await download_image(client, photo_id, size)

    assert [key for key in image.info if not key.startswith("jfif")] == []


@pytest.mark.parametrize(("size", "expected_width"), [("full", 2048), ("thumbnail", 640)])
async def test_a_large_photo_is_scaled_down(client, size, expected_width):
    photo_id = await upload_photo(client, content=build_image((3000, 1000)))

    assert (await download_image(client, photo_id, size)).width == expected_width


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "RGBA"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB"), ("JPEG", "CMYK")],
)
async def test_another_format_becomes_a_jpeg(client, image_format, mode):
    photo_id = await upload_photo(client, content=build_image((40, 20), image_format, mode))

    assert (await download_image(client, photo_id)).format == "JPEG"


async def test_transparency_becomes_white(client):
    stream = BytesIO()
    Image.new("RGBA", (40, 20), (0, 0, 0, 0)).save(stream, "PNG")

    photo_id = await upload_photo(client, content=stream.getvalue())

    assert (await download_image(client, photo_id)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "not_an_image"),
        (b"<svg/>", "not_an_image"),
        (build_image((400, 400))[:700], "not_an_image"),
        (build_image((6000, 5000), "PNG", "1"), "photo_too_large"),
    ],
    ids=["empty", "text", "truncated", "30 megapixels"],
)
async def test_a_refusal_names_its_cause(client, content, expected_code):
    response = await post_photo(client, content=content)

    assert response.json()["fieldErrors"][0]["code"] == expected_code
