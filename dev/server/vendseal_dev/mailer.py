import hashlib
from pathlib import Path

from vendseal.mail import Mail


class DirectoryMailer:
    """Prints each mail and keeps a recipient's latest in a file, which every worker can read."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, recipient: str) -> Path:
        return self.directory / hashlib.sha256(recipient.strip().lower().encode()).hexdigest()

    def send(self, mail: Mail) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        self.get_path(mail.recipient).write_text(mail.body, encoding="utf-8")
        print(f"Mail to {mail.recipient}: {mail.body.splitlines()[0]}", flush=True)

    def check_connection(self) -> None:
        pass

    def read_last_body(self, recipient: str) -> str:
        path = self.get_path(recipient)
        return path.read_text(encoding="utf-8") if path.exists() else ""
