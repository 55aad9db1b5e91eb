"""Real server processes on loopback, for tests about several instances and outages."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import requests

from tests.support.apps import SECRET_KEY

SERVER_DIRECTORY = Path(__file__).parents[2]
BIN_DIRECTORY = Path(sys.executable).parent
TIMEOUT_SECONDS = 90


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s."
        time.sleep(0.1)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class ValkeyServer:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"
        self.directory = directory
        self.process = None

    def start(self):
        arguments = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(
            [BIN_DIRECTORY / "valkey-server", *arguments],
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: is_listening(self.port))

    def stop(self):
        self.process.kill()
        self.process.wait()


class ApiServer:
    """One gunicorn worker with the production configuration."""

    def __init__(self, port, log_path):
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = log_path

    def send(self, method, path, client=None, content_type=None, **options):
        """Send a request with the credentials of `client`, an ApiClient."""
        headers = {"Content-Type": content_type}
        if client:
            headers["Authorization"] = f"Bearer {client.access_token}"
            headers["X-Device-Token"] = client.device and client.device.token
        with requests.Session() as session:
            session.trust_env = False
            return session.request(
                method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
            )


@contextmanager
def run_api_server(directory, **environment):
    port = find_free_port()
    server = ApiServer(port, directory / f"gunicorn-{port}.log")
    defaults = {
        "SECRET_KEY": SECRET_KEY,
        "MEDIA_DIRECTORY": str(directory),
        "REQUIRE_TLS": "false",
        "WEB_CONCURRENCY": "1",
    }
    with server.log_path.open("w") as log_file:
        process = subprocess.Popen(
            [BIN_DIRECTORY / "gunicorn", "--bind", f"127.0.0.1:{port}", "kitpoint:create_app()"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | defaults | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        wait_until(lambda: is_listening(port))
        server.send("GET", "/health").raise_for_status()
        yield server
    finally:
        process.terminate()
        process.wait()
