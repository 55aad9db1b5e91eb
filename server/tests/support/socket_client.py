"""The few frames of the Socket.IO protocol that the tests need, on a real WebSocket."""

import json
from contextlib import contextmanager, suppress

from simple_websocket import Client, ConnectionClosed

from tests.support.processes import TIMEOUT_SECONDS

PING, PONG, CONNECT, EVENT = "2", "3", "40", "42"


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    def receive_packet(self, packet_type, timeout=TIMEOUT_SECONDS):
        """Return the payload of the next packet of `packet_type`, or None after `timeout`."""
        while frame := self.websocket.receive(timeout):
            if frame == PING:
                self.websocket.send(PONG)
            elif frame.startswith(packet_type):
                return json.loads(frame.removeprefix(packet_type))
        return None

    def receive_event(self, timeout=TIMEOUT_SECONDS):
        return self.receive_packet(EVENT, timeout)


@contextmanager
def open_socket(server, credentials):
    url = server.url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    websocket = Client.connect(url)
    try:
        websocket.send(CONNECT + json.dumps(credentials))
        client = SocketClient(websocket)
        assert client.receive_packet(CONNECT)
        yield client
    finally:
        with suppress(ConnectionClosed):
            websocket.close()
