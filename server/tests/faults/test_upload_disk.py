import errno
import os
from unittest.mock import Mock

import pytest


@pytest.mark.parametrize(
    ("error_number", "expected_status", "expected_code"),
    [(errno.ENOSPC, 507, "insufficient_storage"), (errno.EIO, 503, "service_unavailable")],
)
async def test_upload_that_does_not_reach_the_disk_is_refused(
    client, monkeypatch, error_number, expected_status, expected_code
):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(error_number, "write failed")))

    response = await client.post("/imports?fileName=run.gpx", files={"file": b"<gpx/>"})

    assert response.status_code == expected_status
    assert response.json()["code"] == expected_code


async def test_refused_upload_leaves_no_file_and_no_import(client, settings, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "write failed")))

    await client.post("/imports?fileName=run.gpx", files={"file": b"<gpx/>"})

    assert [path for path in settings.upload_directory.rglob("*") if path.is_file()] == []
    assert (await client.get("/imports")).json() == []
