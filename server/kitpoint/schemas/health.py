from typing import Literal

from kitpoint.schemas.base import Schema


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"
