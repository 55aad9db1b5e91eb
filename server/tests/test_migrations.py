import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, inspect

from kitpoint.extensions import db


def test_migrations_build_the_schema_of_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_migrations_build_the_check_constraints_of_the_models():
    # Alembic's comparison leaves check constraints out.
    stored_constraints = inspect(db.engine).get_multi_check_constraints().values()

    assert {item["name"] for items in stored_constraints for item in items} == {
        constraint.name
        for table in db.metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }


def test_migrations_can_be_reverted_and_applied_again():
    flask_migrate.downgrade(revision="base")
    remaining_tables = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()
    # Pooled connections hold prepared statements that refer to the dropped types.
    db.engine.dispose()

    assert remaining_tables == ["alembic_version"]
