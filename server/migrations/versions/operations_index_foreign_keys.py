"""Index the foreign keys that PostgreSQL checks for each row of a deleted shop."""

from alembic import op

revision = "operations"
down_revision = "push"

INDEXED_COLUMNS = [
    ("bookings", "customer_id"),
    ("bookings", "job_id"),
    ("bookings", "series_id"),
    ("bookings", "vehicle_id"),
    ("jobs", "customer_id"),
    ("jobs", "vehicle_id"),
    ("vehicles", "customer_id"),
]


def upgrade() -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        op.create_index(f"ix_{table_name}_{column_name}", table_name, [column_name])


def downgrade() -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        op.drop_index(f"ix_{table_name}_{column_name}", table_name)
