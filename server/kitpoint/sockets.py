"""The Socket.IO endpoint: authenticates each connection and puts it in its rooms."""

import threading
from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import SocketIO, join_room
from pydantic import ValidationError
from werkzeug.exceptions import ServiceUnavailable

from kitpoint.errors import UnauthorizedError
from kitpoint.schemas.base import Schema
from kitpoint.services.live_updates import ChangePublisher, list_subscribed_rooms
from kitpoint.services.sessions import authenticate_caller
from kitpoint.settings import Settings

MAX_MESSAGE_BYTES = 8192


class SocketCredentials(Schema):
    access_token: str
    device_token: str | None = None


class SocketLimit:
    """Refuses sockets past `max_count`: each holds a thread, and HTTP needs the others."""

    def __init__(self, wsgi_app: WSGIApplication, max_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = threading.BoundedSemaphore(max_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable("MAX_SOCKETS_PER_WORKER is reached.")(environ, start_response)
        try:
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO()
    socketio.init_app(
        app,
        async_mode="threading",
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
        message_queue=None if settings.redis_url == "memory://" else settings.redis_url,
        # Credentials are tokens, never cookies, so the Origin header needs no check.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", handle_connect)
    app.wsgi_app = SocketLimit(app.wsgi_app, settings.max_sockets_per_worker)  # type: ignore[method-assign]
    app.extensions["change_publisher"] = ChangePublisher(socketio)


def handle_connect(auth: Any = None) -> None:
    try:
        credentials = SocketCredentials.model_validate(auth)
        caller = authenticate_caller(credentials.access_token, "access", credentials.device_token)
    except (ValidationError, UnauthorizedError):
        raise SocketRefusedError("unauthorized") from None
    for room in list_subscribed_rooms(caller):
        join_room(room)
