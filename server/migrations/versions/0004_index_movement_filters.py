"""Copy each movement's item ids from its lines, and index the filters of the movement list."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("movements", sa.Column("item_ids", ARRAY(sa.Uuid)))
    op.execute("""
        CREATE FUNCTION list_item_ids(uuid) RETURNS uuid[] LANGUAGE sql
        RETURN ARRAY(SELECT item_id FROM movement_lines WHERE movement_id = $1 ORDER BY position)
    """)
    # Unlike an UPDATE, a table rewrite does not fire `track_change`, which would send every
    # movement to its device again.
    op.execute("""
        ALTER TABLE movements
        ALTER item_ids TYPE uuid[] USING list_item_ids(id), ALTER item_ids SET NOT NULL
    """)
    op.execute("DROP FUNCTION list_item_ids")

    op.create_index(
        "ix_movements_not_issue",
        "movements",
        ["type", "handed_over_at", "id"],
        postgresql_include=[
            "item_ids",
            "ident_method",
            "employee_id",
            "point_id",
            "device_id",
            "sender_device_id",
        ],
        postgresql_where=sa.text("type <> 'issue'"),
    )
    op.create_index(
        "ix_movements_ident_method", "movements", ["ident_method", "handed_over_at", "id"]
    )
    op.create_index(
        "ix_movements_items",
        "movements",
        ["item_ids"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.execute("ANALYZE movements")


def downgrade() -> None:
    op.drop_index("ix_movements_ident_method")
    op.drop_index("ix_movements_not_issue")
    op.drop_column("movements", "item_ids")
