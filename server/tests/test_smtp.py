import email
import email.policy
import logging
import re
import socketserver

import pytest

from tests.support import serve_in_thread
from vendseal_dev.push_rows import make_id


class SmtpHandler(socketserver.StreamRequestHandler):
    """An SMTP server without extensions."""

    def handle(self):
        self.wfile.write(self.server.greeting)
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"RCPT":
                self.server.recipients.append(re.search(rb"<(.*)>", line)[1].decode())
            if command == b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(
                    email.message_from_bytes(data, policy=email.policy.default)
                )
            self.wfile.write(b"221 Closing\r\n" if command == b"QUIT" else b"250 OK\r\n")


@pytest.fixture
def smtp_server():
    with serve_in_thread(SmtpHandler) as server:
        server.greeting, server.recipients, server.messages = b"220 Ready\r\n", [], []
        yield server


@pytest.fixture
def settings(settings, smtp_server):
    settings.smtp_host, settings.smtp_port = smtp_server.server_address
    settings.smtp_security = "none"
    return settings


@pytest.fixture
def mailer():
    """Without a stand-in, the application uses smtplib."""


def request_code(client, address):
    return client.post("/auth/request-code", json={"email": address})


def sign_in(client, smtp_server, address):
    request_code(client, address)
    code = re.search(r"\d{6}", smtp_server.messages[-1].get_content())[0]
    body = {"email": address, "code": code, "deviceId": "device-1"}
    return code, client.post("/auth/verify", json=body)


def test_mailed_code_signs_the_user_in(client, smtp_server, technician):
    _, response = sign_in(client, smtp_server, technician.user.email)

    assert (response.status_code, smtp_server.recipients) == (200, [technician.user.email])


def test_code_and_token_are_not_logged(client, smtp_server, technician, caplog):
    with caplog.at_level(logging.DEBUG):
        code, response = sign_in(client, smtp_server, technician.user.email)
        token = response.json()["token"]
        client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})

    assert "/auth/verify" in caplog.text
    assert not re.search(rf"\b{code}\b|{re.escape(token)}", caplog.text)


def test_code_is_not_sent_when_the_server_lacks_starttls(client, settings, smtp_server, technician):
    settings.smtp_security = "starttls"

    response = request_code(client, technician.user.email)

    assert (response.status_code, smtp_server.messages) == (503, [])


def test_outage_gives_the_same_503_for_a_known_and_an_unknown_address(
    client, smtp_server, technician
):
    smtp_server.greeting = b"421 Unavailable\r\n"

    known = request_code(client, technician.user.email)
    unknown = request_code(client, f"{make_id()}@example.com")

    assert (known.status_code, known.json()["code"]) == (503, "mail_unavailable")
    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


def test_sign_in_recovers_after_an_outage(client, smtp_server, technician):
    smtp_server.greeting = b"421 Unavailable\r\n"
    request_code(client, technician.user.email)
    smtp_server.greeting = b"220 Ready\r\n"

    _, response = sign_in(client, smtp_server, technician.user.email)

    assert response.status_code == 200
