import logging
import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import urlsplit

from vendseal.errors import UnavailableError
from vendseal.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    """Both methods raise MailUnavailableError when the mail server cannot be used."""

    def send(self, mail: Mail) -> None: ...

    def check_connection(self) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send(self, mail: Mail) -> None:
        message = EmailMessage()
        message["From"] = self.settings.smtp_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=urlsplit(self.settings.public_url).hostname)
        message.set_content(mail.body, cte="quoted-printable")
        with self._connect() as client:
            client.send_message(message)

    def check_connection(self) -> None:
        with self._connect() as client:
            client.noop()

    @contextmanager
    def _connect(self) -> Iterator[smtplib.SMTP]:
        settings = self.settings
        try:
            with self._create_client() as client:
                if settings.smtp_security == "starttls":
                    client.starttls(context=ssl.create_default_context())
                if settings.smtp_username:
                    client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                yield client
        except OSError as error:  # SMTPException and SSLError are subclasses.
            logger.error("SMTP %s:%s failed: %r", settings.smtp_host, settings.smtp_port, error)
            raise MailUnavailableError("The email couldn't be sent. Try again shortly.") from error

    def _create_client(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
