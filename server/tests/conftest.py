import flask_migrate
import pytest

from kitpoint.extensions import db, limiter, mail
from tests.support.apps import create_test_app
from tests.support.client import create_client
from tests.support.database import create_test_database, reset_database
from tests.support.factories import create_admin, create_device, create_operator


@pytest.fixture(scope="session")
def database_url():
    with create_test_database() as url:
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    app = create_test_app(database_url)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def media_directory(tmp_path):
    directory = tmp_path / "media"
    directory.mkdir()
    return directory


@pytest.fixture(autouse=True)
def app_context(app, media_directory, monkeypatch):
    """Give each test an empty database, an empty media directory and unused rate limits."""
    monkeypatch.setattr(app.extensions["settings"], "media_directory", media_directory)
    with app.app_context():
        reset_database()
        limiter.reset()
        yield
        db.session.rollback()


@pytest.fixture
def client():
    return create_client()


@pytest.fixture
def admin_client():
    """An administrator with no device."""
    return create_client(create_admin())


@pytest.fixture
def operator_client():
    """An operator with no device."""
    return create_client(create_operator())


@pytest.fixture
def device_client():
    """An operator on an approved device."""
    operator = create_operator()
    return create_client(operator, create_device(requested_by=operator))


@pytest.fixture
def sent_mail():
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def published_changes(app, monkeypatch):
    changes = []
    monkeypatch.setattr(app.extensions["change_publisher"], "submit", changes.append)
    return changes


@pytest.fixture
def use_face_matcher(app, monkeypatch):
    """Return a function that replaces the face matcher for this test."""
    return lambda matcher: monkeypatch.setitem(app.extensions, "face_matcher", matcher)
