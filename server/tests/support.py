"""Stand-ins and clients that the fixtures in conftest.py hand to tests."""

import re
import socketserver
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cached_property, partialmethod

from sqlalchemy import text

from vendseal.audit.findings import AuditProblem
from vendseal.audit.verification import verify_audit
from vendseal.auth.dependencies import CSRF_HEADER, CSRF_HEADER_VALUE, SESSION_COOKIE
from vendseal.auth.models import SessionKind
from vendseal.clock import format_timestamp
from vendseal.mail import MailUnavailableError
from vendseal_dev.organizations import sign_in_without_code
from vendseal_dev.push_rows import make_image, make_report

START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def format_offset(self, **duration):
        """Return the wire form of now plus `duration`."""
        return format_timestamp(self.now + timedelta(**duration))


class RecordingMailer:
    def __init__(self):
        self.sent = []
        self.is_available = True

    def send(self, mail):
        self.check_connection()
        self.sent.append(mail)

    def check_connection(self):
        if not self.is_available:
            raise MailUnavailableError("The test mailer is unavailable.")

    def get_mails(self, recipient):
        return [mail for mail in self.sent if mail.recipient == recipient]

    def get_last_code(self, recipient):
        return re.search(r"\d{6}", self.get_mails(recipient)[-1].body)[0]


class AuthenticatedClient:
    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def request(self, method, url, headers=None, **options):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


class Actor(AuthenticatedClient):
    """A user who is signed in on a phone. `office` is the same user with an office cookie."""

    def __init__(self, client, services, user):
        sign_in = sign_in_without_code(services, user)
        super().__init__(client, {"Authorization": f"Bearer {sign_in.token}"})
        self.services = services
        self.user = user
        self.profile = sign_in.user
        self.token = sign_in.token

    @cached_property
    def office(self):
        token = sign_in_without_code(self.services, self.user, SessionKind.OFFICE).token
        headers = {"Cookie": f"{SESSION_COOKIE}={token}", CSRF_HEADER: CSRF_HEADER_VALUE}
        return AuthenticatedClient(self.client, headers)

    def push(self, **rows):
        response = self.post("/sync/push", json=rows)
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def push_one(self, **row):
        [(name, value)] = row.items()
        return self.push(**{f"{name}s": [value]})[0]

    def store(self, **row):
        """Push one row that must be applied, as in `store(customer=...)`, and return it."""
        result = self.push_one(**row)
        assert result["code"] == "applied", result
        return next(iter(row.values()))

    def store_report(self, machine, **content):
        """Push a report that must be applied, and return its content."""
        return self.store(report=make_report(self.profile, machine, **content))["content"]

    def upload_image(self, extension="jpg", size=(8, 8)):
        """Upload a new image and return its key."""
        key, data = make_image(extension, size)
        assert self.put(f"/media/{key}", content=data).status_code == 200
        return key

    def pull(self, since=None, **parameters):
        response = self.get("/sync/pull", params=parameters | ({"since": since} if since else {}))
        assert response.status_code == 200, response.text
        return response.json()


@dataclass
class Tenant:
    """An organization in Europe/Berlin with its signed-in users."""

    owner: Actor
    admin: Actor
    technician: Actor

    @property
    def id(self):
        return self.owner.user.org_id


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as pool:
        return list(pool.map(function, arguments))


def alter_content(services, report, old_text, new_text):
    execute_without_triggers(
        services,
        "UPDATE reports SET content = replace(content, :old_text, :new_text) WHERE id = :id",
        id=report["id"],
        old_text=old_text,
        new_text=new_text,
    )


def find_audit_problems(services, org_id):
    return [
        (finding.kind, finding.entity, finding.identifier)
        for finding in verify_audit(services, org_id)
        if isinstance(finding, AuditProblem)
    ]


def execute_without_triggers(services, statement, **parameters):
    """Run SQL as someone with direct access to the database could."""
    with services.engine.begin() as connection:
        connection.execute(text("SET LOCAL session_replication_role = replica"))
        connection.execute(text(statement), parameters)


@contextmanager
def serve_in_thread(handler):
    """Run a TCP server on a free loopback port."""
    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), handler) as server:
        server.daemon_threads = True
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
