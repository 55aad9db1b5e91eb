"""The application factory."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from flask import Flask

from kitpoint.api.error_handlers import register_error_handlers
from kitpoint.api.transport_security import register_transport_security
from kitpoint.database import build_database_config
from kitpoint.discovery import import_submodules
from kitpoint.extensions import db, jwt, limiter, mail, migrate
from kitpoint.settings import Settings, load_settings
from kitpoint.sockets import register_sockets
from kitpoint.task_queue import create_celery

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
REDIS_TIMEOUT_SECONDS = 1


def create_app(settings: Settings | None = None, face_matcher: object | None = None) -> Flask:
    """Build the application. `face_matcher` replaces the dlib matcher when it is given."""
    settings = settings or load_settings()
    app = Flask("kitpoint", static_folder=None)
    # A path with an empty variable is a 404, not a redirect to another route.
    app.url_map.merge_slashes = False
    app.config.update(build_flask_config(settings) | build_database_config(settings))
    app.extensions["settings"] = settings
    if face_matcher is not None:
        app.extensions["face_matcher"] = face_matcher

    import_submodules("kitpoint.models")
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    app.extensions["celery"] = create_celery(app, settings.redis_url)

    register_sockets(app, settings)
    register_transport_security(app, settings)
    register_error_handlers(app)
    for module in import_submodules("kitpoint.routes") + import_submodules("kitpoint.cli"):
        app.register_blueprint(module.blueprint)
    return app


def build_flask_config(settings: Settings) -> dict[str, Any]:
    mail_password = settings.mail_password
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PROVIDE_AUTOMATIC_OPTIONS": False,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(seconds=settings.access_token_lifetime_seconds),
        # A refresh token is valid for as long as its row in `operator_sessions` exists.
        "JWT_REFRESH_TOKEN_EXPIRES": False,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USE_SSL": settings.mail_use_ssl,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": mail_password.get_secret_value() if mail_password else None,
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        # smtplib's debug output would print sign-in codes.
        "MAIL_DEBUG": False,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }
