"""Renders web pages. The template `<feature>/<name>` is `waypace/<feature>/templates/<name>`."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, PrefixLoader, StrictUndefined

from waypace.web.static_files import PACKAGE_DIRECTORY

# A page's URL holds a secret token, so it must not reach an index, a cache or another host.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        # Leaflet cancels a tile's download by setting its source to a data URL.
        "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; "
        "form-action 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

TEMPLATE_ENVIRONMENT = Environment(
    loader=PrefixLoader(
        {
            directory.parent.name: FileSystemLoader(directory)
            for directory in PACKAGE_DIRECTORY.glob("*/templates")
        }
    ),
    autoescape=True,
    undefined=StrictUndefined,
)


def render_page(template_name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
    html = TEMPLATE_ENVIRONMENT.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)
