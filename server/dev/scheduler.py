"""The development entry point of the scheduler."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.settings import DevSettings
from waypace.worker_app import create_worker_app

if __name__ == "__main__":
    with TemporaryDirectory() as state_directory:
        schedule_path = Path(state_directory) / "schedule"
        app = create_worker_app(DevSettings(), DevSettings)
        app.start(["--quiet", "beat", f"--schedule={schedule_path}"])
