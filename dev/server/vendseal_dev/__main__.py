import os
import socket
import sys
from datetime import timedelta

import typer

from vendseal.command_errors import exit_on_expected_error
from vendseal.organizations.service import find_user_by_email
from vendseal.services import create_services
from vendseal.serving import run_server
from vendseal.settings import Settings
from vendseal_dev.databases import create_migrated_database, drop_database
from vendseal_dev.organizations import backdate_clock, create_demo_organization
from vendseal_dev.seed import seed_organization
from vendseal_dev.settings import load_dev_settings


def seed_once(settings: Settings) -> None:
    services = create_services(settings)
    with services.open_session() as session:
        is_seeded = find_user_by_email(session, "owner@example.com") is not None
    if not is_seeded:
        expires_at = services.clock() + timedelta(days=365)
        users = create_demo_organization(backdate_clock(services), expires_at, technician_count=3)
        seed_organization(services, users[0].org_id, users, "sample")
    services.engine.dispose()


def check_port_is_free(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}; stop the program that uses it: {error.strerror}")


def run_dev_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    workers: int = 1,
    seed: bool = True,
    drop: bool = False,
) -> None:
    """Create, migrate and seed the database, then serve. --drop drops the database and exits."""
    os.environ.setdefault("PUBLIC_URL", f"http://localhost:{port}")
    settings = load_dev_settings()
    if drop:
        drop_database(settings.database_url)
        return
    check_port_is_free(host, port)
    create_migrated_database(settings.database_url)
    if seed:
        seed_once(settings)
    run_server("vendseal_dev.app:create_dev_app", host, port, workers, log_level="warning")


if __name__ == "__main__":
    with exit_on_expected_error():
        typer.run(run_dev_server)
