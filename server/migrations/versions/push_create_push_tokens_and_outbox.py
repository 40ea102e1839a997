"""Create push tokens and the notification outbox, and index customers by phone."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "push"
down_revision = "texts"


def upgrade() -> None:
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("shop_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("device_session_id", sa.Uuid(), nullable=False, unique=True),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("value", sa.Text(), nullable=False, unique=True),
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
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("push_token_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("required_role", sa.String(32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True
        ),
        sa.ForeignKeyConstraint(
            ["push_token_id"], ["push_tokens.id"], ondelete="CASCADE"
        ),
    )
    op.create_index("ix_customers_shop_id_phone", "customers", ["shop_id", "phone"])


def downgrade() -> None:
    op.drop_index("ix_customers_shop_id_phone")
    op.drop_table("notification_outbox")
    op.drop_table("push_tokens")
