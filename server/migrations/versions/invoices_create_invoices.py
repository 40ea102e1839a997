"""Create invoices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "invoices"
down_revision = "mail"


def upgrade() -> None:
    op.create_table(
        "invoices",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_no", sa.Text(), nullable=False),
        sa.Column("sequence_no", sa.Integer(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("replaced_invoice_no", sa.Text(), nullable=True),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["shop_id", "job_id"],
            ["jobs.shop_id", "jobs.id"],
            name=op.f("fk_invoices_shop_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_invoices_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "shop_id", "invoice_no", name=op.f("uq_invoices_shop_id_invoice_no")
        ),
    )
    op.create_index(
        op.f("ix_invoices_shop_id_job_id"),
        "invoices",
        ["shop_id", "job_id"],
        unique=False,
    )
    op.create_table(
        "invoice_emails",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "mail_status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                name="mailstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["shop_id", "invoice_id"],
            ["invoices.shop_id", "invoices.id"],
            name=op.f("fk_invoice_emails_shop_id_invoice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_invoice_emails_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_invoice_emails")),
    )
    op.create_index(
        op.f("ix_invoice_emails_invoice_id"),
        "invoice_emails",
        ["invoice_id"],
        unique=False,
    )
    op.add_column(
        "members",
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
    )


def downgrade() -> None:
    op.drop_column("members", "last_synced_at")
    op.drop_index(op.f("ix_invoice_emails_invoice_id"), table_name="invoice_emails")
    op.drop_table("invoice_emails")
    op.drop_index(op.f("ix_invoices_shop_id_job_id"), table_name="invoices")
    op.drop_table("invoices")
