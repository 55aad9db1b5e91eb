"""SQLAlchemy tables. `create_app` imports every module, so Alembic sees all of them."""
