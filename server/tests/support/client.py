"""An HTTP test client that checks every reply against the OpenAPI document."""

import contextvars
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app, has_app_context
from flask.testing import FlaskClient
from openapi_core.contrib.werkzeug import WerkzeugOpenAPIResponse
from openapi_core.templating.paths.exceptions import PathError
from openapi_core.testing import MockRequest

from kitpoint.extensions import db
from kitpoint.services.sessions import start_session


class ApiClient(FlaskClient):
    operator = None
    device = None
    point = None
    access_token = None
    refresh_token = None

    def open(self, *args, **kwargs):
        if has_app_context():
            # The request sees the test's changes, and the test then reloads what it reads.
            db.session.commit()
        # An empty context gives the request its own database session, as in production.
        response = contextvars.Context().run(super().open, *args, **{"buffered": True, **kwargs})
        self.validate_response(response)
        return response

    def get_socket_credentials(self):
        return {"accessToken": self.access_token, "deviceToken": self.device and self.device.token}

    def validate_response(self, response):
        request = MockRequest("http://localhost", response.request.method, response.request.path)
        try:
            self.application.extensions["openapi"].validate_response(
                request, WerkzeugOpenAPIResponse(response)
            )
        except PathError:
            assert response.status_code in {403, 404, 405}


def create_client(operator=None, device=None):
    """Return a client signed in as `operator`, on a `device` from `create_device`."""
    client = current_app.test_client()
    if operator is not None:
        sign_in = start_session(operator)
        db.session.commit()
        client.operator = operator
        client.access_token = sign_in.access_token
        client.refresh_token = sign_in.refresh_token
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {sign_in.access_token}"
    if device is not None:
        client.device = device
        client.point = device.point
        client.environ_base["HTTP_X_DEVICE_TOKEN"] = device.token
    return client


def run_concurrently(functions):
    """Call each function in its own thread, all at once, and return the results in order.

    The functions must not touch ORM objects, which belong to the test's thread.
    """
    db.session.commit()
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
