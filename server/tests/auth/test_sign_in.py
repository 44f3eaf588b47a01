import pytest
from sqlalchemy import select

from tests.support import run_concurrently
from vendseal.auth import rate_limits
from vendseal.auth.models import LoginEvent, LoginOutcome, SignInCode
from vendseal.auth.pruning import prune_expired_rows
from vendseal.auth.rate_limits import RateLimit
from vendseal.organizations.service import update_user
from vendseal.organizations.writer import write_organization
from vendseal_dev.push_rows import make_id


@pytest.fixture
def email(technician):
    return technician.user.email


@pytest.fixture
def code(client, mailer, email):
    request_code(client, email)
    return mailer.get_last_code(email)


def request_code(client, email):
    return client.post("/auth/request-code", json={"email": email})


def verify_code(client, email, code, **fields):
    body = {"email": email, "code": code, "deviceId": "device-1"} | fields
    return client.post("/auth/verify", json=body)


def make_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def make_unknown_email():
    return f"{make_id()}@example.com"


def get_login_events(session, email):
    return session.scalars(select(LoginEvent).where(LoginEvent.email == email)).all()


def test_verify_returns_a_token_for_the_user(client, technician, email, code):
    sign_in = verify_code(client, email, code).json()

    response = client.get("/auth/me", headers={"Authorization": f"Bearer {sign_in['token']}"})

    assert response.json() == sign_in["user"] == technician.profile.model_dump(mode="json")


def test_acceptance_check_9_sign_in_stores_a_success_event(client, session, clock, email, code):
    verify_code(client, email, code)

    [event] = get_login_events(session, email)
    assert (event.outcome, event.at, event.device_id) == ("success", clock.now, "device-1")


def test_email_ignores_case_and_surrounding_spaces(client, mailer, email):
    request_code(client, f" {email.upper()} ")

    assert verify_code(client, email.title(), mailer.get_last_code(email)).status_code == 200


def test_unknown_email_gets_the_reply_of_a_known_one(client, email):
    known, unknown = request_code(client, email), request_code(client, make_unknown_email())

    assert (
        (unknown.status_code, unknown.content) == (known.status_code, known.content) == (204, b"")
    )


def test_unknown_email_gets_no_mail(client, mailer):
    request_code(client, make_unknown_email())

    assert mailer.sent == []


@pytest.mark.parametrize("email", ["", "name", "a@example.com\r\nBcc: b@example.com", "a\0@b.com"])
def test_invalid_email_is_refused_by_field(client, email):
    response = request_code(client, email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


def test_code_is_not_stored_in_plain_text(session, technician, code):
    assert code not in session.get(SignInCode, technician.user.id).code_hmac


def test_wrong_code_gets_401(client, email, code):
    response = verify_code(client, email, make_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_wrong_code_stores_a_failure_event(client, session, tenant, email, code):
    verify_code(client, email, make_wrong_code(code))

    [event] = get_login_events(session, email)
    assert (event.outcome, event.org_id) == (LoginOutcome.FAILURE, tenant.id)


def test_reused_login_event_id_does_not_hide_an_attempt(client, session, email, code):
    event_id = make_id()

    verify_code(client, email, make_wrong_code(code), loginEventId=event_id)
    verify_code(client, email, code, loginEventId=event_id)

    assert len(get_login_events(session, email)) == 2


def test_code_works_once_under_concurrent_tries(client, email, code):
    statuses = run_concurrently(lambda _: verify_code(client, email, code).status_code, range(4))

    assert sorted(statuses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_lasts_10_minutes(client, clock, email, code, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert verify_code(client, email, code).status_code == expected_status


@pytest.mark.parametrize(("try_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_5_concurrent_wrong_tries(
    client, email, code, try_count, expected_status
):
    run_concurrently(lambda _: verify_code(client, email, make_wrong_code(code)), range(try_count))

    assert verify_code(client, email, code).status_code == expected_status


def test_deactivated_user_cannot_use_an_earlier_code(client, services, technician, email, code):
    user = technician.user
    with write_organization(services, user.org_id) as writer:
        update_user(writer, user.id, user.role, is_active=False)

    assert verify_code(client, email, code).status_code == 401


def test_code_requests_are_limited_per_email(client, email):
    responses = [request_code(client, email) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]
    assert responses[-1].headers["Retry-After"] == "3600"


def test_rate_limit_ends_after_its_window(client, clock, email):
    for _ in range(11):
        request_code(client, email)
    clock.advance(hours=1)

    assert request_code(client, email).status_code == 204


def test_verifications_are_limited_per_email(client):
    email = make_unknown_email()

    statuses = [verify_code(client, email, "000000").status_code for _ in range(31)]

    assert statuses == [401] * 30 + [429]


def test_code_requests_are_limited_per_client(client, monkeypatch):
    monkeypatch.setattr(rate_limits, "CODE_REQUESTS_PER_CLIENT", RateLimit("request-client", 2))

    statuses = [request_code(client, make_unknown_email()).status_code for _ in range(3)]

    assert statuses == [204, 204, 429]


def test_50_phones_behind_one_address_can_each_request_two_codes(client):
    emails = [make_unknown_email() for _ in range(50)]

    assert {request_code(client, email).status_code for email in emails * 2} == {204}


@pytest.mark.parametrize(("minutes", "is_kept"), [(9, True), (10, False)])
@pytest.mark.usefixtures("code")
def test_pruning_deletes_only_expired_codes(services, session, clock, technician, minutes, is_kept):
    clock.advance(minutes=minutes)

    prune_expired_rows(services)

    assert (session.get(SignInCode, technician.user.id) is not None) is is_kept
