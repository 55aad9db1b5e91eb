"""The Socket.IO endpoint."""

from flask import Flask
from flask_socketio import SocketIO

from kitpoint.services.live_updates import ChangePublisher


def register_sockets(app: Flask) -> None:
    socketio = SocketIO(app, async_mode="threading", transports=["websocket"])
    app.extensions["change_publisher"] = ChangePublisher(socketio)
