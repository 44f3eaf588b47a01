from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from operator import itemgetter
from typing import Any, ClassVar, cast

import psycopg
from psycopg import sql
from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    Uuid,
    any_,
    bindparam,
    create_engine,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session

MAX_REQUEST_SESSIONS = 10
MAX_STREAM_SESSIONS = 4
# The other connections serve authentication, media and jobs, which hold one only briefly.
POOL_SIZE = MAX_REQUEST_SESSIONS + MAX_STREAM_SESSIONS + 5
# The TCP settings let each side notice that the other's host is gone, so that no request waits
# forever and no organization stays locked.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "tcp_user_timeout": 30_000,
    "options": "-c timezone=UTC -c tcp_keepalives_idle=10 -c tcp_user_timeout=30000",
}

# Bind parameters for statements that are built once. `column == IDS` matches any of "ids".
IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))
ORG_ID = bindparam("org_id", type_=Uuid)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold users' data and must stay out of logged exceptions.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


def copy_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which have the same two or more keys, with COPY in the transaction."""
    if not rows:
        return
    columns = list(rows[0])
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for values in map(itemgetter(*columns), rows):
            copy.write_row(values)
