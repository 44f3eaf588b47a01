"""Checks that hold for every office route, those added later included."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from vendseal.auth.dependencies import CSRF_HEADER, CSRF_HEADER_VALUE, SESSION_COOKIE

SIGN_IN_PATHS = {"/api/office/request-code", "/api/office/sign-in"}
UNGATED_PATHS = {"/api/office/session", "/api/office/sign-out", "/api/office/archive"}


@pytest.fixture
def routes(app):
    return [
        (method, re.sub(r"\{\w+\}", str(uuid4()), route.path))
        for route in iter_route_contexts(app.routes)
        if (route.path or "").startswith("/api/office/") and route.path not in SIGN_IN_PATHS
        for method in route.methods
    ]


def assert_all_answer(expected_status, client, routes, headers=None):
    statuses = {route: client.request(*route, headers=headers).status_code for route in routes}
    assert statuses
    assert statuses == dict.fromkeys(routes, expected_status)


def test_every_route_refuses_a_request_without_a_session(client, routes):
    assert_all_answer(401, client, routes, {CSRF_HEADER: CSRF_HEADER_VALUE})


def test_every_route_refuses_a_technician(technician, routes):
    assert_all_answer(403, technician.office, routes)


def test_every_route_refuses_a_phone_token(admin, routes):
    headers = {"Cookie": f"{SESSION_COOKIE}={admin.token}", CSRF_HEADER: CSRF_HEADER_VALUE}

    assert_all_answer(401, admin, routes, headers)


def test_every_write_requires_the_csrf_header(client, admin, routes):
    writes = [(method, path) for method, path in routes if method != "GET"]
    writes += [("POST", path) for path in SIGN_IN_PATHS]

    assert_all_answer(403, client, writes, {"Cookie": admin.office.headers["Cookie"]})


def test_every_other_route_requires_a_subscription(create_tenant, routes):
    gated_routes = [(method, path) for method, path in routes if path not in UNGATED_PATHS]

    assert_all_answer(402, create_tenant(expires_at=None).admin.office, gated_routes)


def test_preflight_from_another_origin_is_not_allowed(client):
    headers = {"Origin": "https://other.example.com", "Access-Control-Request-Method": "POST"}

    response = client.options("/api/office/links", headers=headers)

    assert "access-control-allow-origin" not in response.headers
