"""Accounts, subscriptions, the catalog, sealed reports and the audit chain."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    create_account_tables()
    create_subscription_tables()
    create_catalog_tables()
    create_record_tables()
    create_immutability_triggers()


def create_catalog_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("changed_at", TIMESTAMP, nullable=False),
    ]


def create_account_tables() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("subscription_expires_at", TIMESTAMP),
        sa.Column("sync_epoch", sa.Uuid, nullable=False),
        sa.Column("restored_at", TIMESTAMP),
        sa.Column("last_changed_at", TIMESTAMP, nullable=False),
        sa.Column("audit_sequence", sa.BigInteger, nullable=False),
        sa.Column("audit_chain_value", sa.Text, nullable=False),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("is_owner", sa.Boolean, nullable=False),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("last_sync_at", TIMESTAMP),
        sa.UniqueConstraint("email"),
    )
    op.create_index("ix_users_org_id", "users", ["org_id"])
    op.create_index(
        "uq_users_owner", "users", ["org_id"], unique=True, postgresql_where=sa.text("is_owner")
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_index("ix_sessions_user_id", "sessions", ["user_id"])
    op.create_table(
        "sign_in_codes",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("code_hmac", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("failure_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "login_events",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id")),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("device_id", sa.Text, nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("outcome", sa.String(32), nullable=False),
        sa.Column("at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("is_device_reported", sa.Boolean, nullable=False),
    )
    op.create_index("ix_login_events_org_id_received_at", "login_events", ["org_id", "received_at"])


def create_subscription_tables() -> None:
    op.create_table(
        "subscription_events",
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("audit_sequence", sa.BigInteger, primary_key=True),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("recorded_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "sent_reminders",
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("expires_at", TIMESTAMP, primary_key=True),
        sa.Column("kind", sa.String(32), primary_key=True),
    )


def create_catalog_tables() -> None:
    op.create_table(
        "customers",
        *create_catalog_columns(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("contact_name", sa.Text),
        sa.Column("phone", sa.Text),
        sa.Column("email", sa.Text),
        sa.Column("billing_ref", sa.Text),
        sa.Column("notes", sa.Text),
        sa.Column("deleted_at", TIMESTAMP),
    )
    op.create_index("ix_customers_org_id_changed_at", "customers", ["org_id", "changed_at"])
    op.create_table(
        "articles",
        *create_catalog_columns(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("sku", sa.Text),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("archived", sa.Boolean, nullable=False),
        sa.Column("deleted_at", TIMESTAMP),
    )
    op.create_index("ix_articles_org_id_changed_at", "articles", ["org_id", "changed_at"])
    op.create_table(
        "machines",
        *create_catalog_columns(),
        sa.Column("qr_code", sa.Text, nullable=False),
        sa.Column("location_label", sa.Text, nullable=False),
        sa.Column("customer_id", sa.Uuid, sa.ForeignKey("customers.id"), nullable=False),
        sa.Column("installed_at", sa.Date),
        sa.Column("merged_into_id", sa.Uuid, sa.ForeignKey("machines.id")),
        sa.Column("last_service_report_id", sa.Uuid),
        sa.Column("last_service_at", TIMESTAMP),
        sa.Column("last_restock_report_id", sa.Uuid),
    )
    op.create_index("ix_machines_customer_id", "machines", ["customer_id"])
    op.create_index("ix_machines_org_id_changed_at", "machines", ["org_id", "changed_at"])
    op.create_index(
        "uq_machines_code",
        "machines",
        ["org_id", sa.literal_column("lower(qr_code)")],
        unique=True,
        postgresql_where=sa.text("merged_into_id IS NULL"),
    )
    op.create_table(
        "capped_edits",
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("edit_hash", sa.Text, primary_key=True),
    )


def create_record_tables() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, nullable=False),
        sa.Column("machine_id", sa.Uuid, sa.ForeignKey("machines.id"), nullable=False),
        sa.Column("customer_id", sa.Uuid, sa.ForeignKey("customers.id"), nullable=False),
        sa.Column("technician_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("corrects_report_id", sa.Uuid),
        sa.Column("superseded_by_id", sa.Uuid),
        sa.Column("sealed_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("service_at", TIMESTAMP, nullable=False),
        sa.Column("changed_at", TIMESTAMP, nullable=False),
        sa.Column("audit_sequence", sa.BigInteger, nullable=False),
        sa.Column("line_count", sa.SmallInteger, nullable=False),
        sa.Column("has_customer_mismatch", sa.Boolean, nullable=False),
        sa.Column("task_types", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("article_ids", postgresql.ARRAY(sa.Uuid), nullable=False),
        sa.Column("machine_code", sa.Text, nullable=False),
        sa.Column("location_label", sa.Text, nullable=False),
        sa.Column("customer_name", sa.Text, nullable=False),
        sa.Column("technician_name", sa.Text, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("media_keys", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("audit_chain_value", sa.Text, nullable=False),
        sa.Column("content_hash", sa.Text, nullable=False),
        sa.Column("content", sa.Text, nullable=False),
    )
    op.create_index("ix_reports_article_ids", "reports", ["article_ids"], postgresql_using="gin")
    op.create_index(
        "ix_reports_corrects_report_id",
        "reports",
        ["corrects_report_id"],
        postgresql_where=sa.text("corrects_report_id IS NOT NULL"),
    )
    op.create_index("ix_reports_customer_id_service_at", "reports", ["customer_id", "service_at"])
    op.create_index("ix_reports_machine_id_service_at", "reports", ["machine_id", "service_at"])
    op.create_index("ix_reports_org_id_service_at_id", "reports", ["org_id", "service_at", "id"])
    op.create_index(
        "ix_reports_search_text",
        "reports",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_reports_superseded",
        "reports",
        ["org_id", "id"],
        postgresql_where=sa.text("superseded_by_id IS NOT NULL"),
    )
    for column in ("location_label", "customer_name", "technician_name"):
        op.create_index(
            f"ix_reports_by_{column}", "reports", ["org_id", column, sa.text("service_at DESC")]
        )
    op.create_index("ix_reports_task_types", "reports", ["task_types"], postgresql_using="gin")
    op.create_index(
        "ix_reports_technician_id_service_at", "reports", ["technician_id", "service_at"]
    )
    op.create_table(
        "restock_lines",
        sa.Column("report_id", sa.Uuid, sa.ForeignKey("reports.id"), primary_key=True),
        sa.Column("position", sa.SmallInteger, primary_key=True),
        sa.Column("org_id", sa.Uuid, nullable=False),
        sa.Column("customer_id", sa.Uuid, nullable=False),
        sa.Column("article_id", sa.Uuid, nullable=False),
        sa.Column("service_at", TIMESTAMP, nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("quantity", sa.Integer, nullable=False),
    )
    op.create_index("ix_restock_lines_org_id_service_at", "restock_lines", ["org_id", "service_at"])
    op.create_table(
        "media_files",
        sa.Column("org_id", sa.Uuid, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "audit_entries",
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("sequence", sa.BigInteger, primary_key=True),
        sa.Column("entity", sa.Text, nullable=False),
        sa.Column("entity_id", sa.Uuid, nullable=False),
        sa.Column("action", sa.Text, nullable=False),
        sa.Column("actor_id", sa.Uuid),
        sa.Column("recorded_at", TIMESTAMP, nullable=False),
        sa.Column("content_hash", sa.Text, nullable=False),
        sa.Column("details", sa.Text, nullable=False),
        sa.Column("chain_value", sa.Text, nullable=False),
    )


def create_immutability_triggers() -> None:
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% on % is refused: its rows are immutable', TG_OP, TG_TABLE_NAME
                USING ERRCODE = 'integrity_constraint_violation';
        END $$
    """)
    for table in ("restock_lines", "media_files", "audit_entries", "subscription_events"):
        op.execute(f"""
            CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table}
            EXECUTE FUNCTION refuse_change()
        """)
    # A correction updates the two columns that are not listed: superseded_by_id and changed_at.
    op.execute("""
        CREATE TRIGGER refuse_change BEFORE DELETE OR TRUNCATE OR UPDATE OF
            id, org_id, machine_id, customer_id, technician_id, corrects_report_id, sealed_at,
            received_at, service_at, audit_sequence, line_count, has_customer_mismatch, task_types,
            article_ids, machine_code, location_label, customer_name, technician_name, search_text,
            media_keys, audit_chain_value, content_hash, content
        ON reports EXECUTE FUNCTION refuse_change()
    """)
