import random
from contextlib import suppress

import pytest

from tests.imports.activity_files import (
    analyze_file,
    build_fit,
    build_gpx,
    build_tcx,
    build_tcx_lap,
    encode_fit_records,
    encode_fit_session,
)
from waypace.imports.errors import FileRefusedError


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_fit(encode_fit_records([0, 9, 20]), encode_fit_session()), id="FIT"),
        pytest.param(build_gpx([0, 9, 20]), id="GPX"),
        pytest.param(build_tcx(build_tcx_lap([0, 9, 20])), id="TCX"),
    ],
)
def test_corrupted_bytes_give_an_item_or_a_refusal(content):
    generator = random.Random(1)
    for _ in range(150):
        corrupted = bytearray(content)
        corrupted[generator.randrange(len(content))] = generator.randrange(256)

        with suppress(FileRefusedError):
            assert analyze_file(bytes(corrupted)) != []
