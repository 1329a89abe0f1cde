"""Builds the wheel, installs it outside the checkout, and uses it as an operator would."""

import os
import secrets
import subprocess
import venv
from collections.abc import Iterator
from contextlib import chdir, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
import polyline

from dev.databases import create_temporary_database
from dev.loopback import create_loopback_listener
from dev.redis_keys import create_temporary_key_prefix
from dev.settings import DevSettings
from dev.workout_fields import complete_workout_fields

SERVER_DIRECTORY = Path(__file__).parents[1]
REQUEST_TIMEOUT_S = 120
START_AT = "2026-05-04T07:00:00Z"
TRACK = {
    "altitudeSource": "gps",
    "t": [1_777_878_000_000, 1_777_878_060_000],
    "segmentIndex": [0, 0],
    "lat": [60.17, 60.172],
    "lng": [24.94, 24.94],
    **{name: [None, None] for name in ("altM", "accuracyM", "hr", "cadence", "strideM")},
}


def install_wheel(directory: Path) -> Path:
    """Return the bin directory of a new virtual environment that has no development package."""
    build_command = ["poetry", "build", "--format=wheel", f"--output={directory}"]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = directory.glob("*.whl")
    venv.create(directory / "venv", with_pip=True)
    bin_directory = directory / "venv" / "bin"
    subprocess.run(
        [bin_directory / "pip", "install", "--quiet", "--no-compile", wheel_path], check=True
    )
    return bin_directory


@contextmanager
def serve_api(bin_directory: Path) -> Iterator[httpx.Client]:
    with create_loopback_listener() as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["waypace.main:create_app", "--factory", f"--fd={listener.fileno()}"]
        process = subprocess.Popen(
            [bin_directory / "uvicorn", *arguments], pass_fds=[listener.fileno()]
        )
    try:
        with httpx.Client(
            base_url=url,
            timeout=REQUEST_TIMEOUT_S,
            trust_env=False,
            event_hooks={"response": [httpx.Response.raise_for_status]},
        ) as client:
            yield client
    finally:
        process.terminate()
        process.wait()


def register_account(client: httpx.Client) -> None:
    credentials = {"email": "runner@example.com", "password": secrets.token_urlsafe()}
    tokens = client.post("/auth/register", json=credentials).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"


def check_workout_sync(client: httpx.Client) -> None:
    workout_id = str(uuid4())
    fields = complete_workout_fields(start_at=START_AT, duration_s=60, moving_s=60, distance_m=222)
    mutation = {
        "kind": "create",
        "mutationId": str(uuid4()),
        "workoutId": workout_id,
        "updatedAt": START_AT,
        "workout": fields.model_dump(mode="json", by_alias=True),
        "track": TRACK,
    }
    [result] = client.post("/workouts/sync", json={"mutations": [mutation]}).json()["results"]
    assert result["status"] == "stored", result
    assert client.get(f"/workouts/{workout_id}/track").json() == TRACK


def check_web_pages(client: httpx.Client) -> None:
    route_id = str(uuid4())
    encoded_polyline = polyline.encode([(60.17, 24.94), (60.18, 24.94)])
    client.post("/routes", json={"id": route_id, "name": "Riverside", "polyline": encoded_polyline})
    share_url = client.put(f"/routes/{route_id}/link").json()["ownerDetails"]["shareUrl"]
    assert "Riverside" in client.get(httpx.URL(share_url).path).text
    assert "/static/live/viewer.js" in client.get("/live").text
    assert "<svg" in client.get("/maps/tiles/light/0/0/0").text


def check_static_files(client: httpx.Client) -> None:
    for directory in SERVER_DIRECTORY.glob("waypace/*/static"):
        for path in filter(Path.is_file, directory.rglob("*")):
            url = f"/static/{directory.parent.name}/{path.relative_to(directory)}"
            assert client.get(url).content == path.read_bytes(), url


def main() -> None:
    with (
        TemporaryDirectory() as directory,
        chdir(directory),
        create_temporary_database() as database_url,
        create_temporary_key_prefix() as redis_key_prefix,
    ):
        bin_directory = install_wheel(Path(directory))
        os.environ.update(
            DATABASE_URL=database_url,
            REDIS_URL=DevSettings().redis_url,
            REDIS_KEY_PREFIX=redis_key_prefix,
            SIGNING_SECRET=secrets.token_hex(32),
            LOG_LEVEL="WARNING",
        )
        subprocess.run([bin_directory / "waypace", "migrate"], check=True)
        subprocess.run([bin_directory / "python", "-c", "import waypace.worker"], check=True)
        with serve_api(bin_directory) as client:
            assert client.get("/health/ready").json() == {"status": "ok"}
            register_account(client)
            check_workout_sync(client)
            check_web_pages(client)
            check_static_files(client)
    print("The wheel migrates, syncs a workout, and serves its pages and static files.")


if __name__ == "__main__":
    main()
