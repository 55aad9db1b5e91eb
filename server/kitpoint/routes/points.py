from uuid import UUID

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.models.point import Point
from kitpoint.schemas.base import Page
from kitpoint.schemas.points import PointCreate, PointQuery, PointResponse, PointUpdate
from kitpoint.services import points
from kitpoint.services.callers import Caller
from kitpoint.services.records import get_record

blueprint = Blueprint("points", __name__)


@route(blueprint, "GET", "/points", Access.SIGNED_IN)
def list_points(query: PointQuery, caller: Caller) -> Page[PointResponse]:
    return Page[PointResponse].model_validate(points.list_points(caller.operator, query))


@route(blueprint, "POST", "/points", Access.ADMIN, status=201)
def create_point(body: PointCreate, caller: Caller) -> PointResponse:
    return PointResponse.model_validate(points.create_point(caller.operator, body))


@route(blueprint, "GET", "/points/<point_id>", Access.ADMIN)
def get_point(point_id: UUID) -> PointResponse:
    return PointResponse.model_validate(get_record(Point, point_id))


@route(blueprint, "PATCH", "/points/<point_id>", Access.ADMIN)
def update_point(point_id: UUID, body: PointUpdate, caller: Caller) -> PointResponse:
    return PointResponse.model_validate(points.update_point(caller.operator, point_id, body))
