"""Invoice batches with their entries and files."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "invoice_batches",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("number", sa.Integer, nullable=False),
        sa.Column("first_day", sa.Date, nullable=False),
        sa.Column("last_day", sa.Date, nullable=False),
        sa.Column("customer_id", sa.Uuid, sa.ForeignKey("customers.id")),
        sa.Column("report_count", sa.Integer, nullable=False),
        sa.Column("reversal_count", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("created_by_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("voided_at", TIMESTAMP),
        sa.Column("voided_by_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("statements", sa.Text, nullable=False),
        sa.UniqueConstraint("org_id", "number"),
    )
    op.create_table(
        "invoice_entries",
        sa.Column("batch_id", sa.Uuid, sa.ForeignKey("invoice_batches.id"), primary_key=True),
        sa.Column("report_id", sa.Uuid, sa.ForeignKey("reports.id"), primary_key=True, index=True),
        sa.Column("reversed_batch_id", sa.Uuid, sa.ForeignKey("invoice_batches.id")),
        sa.Index(
            "ix_invoice_entries_reversals",
            "report_id",
            postgresql_where=sa.text("reversed_batch_id IS NOT NULL"),
        ),
    )
    op.create_table(
        "invoice_files",
        sa.Column("batch_id", sa.Uuid, sa.ForeignKey("invoice_batches.id"), primary_key=True),
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )
    for table in ("invoice_entries", "invoice_files"):
        op.execute(f"""
            CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table}
            EXECUTE FUNCTION refuse_change()
        """)
    # Voiding updates the two columns that are not listed: voided_at and voided_by_id.
    op.execute("""
        CREATE TRIGGER refuse_change BEFORE DELETE OR TRUNCATE OR UPDATE OF
            id, org_id, number, first_day, last_day, customer_id, report_count, reversal_count,
            created_at, created_by_id, statements
        ON invoice_batches EXECUTE FUNCTION refuse_change()
    """)
