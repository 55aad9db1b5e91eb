from flask import Blueprint
from sqlalchemy import select

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.extensions import db
from kitpoint.schemas.health import HealthResponse

blueprint = Blueprint("health", __name__)


@route(blueprint, "GET", "/health", Access.PUBLIC)
def get_health() -> HealthResponse:
    """Answer 200 when the database does, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse()
