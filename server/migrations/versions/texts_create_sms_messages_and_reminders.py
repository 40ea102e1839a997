"""Create SMS messages and reminders."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "texts"
down_revision = "billing"


def upgrade() -> None:
    op.create_table(
        "sms_messages",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="smsdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                "received",
                name="smsstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("is_reminder", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "addon_disabled",
                "gateway_unavailable",
                "no_sender_number",
                "opted_out",
                "rejected",
                "reminder_outdated",
                "undelivered",
                "unknown_outcome",
                name="smsfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "consent_change",
            sa.Enum(
                "opt_in", "opt_out", name="consentchange", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_sms_messages_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_sms_messages")),
    )
    op.create_index(op.f("ix_sms_messages_attempt_id"), "sms_messages", ["attempt_id"])
    op.create_index(
        "ix_sms_messages_queued",
        "sms_messages",
        ["created_at"],
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_sms_messages_shop_id_customer_phone"),
        "sms_messages",
        ["shop_id", "customer_phone"],
    )
    op.create_table(
        "sms_sender_assignments",
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column("sender_number", sa.Text(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_sms_sender_assignments_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "customer_phone", "sender_number", name=op.f("pk_sms_sender_assignments")
        ),
    )
    op.create_index(
        op.f("ix_sms_sender_assignments_shop_id"),
        "sms_sender_assignments",
        ["shop_id"],
    )
    op.create_table(
        "booking_reminders",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sms_message_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                "received",
                name="smsstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["shop_id", "sms_message_id"],
            ["sms_messages.shop_id", "sms_messages.id"],
            name=op.f("fk_booking_reminders_shop_id_sms_message_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_booking_reminders_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_booking_reminders")),
    )
    op.create_index(
        op.f("ix_booking_reminders_shop_id_occurrence_id"),
        "booking_reminders",
        ["shop_id", "occurrence_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_booking_reminders_shop_id_sms_message_id"),
        "booking_reminders",
        ["shop_id", "sms_message_id"],
    )


def downgrade() -> None:
    op.drop_table("booking_reminders")
    op.drop_table("sms_sender_assignments")
    op.drop_table("sms_messages")
