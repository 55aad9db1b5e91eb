import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, inspect

from kitpoint.extensions import db
from tests.support.movement_factories import build_issue, create_stock, send_movement


def revert_and_upgrade(revision):
    db.session.rollback()
    flask_migrate.downgrade(revision=revision)
    flask_migrate.upgrade()
    db.engine.dispose()


@pytest.fixture
def movement(device_client):
    return send_movement(
        device_client, build_issue(device_client, create_stock(device_client.point))
    )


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


def test_upgrade_from_revision_0003_copies_the_item_ids_of_the_lines(movement):
    revert_and_upgrade("0003")

    assert movement.item_ids == [movement.lines[0].item_id]


def test_upgrade_from_revision_0003_does_not_mark_movements_as_changed(movement):
    expected_txid = movement.change_txid

    revert_and_upgrade("0003")

    assert movement.change_txid == expected_txid
