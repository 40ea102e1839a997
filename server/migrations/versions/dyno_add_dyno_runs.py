"""Add dyno runs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "dyno"
down_revision = "invoices"


def upgrade() -> None:
    op.create_table(
        "dyno_runs",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("run_no", sa.Integer(), nullable=False),
        sa.Column("peak_power_kw", sa.Numeric(), nullable=False),
        sa.Column("peak_torque_nm", sa.Numeric(), nullable=False),
        sa.Column("at_rpm", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_timestamps", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id", "job_id"],
            ["jobs.shop_id", "jobs.id"],
            name=op.f("fk_dyno_runs_shop_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_dyno_runs_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_dyno_runs")),
        sa.UniqueConstraint(
            "shop_id",
            "job_id",
            "run_no",
            name=op.f("uq_dyno_runs_shop_id_job_id_run_no"),
        ),
    )
    op.create_index(op.f("ix_dyno_runs_job_id"), "dyno_runs", ["job_id"])


def downgrade() -> None:
    op.drop_table("dyno_runs")
