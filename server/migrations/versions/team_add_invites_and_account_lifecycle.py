"""Add invites and account lifecycle."""

import sqlalchemy as sa
from alembic import op

revision = "team"
down_revision = "activity"


def upgrade() -> None:
    op.create_table(
        "broker_grants",
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("device_session_id", name=op.f("pk_broker_grants")),
    )
    op.create_index(
        op.f("ix_broker_grants_shop_id"), "broker_grants", ["shop_id"], unique=False
    )
    op.create_table(
        "deleted_shops",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_deleted_shops")),
    )
    op.create_table(
        "deleted_users",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deleted_users")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "apple_refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_apple_refresh_tokens_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_refresh_tokens")),
        sa.UniqueConstraint(
            "user_id",
            "client_id",
            name=op.f("uq_apple_refresh_tokens_user_id_client_id"),
        ),
    )
    op.create_table(
        "browser_sign_ins",
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_browser_sign_ins_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_browser_sign_ins")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_browser_sign_ins_code_hash")),
    )
    op.add_column("members", sa.Column("invite_code_hash", sa.Text(), nullable=True))
    op.add_column(
        "members",
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column(
        "members",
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
    )
    op.create_index(op.f("ix_members_email"), "members", ["email"], unique=False)
    op.create_unique_constraint(
        op.f("uq_members_invite_code_hash"), "members", ["invite_code_hash"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("uq_members_invite_code_hash"), "members", type_="unique")
    op.drop_index(op.f("ix_members_email"), table_name="members")
    op.drop_column("members", "mail_status")
    op.drop_column("members", "invite_expires_at")
    op.drop_column("members", "invite_code_hash")
    op.drop_table("browser_sign_ins")
    op.drop_table("apple_refresh_tokens")
    op.drop_table("rate_limit_counters")
    op.drop_table("deleted_users")
    op.drop_table("deleted_shops")
    op.drop_index(op.f("ix_broker_grants_shop_id"), table_name="broker_grants")
    op.drop_table("broker_grants")
