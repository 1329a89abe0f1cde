import pytest

from tests.factories import list_workouts
from tests.imports.activity_files import build_gpx
from tests.imports.uploads import import_file


@pytest.mark.parametrize("title", ["City Half 2023 (1:45:10)", "26.2", "5K", "10 x 400"])
async def test_a_title_with_numbers_is_kept(client, job_context, title):
    await import_file(client, job_context, build_gpx(name=title))

    assert (await list_workouts(client))[0]["title"] == title
