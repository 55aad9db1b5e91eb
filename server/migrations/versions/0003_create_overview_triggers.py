"""Create the triggers that invalidate the Overview's findings."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # The trigger's argument names the column that holds the employee's id.
    op.execute("""
        CREATE FUNCTION invalidate_employee_findings() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO overview_invalidations (employee_id)
            VALUES ((to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0])::uuid);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER invalidate_findings AFTER INSERT OR UPDATE OR DELETE ON assignments
        FOR EACH ROW EXECUTE FUNCTION invalidate_employee_findings('employee_id')
    """)
    op.execute("""
        CREATE TRIGGER invalidate_findings
        AFTER INSERT OR UPDATE OF active, department_key OR DELETE ON employees
        FOR EACH ROW EXECUTE FUNCTION invalidate_employee_findings('id')
    """)

    op.execute("""
        CREATE FUNCTION invalidate_all_findings() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO overview_invalidations (employee_id) VALUES (NULL);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER invalidate_findings AFTER INSERT OR UPDATE OR DELETE ON requirements
        FOR EACH STATEMENT EXECUTE FUNCTION invalidate_all_findings()
    """)
    op.execute("""
        CREATE TRIGGER invalidate_findings AFTER UPDATE OF active, requires_return ON items
        FOR EACH STATEMENT EXECUTE FUNCTION invalidate_all_findings()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION invalidate_employee_findings, invalidate_all_findings CASCADE")
