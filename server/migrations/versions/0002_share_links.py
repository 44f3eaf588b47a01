"""Share links and the reports that each one opens."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("created_by_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("secret_hash", sa.Text, nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("report_count", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("revoked_at", TIMESTAMP),
        sa.Index("ix_share_links_org_id_created_at", "org_id", "created_at"),
    )
    op.create_table(
        "shared_reports",
        sa.Column("link_id", sa.Uuid, sa.ForeignKey("share_links.id"), primary_key=True),
        sa.Column("report_id", sa.Uuid, sa.ForeignKey("reports.id"), primary_key=True),
    )
