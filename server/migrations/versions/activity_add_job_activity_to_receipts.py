"""Add job activity to mutation receipts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "activity"
down_revision = "settings"

TABLE_NAME = "mutation_receipts"


def upgrade() -> None:
    op.add_column(
        TABLE_NAME,
        sa.Column("sequence_no", sa.BigInteger(), sa.Identity(), nullable=False),
    )
    op.add_column(TABLE_NAME, sa.Column("job_id", sa.Uuid()))
    op.add_column(TABLE_NAME, sa.Column("actor_id", sa.Uuid()))
    op.add_column(TABLE_NAME, sa.Column("action", sa.Text()))
    op.add_column(TABLE_NAME, sa.Column("changed_at", sa.DateTime(timezone=True)))
    op.add_column(TABLE_NAME, sa.Column("details", postgresql.JSONB()))
    op.create_index(
        op.f("ix_mutation_receipts_shop_id_job_id_changed_at_sequence_no"),
        TABLE_NAME,
        ["shop_id", "job_id", "changed_at", "sequence_no"],
    )


def downgrade() -> None:
    op.drop_column(TABLE_NAME, "details")
    op.drop_column(TABLE_NAME, "changed_at")
    op.drop_column(TABLE_NAME, "action")
    op.drop_column(TABLE_NAME, "actor_id")
    op.drop_column(TABLE_NAME, "job_id")
    op.drop_column(TABLE_NAME, "sequence_no")
