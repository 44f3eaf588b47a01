"""The time of the last backup restore."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("organizations", sa.Column("restored_at", sa.DateTime(timezone=True)))
