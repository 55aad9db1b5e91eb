"""Calls the API in process, so that the demo data passes through the server's own rules."""

from io import BytesIO
from pathlib import Path
from typing import Any

from flask import Flask

SIGNATURE_PATH = Path(__file__).with_name("signature.png")

Record = dict[str, Any]


def build_upload(path: Path) -> tuple[BytesIO, str]:
    return BytesIO(path.read_bytes()), path.name


class ApiClient:
    def __init__(self, app: Flask, access_token: str, device: Record | None = None) -> None:
        self.app = app
        self.access_token = access_token
        self.device = device or {}

    def send(
        self,
        method: str,
        path: str,
        body: Record | None = None,
        form: Record | None = None,
        expected_status: int | None = None,
    ) -> Any:
        headers = {"Authorization": f"Bearer {self.access_token}"}
        if self.device:
            headers["X-Device-Token"] = self.device["deviceToken"]
        content = {"json": body} if body else {"data": form}
        response = self.app.test_client().open(path, method=method, headers=headers, **content)
        if response.status_code >= 400 and response.status_code != expected_status:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.get_json(silent=True)
