"""Add the parts catalogue's address and key."""

import sqlalchemy as sa
from alembic import op

revision = "settings"
down_revision = "calendar"


def upgrade() -> None:
    op.add_column("shops", sa.Column("catalogue_url", sa.Text(), nullable=True))
    op.create_table(
        "catalogue_keys",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["sync_counters.shop_id"],
            name=op.f("fk_catalogue_keys_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_catalogue_keys")),
    )


def downgrade() -> None:
    op.drop_table("catalogue_keys")
    op.drop_column("shops", "catalogue_url")
