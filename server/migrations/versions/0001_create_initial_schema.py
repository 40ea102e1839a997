"""Create the initial schema.

Constraints and indexes take their names from the naming convention of `Base.metadata`.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None

ENUM_TEXT = sa.String(32)
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_sync_tables()
    create_account_tables()
    create_shop_tables()
    create_job_tables()
    create_job_line_tables()
    create_invoice_tables()
    create_booking_tables()
    create_sms_tables()
    create_delivery_tables()


def downgrade() -> None:
    op.drop_table("broker_grants")
    op.drop_table("notification_outbox")
    op.drop_table("push_tokens")
    op.drop_table("mail_outbox")
    op.drop_table("booking_reminders")
    op.drop_table("sms_sender_assignments")
    op.drop_table("sms_messages")
    op.drop_table("bookings")
    op.drop_table("invoice_emails")
    op.drop_table("invoices")
    op.drop_table("dyno_runs")
    op.drop_table("photos")
    op.drop_table("labour_entries")
    op.drop_table("part_lines")
    op.drop_table("notes")
    op.drop_table("jobs")
    op.drop_table("vehicles")
    op.drop_table("customers")
    op.drop_table("catalogue_keys")
    op.drop_table("subscriptions")
    op.drop_table("members")
    op.drop_table("shops")
    op.drop_table("logos")
    op.drop_table("deleted_shops")
    op.drop_table("rate_limit_counters")
    op.drop_table("device_sessions")
    op.drop_table("browser_sign_ins")
    op.drop_table("apple_refresh_tokens")
    op.drop_table("users")
    op.drop_table("sign_in_nonces")
    op.drop_table("deleted_users")
    op.drop_table("mutation_receipts")
    op.drop_table("changes")
    op.drop_table("sync_counters")


def build_shop_foreign_key() -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["shop_id"], ["sync_counters.shop_id"], ondelete="CASCADE"
    )


def build_record_foreign_key(
    column_name: str, table_name: str
) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["shop_id", column_name],
        [f"{table_name}.shop_id", f"{table_name}.id"],
        deferrable=True,
        initially="DEFERRED",
    )


def create_shop_scoped_table(table_name: str, *items: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("shop_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        build_shop_foreign_key(),
        *items,
    )


def create_synced_table(table_name: str, *items: SchemaItem) -> None:
    create_shop_scoped_table(
        table_name,
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("created_by", sa.Uuid),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("updated_by", sa.Uuid),
        sa.Column("deleted_at", TIMESTAMP),
        sa.Column("field_timestamps", JSONB, nullable=False),
        *items,
    )


def create_sync_tables() -> None:
    op.create_table(
        "sync_counters",
        sa.Column("shop_id", sa.Uuid, primary_key=True),
        sa.Column("epoch", sa.Uuid, nullable=False),
        sa.Column("sync_version", sa.BigInteger, nullable=False),
    )
    create_shop_scoped_table(
        "changes",
        sa.Column("table_name", sa.Text, nullable=False),
        sa.Column("sync_version", sa.BigInteger, nullable=False),
        sa.Index(None, "shop_id", "sync_version", "id"),
    )
    create_shop_scoped_table(
        "mutation_receipts",
        sa.Column("sync_version", sa.BigInteger, nullable=False),
        sa.Column("error_code", ENUM_TEXT),
        sa.Column("error_message", sa.Text),
        sa.Column("sequence_no", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("job_id", sa.Uuid),
        sa.Column("actor_id", sa.Uuid),
        sa.Column("action", sa.Text),
        sa.Column("changed_at", TIMESTAMP),
        sa.Column("details", JSONB),
        sa.Index(None, "shop_id", "job_id", "changed_at", "sequence_no"),
    )


def create_account_tables() -> None:
    op.create_table(
        "deleted_users",
        sa.Column("user_id", sa.Uuid, primary_key=True),
    )
    op.create_table(
        "sign_in_nonces",
        sa.Column("value", sa.Text, primary_key=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("apple_subject", sa.Text, nullable=False, unique=True),
        sa.Column("email", sa.Text),
        sa.Column("name", sa.Text),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "apple_refresh_tokens",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid),
        sa.Column("client_id", sa.Text, nullable=False),
        sa.Column("ciphertext", sa.LargeBinary, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.UniqueConstraint("user_id", "client_id"),
    )
    op.create_table(
        "browser_sign_ins",
        sa.Column("nonce", sa.Text, primary_key=True),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("code_challenge", sa.Text, nullable=False),
        sa.Column("code_hash", sa.Text, unique=True),
        sa.Column("user_id", sa.Uuid),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def create_shop_tables() -> None:
    op.create_table(
        "deleted_shops",
        sa.Column("shop_id", sa.Uuid, primary_key=True),
    )
    create_shop_scoped_table(
        "logos",
        sa.Column("storage_key", sa.Text, nullable=False),
    )
    create_synced_table(
        "shops",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("country", sa.Text, nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("currency_digits", sa.Integer, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("distance_unit", ENUM_TEXT, nullable=False),
        sa.Column("power_unit", ENUM_TEXT, nullable=False),
        sa.Column("tax_name", sa.Text, nullable=False),
        sa.Column("tax_rate", sa.Numeric, nullable=False),
        sa.Column("tax_number", sa.Text),
        sa.Column("labour_rate", sa.Numeric, nullable=False),
        sa.Column("address", sa.Text),
        sa.Column("phone", sa.Text),
        sa.Column("email", sa.Text),
        sa.Column("payment_instructions", sa.Text),
        sa.Column("brand_color", sa.Text, nullable=False),
        sa.Column("logo_key", sa.Text),
        sa.Column("invoice_prefix", sa.Text, nullable=False),
        sa.Column("next_invoice_no", sa.Integer, nullable=False),
        sa.Column("plan", ENUM_TEXT, nullable=False),
        sa.Column("sms_addon", sa.Boolean, nullable=False),
        sa.Column("reminder_hours", sa.Integer, nullable=False),
        sa.Column("catalogue_url", sa.Text),
    )
    create_synced_table(
        "members",
        sa.Column("user_id", sa.Uuid, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("email", sa.Text, index=True),
        sa.Column("invite_code_hash", sa.Text, unique=True),
        sa.Column("invite_expires_at", TIMESTAMP),
        sa.Column("role", ENUM_TEXT, nullable=False),
        sa.Column("status", ENUM_TEXT, nullable=False),
        sa.Column("last_synced_at", TIMESTAMP),
        sa.Column("mail_status", ENUM_TEXT),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.Index(
            "uq_members_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=sa.text("status = 'active'"),
        ),
    )
    op.create_table(
        "subscriptions",
        sa.Column("store", ENUM_TEXT, primary_key=True),
        sa.Column("external_id", sa.Text, primary_key=True),
        sa.Column("shop_id", sa.Uuid, nullable=False, index=True),
        sa.Column("status", ENUM_TEXT, nullable=False),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("is_auto_renewing", sa.Boolean, nullable=False),
        sa.Column("is_sandbox", sa.Boolean, nullable=False),
        sa.Column("observed_at", TIMESTAMP, nullable=False),
        sa.Column("next_check_at", TIMESTAMP, index=True),
        build_shop_foreign_key(),
    )
    op.create_table(
        "catalogue_keys",
        sa.Column("shop_id", sa.Uuid, primary_key=True),
        sa.Column("ciphertext", sa.LargeBinary, nullable=False),
        build_shop_foreign_key(),
    )


def create_job_tables() -> None:
    create_synced_table(
        "customers",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("phone", sa.Text),
        sa.Column("email", sa.Text),
        sa.Column("address", sa.Text),
        sa.Index(None, "shop_id", "phone"),
    )
    create_synced_table(
        "vehicles",
        sa.Column("customer_id", sa.Uuid, nullable=False, index=True),
        sa.Column("registration", sa.Text, nullable=False),
        sa.Column("make", sa.Text),
        sa.Column("model", sa.Text),
        sa.Column("year", sa.Integer),
        sa.Column("odometer", sa.Integer),
        build_record_foreign_key("customer_id", "customers"),
    )
    create_synced_table(
        "jobs",
        sa.Column("vehicle_id", sa.Uuid, nullable=False, index=True),
        sa.Column("customer_id", sa.Uuid, nullable=False, index=True),
        sa.Column("assigned_member_id", sa.Uuid),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("odometer", sa.Integer),
        sa.Column("status", ENUM_TEXT, nullable=False),
        sa.Column("completed_at", TIMESTAMP),
        sa.Column("invoice_no", sa.Text),
        sa.Column("invoiced_at", TIMESTAMP),
        sa.Column("locked_totals", JSONB),
        sa.Column("version", sa.Integer, nullable=False),
        build_record_foreign_key("assigned_member_id", "members"),
        build_record_foreign_key("customer_id", "customers"),
        build_record_foreign_key("vehicle_id", "vehicles"),
        sa.Index(None, "shop_id", "status"),
    )


def create_job_line_tables() -> None:
    create_synced_table(
        "notes",
        sa.Column("job_id", sa.Uuid, nullable=False, index=True),
        sa.Column("member_id", sa.Uuid, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        build_record_foreign_key("job_id", "jobs"),
    )
    create_synced_table(
        "part_lines",
        sa.Column("job_id", sa.Uuid, nullable=False, index=True),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("part_no", sa.Text),
        sa.Column("qty", sa.Numeric, nullable=False),
        sa.Column("unit_price", sa.Numeric),
        sa.Column("added_by", sa.Uuid, nullable=False),
        build_record_foreign_key("job_id", "jobs"),
    )
    create_synced_table(
        "labour_entries",
        sa.Column("job_id", sa.Uuid, nullable=False, index=True),
        sa.Column("member_id", sa.Uuid, nullable=False),
        sa.Column("source", ENUM_TEXT, nullable=False),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("ended_at", TIMESTAMP),
        sa.Column("minutes", sa.Integer, nullable=False),
        sa.Column("note", sa.Text),
        build_record_foreign_key("job_id", "jobs"),
        build_record_foreign_key("member_id", "members"),
        sa.Index(None, "shop_id", "member_id", "started_at", "id"),
    )
    create_synced_table(
        "photos",
        sa.Column("job_id", sa.Uuid, nullable=False, index=True),
        sa.Column("storage_key", sa.Text, nullable=False),
        sa.Column("upload_state", ENUM_TEXT, nullable=False),
        sa.Column("taken_at", TIMESTAMP, nullable=False),
        build_record_foreign_key("job_id", "jobs"),
    )
    create_synced_table(
        "dyno_runs",
        sa.Column("job_id", sa.Uuid, nullable=False, index=True),
        sa.Column("run_no", sa.Integer, nullable=False),
        sa.Column("peak_power_kw", sa.Numeric, nullable=False),
        sa.Column("peak_torque_nm", sa.Numeric, nullable=False),
        sa.Column("at_rpm", sa.Integer),
        sa.Column("note", sa.Text),
        sa.Column("photo_id", sa.Uuid),
        build_record_foreign_key("job_id", "jobs"),
        sa.UniqueConstraint("shop_id", "job_id", "run_no"),
    )


def create_invoice_tables() -> None:
    create_synced_table(
        "invoices",
        sa.Column("job_id", sa.Uuid, nullable=False),
        sa.Column("invoice_no", sa.Text, nullable=False),
        sa.Column("sequence_no", sa.Integer, nullable=False),
        sa.Column("issue_date", sa.Date, nullable=False),
        sa.Column("replaced_invoice_no", sa.Text),
        sa.Column("superseded_at", TIMESTAMP),
        sa.Column("snapshot", JSONB, nullable=False),
        build_record_foreign_key("job_id", "jobs"),
        sa.UniqueConstraint("shop_id", "invoice_no"),
        sa.Index(None, "shop_id", "job_id"),
    )
    create_synced_table(
        "invoice_emails",
        sa.Column("invoice_id", sa.Uuid, nullable=False, index=True),
        sa.Column("recipient", sa.Text, nullable=False),
        sa.Column("mail_status", ENUM_TEXT),
        build_record_foreign_key("invoice_id", "invoices"),
    )


def create_booking_tables() -> None:
    create_synced_table(
        "bookings",
        sa.Column("vehicle_id", sa.Uuid, index=True),
        sa.Column("customer_id", sa.Uuid, index=True),
        sa.Column("member_id", sa.Uuid),
        sa.Column("start", TIMESTAMP, nullable=False),
        sa.Column("duration_min", sa.Integer, nullable=False),
        sa.Column("notes", sa.Text),
        sa.Column("recurrence_rule", sa.Text),
        sa.Column("series_id", sa.Uuid, index=True),
        sa.Column("original_date", sa.Date),
        sa.Column("job_id", sa.Uuid, index=True),
        sa.Column("reminder_sent_at", TIMESTAMP),
        build_record_foreign_key("customer_id", "customers"),
        build_record_foreign_key("job_id", "jobs"),
        build_record_foreign_key("member_id", "members"),
        build_record_foreign_key("series_id", "bookings"),
        build_record_foreign_key("vehicle_id", "vehicles"),
        sa.Index(
            "ix_bookings_series",
            "shop_id",
            postgresql_where=sa.text("recurrence_rule IS NOT NULL"),
        ),
        sa.Index(None, "shop_id", "start"),
    )


def create_sms_tables() -> None:
    create_synced_table(
        "sms_messages",
        sa.Column("customer_phone", sa.Text, nullable=False),
        sa.Column("direction", ENUM_TEXT, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("status", ENUM_TEXT, nullable=False),
        sa.Column("read", sa.Boolean, nullable=False),
        sa.Column("is_reminder", sa.Boolean, nullable=False),
        sa.Column("sent_at", TIMESTAMP),
        sa.Column("delivered_at", TIMESTAMP),
        sa.Column("failure_reason", ENUM_TEXT),
        sa.Column("consent_change", ENUM_TEXT),
        sa.Column("attempt_id", sa.Uuid, index=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("due_at", TIMESTAMP),
        sa.Index(
            "ix_sms_messages_queued",
            "created_at",
            postgresql_where=sa.text("status = 'queued'"),
        ),
        sa.Index(None, "shop_id", "customer_phone"),
    )
    op.create_table(
        "sms_sender_assignments",
        sa.Column("customer_phone", sa.Text, primary_key=True),
        sa.Column("sender_number", sa.Text, primary_key=True),
        sa.Column("shop_id", sa.Uuid, nullable=False, index=True),
        build_shop_foreign_key(),
    )
    create_synced_table(
        "booking_reminders",
        sa.Column("occurrence_id", sa.Uuid, nullable=False),
        sa.Column("occurrence_start", TIMESTAMP, nullable=False),
        sa.Column("sms_message_id", sa.Uuid, nullable=False),
        sa.Column("status", ENUM_TEXT, nullable=False),
        sa.Column("reminder_sent_at", TIMESTAMP),
        build_record_foreign_key("sms_message_id", "sms_messages"),
        sa.Index(None, "shop_id", "occurrence_id", unique=True),
        sa.Index(None, "shop_id", "sms_message_id"),
    )


def create_delivery_tables() -> None:
    create_shop_scoped_table(
        "mail_outbox",
        sa.Column("owner_table_name", sa.Text, nullable=False),
        sa.Column("owner_id", sa.Uuid),
        sa.Column("from_name", sa.Text, nullable=False),
        sa.Column("mime_message", sa.LargeBinary, nullable=False),
        sa.Column("queued_at", TIMESTAMP, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("shop_id", sa.Uuid, nullable=False, index=True),
        sa.Column("member_id", sa.Uuid, nullable=False),
        sa.Column("device_session_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("platform", ENUM_TEXT, nullable=False),
        sa.Column("value", sa.Text, nullable=False, unique=True),
        sa.ForeignKeyConstraint(
            ["device_session_id"], ["device_sessions.id"], ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["shop_id", "member_id"],
            ["members.shop_id", "members.id"],
            ondelete="CASCADE",
        ),
    )
    op.create_table(
        "notification_outbox",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("push_token_id", sa.Uuid, nullable=False, index=True),
        sa.Column("required_role", ENUM_TEXT, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("data", JSONB, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False, index=True),
        sa.ForeignKeyConstraint(
            ["push_token_id"], ["push_tokens.id"], ondelete="CASCADE"
        ),
    )
    op.create_table(
        "broker_grants",
        sa.Column("device_session_id", sa.Uuid, primary_key=True),
        sa.Column("shop_id", sa.Uuid, nullable=False, index=True),
        sa.Column("member_id", sa.Uuid, nullable=False),
    )
