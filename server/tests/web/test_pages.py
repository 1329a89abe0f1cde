import pytest

from waypace.web.pages import render_page


def test_escapes_text():
    response = render_page("web/message.html", title="<b>Run</b>", message="")

    assert b"<h1>&lt;b&gt;Run&lt;/b&gt;</h1>" in response.body


def test_keeps_the_page_url_private():
    headers = render_page("web/message.html", title="", message="").headers

    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Content-Security-Policy"].startswith("default-src 'self';")


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [("map.js", "text/javascript"), ("page.css", "text/css"), ("logo.svg", "image/svg+xml")],
)
async def test_serves_static_files(anonymous_client, name, expected_type):
    response = await anonymous_client.get(f"/static/web/{name}")

    assert response.headers["Content-Type"].startswith(expected_type)
