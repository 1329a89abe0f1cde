"""The public pages that the app stores require."""

import json
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from waypace.kit.dependencies import AppSettings
from waypace.kit.settings import Settings
from waypace.web.pages import render_page

# The app imports the same file.
PRIVACY_NOTICE = json.loads(Path(__file__).with_name("privacy_notice.json").read_bytes())

router = APIRouter(include_in_schema=False)


def _describe_operator(settings: Settings) -> dict[str, str | None]:
    return {
        "name": settings.operator_name,
        "address": settings.operator_address,
        "email": settings.support_email,
    }


@router.get("/privacy")
async def get_privacy_page(settings: AppSettings) -> HTMLResponse:
    operator = _describe_operator(settings)
    return render_page("account/privacy.html", notice=PRIVACY_NOTICE, operator=operator)


@router.get("/delete-account")
async def get_deletion_page(settings: AppSettings) -> HTMLResponse:
    return render_page("account/deletion.html", operator=_describe_operator(settings))
