"""Create the triggers for change tracking and the append-only ledger."""

from alembic import op

revision = "0002"
down_revision = "0001"

TRACKED_TABLES = (
    "assignments",
    "employees",
    "items",
    "movements",
    "requirement_tombstones",
    "requirements",
    "stock",
)


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION track_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.change_txid = pg_current_xact_id()::text::bigint;
            RETURN NEW;
        END $$
    """)
    for table in TRACKED_TABLES:
        op.execute(f"""
            CREATE TRIGGER track_change BEFORE INSERT OR UPDATE ON {table}
            FOR EACH ROW EXECUTE FUNCTION track_change()
        """)

    op.execute("""
        CREATE FUNCTION record_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO requirement_tombstones (id) VALUES (OLD.id);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER record_tombstone AFTER DELETE ON requirements
        FOR EACH ROW EXECUTE FUNCTION record_tombstone()
    """)

    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'Table % is append-only.', TG_TABLE_NAME;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON stock_entries
        FOR EACH ROW EXECUTE FUNCTION refuse_change()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION track_change, record_tombstone, refuse_change CASCADE")
