"""Real API processes on loopback, for tests that need sockets or more than one process."""

import os
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.loopback import create_loopback_listener

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_S = 120


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen

    def wait_until_ready(self):
        httpx.get(f"{self.url}/health", timeout=STARTUP_TIMEOUT_S, trust_env=False)


def build_environment(**setting_values):
    return os.environ | {name.upper(): str(value) for name, value in setting_values.items()}


@contextmanager
def start_api_process(app_factory="dev.api:create_dev_app", log_file=None, **setting_values):
    """Serve the app on a free port. `setting_values` are fields of `Settings`."""
    with create_loopback_listener() as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [sys.executable, "-m", "uvicorn", app_factory, "--factory"]
        process = subprocess.Popen(
            [*command, f"--fd={listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=build_environment(**setting_values),
            stdout=log_file,
            stderr=log_file,
            pass_fds=[listener.fileno()],
        )
    try:
        yield ApiProcess(url, process)
    finally:
        process.kill()
        process.wait()
