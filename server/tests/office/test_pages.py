import re

import pytest


@pytest.fixture
def settings(settings, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("export {};")
    (tmp_path / "index.html").write_text('<meta property="csp-nonce" nonce="__CSP_NONCE__">')
    return settings.model_copy(update={"office_directory": tmp_path})


def get_nonce(response):
    return re.search(r"'nonce-(.+?)'", response.headers["content-security-policy"])[1]


def test_root_redirects_to_the_office(client):
    assert client.get("/", follow_redirects=False).headers["location"] == "/office/"


def test_any_page_gets_the_document_with_the_nonce_of_its_policy(client):
    response = client.get("/office/reports/1")

    assert response.text == f'<meta property="csp-nonce" nonce="{get_nonce(response)}">'


def test_each_response_has_a_new_nonce(client):
    assert get_nonce(client.get("/office/")) != get_nonce(client.get("/office/"))


def test_policy_allows_no_inline_code_other_host_or_framing(client):
    policy = client.get("/office/").headers["content-security-policy"]

    assert {"default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"} <= set(
        policy.split("; ")
    )
    assert not re.search(r"unsafe|http|\*", re.sub(r"'nonce-.+?'", "", policy))


def test_asset_is_cached(client):
    response = client.get("/office/assets/index-1a2b.js")

    assert response.text == "export {};"
    assert "immutable" in response.headers["cache-control"]


@pytest.mark.parametrize("file_name", ["gone.js", "%2e%2e", "a%00.js", "a" * 300])
def test_unknown_asset_gets_404(client, file_name):
    assert client.get(f"/office/assets/{file_name}").status_code == 404


def test_missing_build_names_the_command(client, tmp_path):
    (tmp_path / "index.html").unlink()

    response = client.get("/office/")

    assert response.status_code == 503
    assert "npm run build:web" in response.json()["message"]
