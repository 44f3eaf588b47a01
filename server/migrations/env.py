"""Run by `python -m vendseal migrate`, which passes a connection, or by the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from vendseal.all_models import Base
from vendseal.database import create_database_engine
from vendseal.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings().database_url).begin() as own_connection:
        run_migrations(own_connection)
