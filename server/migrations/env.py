"""Runs the migrations in one transaction, on the application's engine."""

from alembic import context
from flask import current_app

from kitpoint.extensions import db

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
