"""The connection to PostgreSQL."""

import os
from typing import Any

from sqlalchemy import make_url

from kitpoint.settings import Settings

# conda-forge's libpq looks in /tmp only; Linux distributions use /var/run/postgresql.
DEFAULT_SOCKET_DIRECTORIES = "/var/run/postgresql,/tmp"


def get_default_host() -> str:
    return os.environ.get("PGHOST") or DEFAULT_SOCKET_DIRECTORIES


def build_database_config(settings: Settings) -> dict[str, Any]:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    # JIT compilation takes longer than any query of this application.
    connect_args = {"connect_timeout": 3, "options": "-c timezone=UTC -c jit=off"}
    if not url.host and "host" not in url.query:
        connect_args["host"] = get_default_host()
    return {
        "SQLALCHEMY_DATABASE_URI": url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            # Bound parameters hold names, which must not reach the log through an exception.
            "hide_parameters": True,
            "connect_args": connect_args,
        },
    }
