import pytest
from sqlalchemy import select

from vendseal.auth.dependencies import CSRF_HEADER, CSRF_HEADER_VALUE
from vendseal.auth.models import LoginEvent

CSRF_HEADERS = {CSRF_HEADER: CSRF_HEADER_VALUE}


@pytest.fixture
def sign_in(client, mailer):
    def send_code(actor, code=None):
        email = actor.user.email
        client.post("/api/office/request-code", json={"email": email}, headers=CSRF_HEADERS)
        body = {"email": email, "code": code or mailer.get_last_code(email)}
        return client.post("/api/office/sign-in", json=body, headers=CSRF_HEADERS)

    return send_code


def get_login_events(session, actor):
    events = session.scalars(select(LoginEvent).where(LoginEvent.user_id == actor.user.id))
    return [(event.kind, event.outcome) for event in events]


def test_sign_in_opens_a_session(client, admin, sign_in):
    sign_in(admin)

    body = client.get("/api/office/session").json()

    assert (body["user"]["email"], body["timeZone"]) == (admin.user.email, "Europe/Berlin")


def test_cookie_is_hidden_from_scripts_and_other_sites(admin, sign_in):
    attributes = set(sign_in(admin).headers["set-cookie"].split("; "))

    assert {"HttpOnly", "SameSite=strict", "Secure"} <= attributes


def test_sign_in_is_recorded(session, admin, sign_in):
    sign_in(admin)

    assert get_login_events(session, admin) == [("office", "success")]


def test_wrong_code_sets_no_cookie(admin, sign_in):
    response = sign_in(admin, code="wrong")

    assert (response.status_code, response.json()["field"]) == (401, "code")
    assert "set-cookie" not in response.headers


def test_technician_is_refused_and_recorded(session, technician, sign_in):
    assert sign_in(technician).status_code == 403
    assert get_login_events(session, technician) == [("office", "failure")]


def test_sign_out_ends_the_session_on_the_server(admin):
    admin.office.post("/api/office/sign-out")

    assert admin.office.get("/api/office/session").status_code == 401


def test_session_reports_a_missing_subscription(create_tenant):
    response = create_tenant(expires_at=None).admin.office.get("/api/office/session")

    assert response.json()["entitlement"]["active"] is False
