"""Collection points."""

from uuid import UUID

from sqlalchemy import select

from kitpoint.errors import FieldValidationError
from kitpoint.extensions import db
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point
from kitpoint.schemas.points import PointCreate, PointQuery, PointUpdate
from kitpoint.services.audit import record_audit_entry, record_update
from kitpoint.services.live_updates import publish_change
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import apply_changes, get_record
from kitpoint.services.search import build_search_filter


def list_points(viewer: Operator, query: PointQuery) -> PageResult[Point]:
    """List points by name. Only an administrator sees inactive ones."""
    statement = select(Point).where(build_search_filter(query.q, Point.search_text))
    if not viewer.is_admin:
        statement = statement.where(Point.active)
    if query.active is not None:
        statement = statement.where(Point.active == query.active)
    if query.code is not None:
        statement = statement.where(Point.code == query.code)
    return paginate(statement, query, Point.search_text, Point.id)


def create_point(actor: Operator, fields: PointCreate) -> Point:
    check_coordinates(fields.lat, fields.lng)
    point = Point(**fields.model_dump(by_alias=False))
    db.session.add(point)
    db.session.flush()
    record_audit_entry(actor, "point.created", point.id)
    publish_change("points", point_id=point.id)
    return point


def update_point(actor: Operator, point_id: UUID, update: PointUpdate) -> Point:
    point = get_record(Point, point_id, for_update=True)
    changes = update.get_changes()
    check_coordinates(changes.get("lat", point.lat), changes.get("lng", point.lng))
    record_update(actor, "point", point.id, apply_changes(point, changes))
    publish_change("points", point_id=point.id)
    return point


def check_coordinates(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise FieldValidationError({"lat" if lat is None else "lng": "required"})
