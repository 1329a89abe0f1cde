"""The development entry point of the worker."""

from dev.settings import DevSettings
from waypace.worker_app import create_worker_app

if __name__ == "__main__":
    create_worker_app(DevSettings(), DevSettings).start(
        ["--quiet", "worker", "--concurrency=2", "--without-mingle", "--without-gossip"]
    )
