import jwt
import pytest
from sqlalchemy import delete

from vendseal.auth.models import AuthSession, SessionKind
from vendseal.organizations.models import Role
from vendseal.organizations.service import update_user
from vendseal.organizations.writer import write_organization
from vendseal_dev.organizations import sign_in_without_code
from vendseal_dev.push_rows import make_customer


def change_user(services, actor, role=Role.TECHNICIAN, is_active=True):
    with write_organization(services, actor.user.org_id) as writer:
        update_user(writer, actor.user.id, role, is_active)


def get_status_with_token(client, token):
    return client.get("/auth/me", headers={"Authorization": f"Bearer {token}"}).status_code


def test_request_without_a_token_gets_401(client):
    response = client.get("/sync/pull")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_our_signature_gets_401(client, technician, key, algorithm):
    claims = jwt.decode(technician.token, options={"verify_signature": False})

    assert get_status_with_token(client, jwt.encode(claims, key, algorithm)) == 401


def test_office_cookie_is_not_a_bearer_token(client, services, admin):
    token = sign_in_without_code(services, admin.user, SessionKind.OFFICE).token

    assert get_status_with_token(client, token) == 401


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (90, 401)])
def test_session_lasts_90_days(technician, clock, days, expected_status):
    clock.advance(days=days)

    assert technician.get("/auth/me").status_code == expected_status


def test_sign_out_ends_the_session(technician):
    technician.post("/auth/sign-out")

    assert technician.get("/auth/me").status_code == 401


def test_sign_out_keeps_the_session_of_another_device(client, services, technician):
    other_token = sign_in_without_code(services, technician.user).token

    technician.post("/auth/sign-out")

    assert get_status_with_token(client, other_token) == 200


def test_deactivation_ends_the_session(services, technician):
    change_user(services, technician, is_active=False)

    assert technician.get("/auth/me").status_code == 401


def test_reactivation_does_not_restore_the_session(services, technician):
    change_user(services, technician, is_active=False)
    change_user(services, technician, is_active=True)

    assert technician.get("/auth/me").status_code == 401


def test_demotion_applies_to_an_existing_session(services, admin):
    change_user(services, admin, role=Role.TECHNICIAN)

    assert admin.push_one(customer=make_customer())["code"] == "forbidden"


def test_token_that_is_newer_than_a_restored_backup_gets_401(session, technician):
    session.execute(delete(AuthSession).where(AuthSession.user_id == technician.user.id))
    session.commit()

    assert technician.get("/sync/pull").status_code == 401
