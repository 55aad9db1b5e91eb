"""A throwaway database on the PostgreSQL server that libpq's variables name."""

import uuid
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import text

from kitpoint.database import get_default_host
from kitpoint.extensions import db


def connect_to_database(name):
    return psycopg.connect(host=get_default_host(), dbname=name, autocommit=True)


def terminate_sessions(connection, database_name):
    """End this role's sessions only: an ordinary role may not terminate autovacuum."""
    connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = %s AND usename = current_user",
        [database_name],
    )


@contextmanager
def create_test_database():
    """Yield the URL of a new, empty database."""
    name = f"kitpoint_test_{uuid.uuid4().hex[:12]}"
    identifier = sql.Identifier(name)
    with connect_to_database("postgres") as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        connection.execute(
            sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(identifier)
        )
        try:
            yield f"postgresql:///{name}"
        finally:
            terminate_sessions(connection, name)
            connection.execute(sql.SQL("DROP DATABASE {}").format(identifier))


def reset_database():
    """Return the database to its state after the migrations."""
    db.session.rollback()
    table_names = ", ".join(f'"{name}"' for name in db.metadata.tables)
    db.session.execute(text(f"TRUNCATE {table_names}"))
    db.session.execute(text("INSERT INTO organisation DEFAULT VALUES"))
    db.session.commit()
