"""Applications configured for tests."""

from openapi_core import Config, OpenAPI

from kitpoint import create_app
from kitpoint.api.openapi import build_openapi_document
from kitpoint.settings import Settings
from tests.support.client import ApiClient

SECRET_KEY = "a-test-secret-of-more-than-32-characters"


def create_test_app(database_url, **setting_overrides):
    """Return an app that needs no Redis or mail server, and runs its tasks inline."""
    defaults = {
        "secret_key": SECRET_KEY,
        "database_url": database_url,
        "redis_url": "memory://",
        "require_tls": False,
        "passkey_domain": "kitpoint.example.com",
    }
    app = create_app(Settings(**defaults | setting_overrides))
    app.test_client_class = ApiClient
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    app.extensions["openapi"] = OpenAPI.from_dict(
        build_openapi_document(app), config=Config(spec_validator_cls=None)
    )
    return app
