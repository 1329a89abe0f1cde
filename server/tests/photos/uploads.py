from base64 import b64encode
from io import BytesIO
from uuid import uuid4

from PIL import Image


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    stream = BytesIO()
    Image.new(mode, size).save(stream, image_format, **save_options)
    return stream.getvalue()


async def post_photo(client, workout_id=None, content=None, photo_id=None):
    body = {
        "id": photo_id or str(uuid4()),
        "workoutId": workout_id and str(workout_id),
        "data": b64encode(build_image() if content is None else content).decode(),
    }
    return await client.post("/photos", json=body)


async def upload_photo(client, workout_id=None, content=None):
    """Return the photo's id."""
    photo_id = str(uuid4())
    (await post_photo(client, workout_id, content, photo_id)).raise_for_status()
    return photo_id


async def download_image(client, photo_id, size="full"):
    response = await client.get(f"/photos/{photo_id}/{size}")
    return Image.open(BytesIO(response.raise_for_status().content))
