import json

from typer.testing import CliRunner

from tests.imports.activity_files import build_gpx
from waypace.cli import app as cli_app


def test_inspect_file_prints_each_workout(tmp_path):
    (tmp_path / "run.gpx").write_bytes(build_gpx())

    result = CliRunner().invoke(cli_app, ["inspect-file", str(tmp_path / "run.gpx")])

    [workout] = json.loads(result.stdout)
    assert workout["pointCount"] == 61
    assert workout["trackDistanceM"] == 2_400


def test_inspect_file_prints_the_reason_of_a_refusal(tmp_path):
    (tmp_path / "notes.txt").write_text("hello")

    result = CliRunner().invoke(cli_app, ["inspect-file", str(tmp_path / "notes.txt")])

    assert result.exit_code == 1
    assert "not FIT, GPX or TCX" in result.stderr
