"""Lets the count of uninvoiced reports find the few reversals without reading every entry."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_invoice_entries_reversals",
        "invoice_entries",
        ["report_id"],
        postgresql_where=sa.text("reversed_batch_id IS NOT NULL"),
    )
