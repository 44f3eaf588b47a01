"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from vendseal.database import create_database_engine
from vendseal.migration import migrate_database
from vendseal_dev.settings import DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the `postgres` database, and the quoted name in `database_url`."""
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    quoted_name = engine.dialect.identifier_preparer.quote(make_url(database_url).database or "")
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection, quoted_name
    engine.dispose()


def create_migrated_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    with connect_to_cluster(database_url) as (connection, quoted_name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    engine = create_database_engine(database_url)
    migrate_database(engine)
    engine.dispose()


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, quoted_name):
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a migrated database on the DATABASE_URL server, and drop it afterward."""
    database_url = replace_database_name(
        os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        f"vendseal_{purpose}_{uuid4().hex[:12]}",
    )
    try:
        create_migrated_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
