import pytest

from vendseal_dev.push_rows import make_id

URL = "/api/office/team/logins"


@pytest.fixture
def attempt_sign_in(client, mailer, clock):
    def attempt(actor, has_right_code=True):
        clock.advance(minutes=1)
        email = actor.user.email
        client.post("/auth/request-code", json={"email": email})
        code = (int(mailer.get_last_code(email)) + (0 if has_right_code else 1)) % 1_000_000
        client.post("/auth/verify", json={"email": email, "code": f"{code:06}", "deviceId": "p1"})

    return attempt


def list_logins(actor, **parameters):
    items = actor.office.get(URL, params=parameters).json()["items"]
    return [(item["displayName"], item["outcome"]) for item in items]


def test_history_lists_newest_attempt_first(admin, technician, attempt_sign_in):
    attempt_sign_in(technician, has_right_code=False)
    attempt_sign_in(admin)

    assert list_logins(admin) == [("Demo Admin", "success"), ("Demo Technician", "failure")]


def test_history_filters_by_member(admin, technician, attempt_sign_in):
    attempt_sign_in(technician)
    attempt_sign_in(admin)

    assert list_logins(admin, userId=str(technician.user.id)) == [("Demo Technician", "success")]


def test_history_filters_by_outcome(admin, technician, attempt_sign_in):
    attempt_sign_in(technician, has_right_code=False)
    attempt_sign_in(technician)

    assert list_logins(admin, outcome="failure") == [("Demo Technician", "failure")]


def test_history_marks_attempt_that_only_phone_reported(admin, technician, clock):
    event = {"id": make_id(), "deviceId": "p1", "at": clock.format_offset(), "outcome": "failure"}
    technician.push_one(loginEvent=event | {"email": technician.user.email})

    assert [item["isDeviceReported"] for item in admin.office.get(URL).json()["items"]] == [True]


def test_other_organization_cannot_read_history(other_tenant, technician, attempt_sign_in):
    attempt_sign_in(technician)

    assert list_logins(other_tenant.admin, userId=str(technician.user.id)) == []
