"""Create the mail outbox."""

import sqlalchemy as sa
from alembic import op

revision = "mail"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "mail_outbox",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_table_name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("from_name", sa.Text(), nullable=False),
        sa.Column("mime_message", sa.LargeBinary(), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["sync_counters.shop_id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "id"),
    )


def downgrade() -> None:
    op.drop_table("mail_outbox")
