from uuid import UUID

from vendseal.auth.models import LoginEvent
from vendseal_dev.push_rows import DEFAULT_TIME, make_id


def make_event(**fields):
    return {"id": make_id(), "deviceId": "device-1", "at": DEFAULT_TIME} | fields


def store_event(actor, session, **fields):
    event = actor.store(loginEvent=make_event(**fields))
    return session.get(LoginEvent, UUID(event["id"]))


def test_pushed_copy_of_a_recorded_attempt_is_not_a_duplicate(client, technician):
    email = technician.user.email
    event = make_event(outcome="failure", email=email)
    attempt = {"email": email, "code": "0", "deviceId": "device-1", "loginEventId": event["id"]}
    client.post("/auth/verify", json=attempt)

    assert technician.push_one(loginEvent=event)["code"] == "unchanged"


def test_pushed_failure_is_filed_under_the_typed_emails_organization(
    session, technician, other_tenant
):
    typed_email = other_tenant.admin.user.email.upper()

    event = store_event(technician, session, outcome="failure", email=typed_email)

    assert (event.org_id, event.is_device_reported) == (other_tenant.id, True)


def test_pushed_failure_of_an_unknown_email_belongs_to_no_organization(session, technician):
    event = store_event(technician, session, outcome="failure", email="not an address")

    assert event.org_id is None


def test_pushed_success_is_stored_for_the_caller(session, technician):
    event = store_event(technician, session, outcome="success", userId=str(technician.user.id))

    assert event.user_id == technician.user.id


def test_pushed_success_of_another_user_is_forbidden(technician, admin):
    event = make_event(outcome="success", userId=str(admin.user.id))

    assert technician.push_one(loginEvent=event)["code"] == "forbidden"


def test_pushed_event_without_user_and_email_is_invalid(technician):
    assert technician.push_one(loginEvent=make_event(outcome="failure"))["code"] == "invalid"
