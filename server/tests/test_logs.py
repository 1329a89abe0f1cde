from types import SimpleNamespace

import httpx
import pytest
from celery import Celery

from dev.databases import create_temporary_database
from dev.settings import DevSettings
from tests.support.api_process import STARTUP_TIMEOUT_S, start_api_process
from waypace.kit.logs import LOG_FORMAT, RedactingFormatter

POSITION = "60.17123"


@pytest.fixture(scope="module")
def production_run(tmp_path_factory):
    """Its database has no tables, so every query is an unhandled exception."""
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    with (
        create_temporary_database() as database_url,
        log_path.open("w") as log_file,
        start_api_process(
            "waypace.main:create_app",
            log_file,
            database_url=database_url,
            redis_url=DevSettings().redis_url,
            signing_secret="s" * 32,
        ) as api,
        httpx.Client(base_url=api.url, timeout=STARTUP_TIMEOUT_S, trust_env=False) as client,
    ):
        headers = {"Authorization": "Bearer secret-token"}
        refused_response = client.get(f"/routes/nearby?lat={POSITION}", headers=headers)
        client.get("/unknown/secret-token")
        client.post("/auth/refresh", json={"refreshToken": "secret-token" * 20})
        failed_response = client.get("/r/secret-token")
        api.process.terminate()
        api.process.wait()
    return SimpleNamespace(
        log_text=log_path.read_text(),
        refused_response=refused_response,
        failed_response=failed_response,
    )


def test_request_is_logged_with_its_id(production_run):
    request_id = production_run.refused_response.headers["X-Request-ID"]

    expected_text = f"request_id={request_id} method=GET route=/routes/nearby status=401"
    assert expected_text in production_run.log_text


@pytest.mark.parametrize("private_text", ["secret-token", POSITION])
def test_log_has_no_token_or_position(production_run, private_text):
    assert private_text not in production_run.log_text


def test_unhandled_exception_gets_the_error_shape(production_run):
    response = production_run.failed_response

    assert response.status_code == 500
    assert response.json()["code"] == "internal_error"


def test_traceback_has_the_request_id(production_run):
    request_id = production_run.failed_response.headers["X-Request-ID"]

    assert f"request_id={request_id} Exception in ASGI application" in production_run.log_text


def test_traceback_has_no_exception_message(production_run):
    assert "psycopg.errors.UndefinedTable\n" in production_run.log_text


def test_failed_job_is_logged_without_its_exception_message(caplog):
    @Celery(set_as_current=False).task(shared=False)
    def fail_job():
        raise ValueError(POSITION)

    fail_job.apply()

    log_text = RedactingFormatter(LOG_FORMAT).format(caplog.records[-1])
    assert "builtins.ValueError" in log_text
    assert POSITION not in log_text
