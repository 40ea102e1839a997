"""Create subscriptions."""

import sqlalchemy as sa
from alembic import op

revision = "billing"
down_revision = "team"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_auto_renewing", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "next_check_at", sa.DateTime(timezone=True), nullable=True, index=True
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["sync_counters.shop_id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "external_id"),
    )


def downgrade() -> None:
    op.drop_table("subscriptions")
