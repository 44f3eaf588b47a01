from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, func, select

from vendseal.errors import UnavailableError

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MIGRATION_LOCK_ID = 1


def migrate_database(engine: Engine) -> None:
    """Apply all pending migrations in one transaction. Concurrent calls run one at a time."""
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    with engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def check_schema_version(engine: Engine) -> None:
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head():
        raise UnavailableError("The schema is out of date; run `python -m vendseal migrate`.")
