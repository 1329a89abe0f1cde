"""Memory at rest is mostly imported code, so these tests check what each process imports."""

import subprocess
import sys
from inspect import iscoroutinefunction
from pkgutil import resolve_name

import pytest

from tests.support.api_process import SERVER_DIRECTORY, build_environment
from waypace.kit.jobs.catalog import JOBS

# `import scipy` alone is small, and loads a submodule on its first use.
SCIPY_SUBMODULES = {"scipy.ndimage", "scipy.sparse", "scipy.spatial"}
HEAVY_PACKAGES = SCIPY_SUBMODULES | {"shapely", "valhalla", "osmium", "PIL", "tzfpy"}
DECODER_PACKAGES = {"lxml", "fitdecode", "fitfast", "dateparser"}
SCHEDULED_JOB_MODULES = [job.handler_path.partition(":")[0] for job in JOBS if job.interval]


def list_imported_packages(*module_names):
    script = f"import sys, {', '.join(module_names)}; print(*sys.modules)"
    environment = build_environment(redis_url="redis://localhost")
    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, env=environment, text=True
    )
    return set(output.split())


def test_scheduler_imports_no_web_database_or_numeric_package():
    forbidden = HEAVY_PACKAGES | DECODER_PACKAGES | {"numpy", "fastapi", "sqlalchemy", "psycopg"}

    assert list_imported_packages("waypace.worker") & forbidden == set()


def test_scheduled_jobs_import_no_map_image_or_decoder_package():
    forbidden = HEAVY_PACKAGES | DECODER_PACKAGES

    assert list_imported_packages(*SCHEDULED_JOB_MODULES) & forbidden == set()


def test_scheduled_jobs_import_no_web_framework():
    packages = list_imported_packages("waypace.kit.jobs.runner", *SCHEDULED_JOB_MODULES)

    assert "fastapi" not in packages


def test_api_loads_celery_on_demand():
    assert "celery" not in list_imported_packages("waypace.main")


def test_api_loads_routing_and_decoders_on_demand():
    forbidden = SCIPY_SUBMODULES | {"valhalla", "osmium", "PIL", "tzfpy", "fitfast", "dateparser"}

    assert list_imported_packages("waypace.main") & forbidden == set()


@pytest.mark.parametrize("job", JOBS, ids=lambda job: job.name)
def test_handler_path_names_a_coroutine_function(job):
    assert iscoroutinefunction(resolve_name(job.handler_path))
