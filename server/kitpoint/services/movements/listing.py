"""The filtered list of movements."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import joinedload, selectinload

from kitpoint.clock import get_day_end, get_day_start
from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.movement import Movement, MovementLine
from kitpoint.schemas.base import PageQuery
from kitpoint.schemas.movements import MovementFilters, MovementQuery
from kitpoint.services.callers import Caller
from kitpoint.services.movements.lookup import build_device_conditions
from kitpoint.services.organisation import get_time_zone
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.search import find_matching_ids
from kitpoint.transactions import disable_generic_plans

MAX_LISTED_LINE_COUNT = 1_000


def build_movement_conditions(filters: MovementFilters) -> list[ColumnElement[bool]]:
    """Return the conditions of `filters`, which need no table but Movement in the statement."""
    column_values = [
        (Movement.type, filters.type),
        (Movement.status, filters.status),
        (Movement.ident_method, filters.ident_method),
        (Movement.point_id, filters.point_id),
        (Movement.employee_id, filters.employee_id),
    ]
    conditions = [column == value for column, value in column_values if value is not None]
    time_zone = get_time_zone()
    if filters.from_day:
        conditions.append(Movement.handed_over_at >= get_day_start(filters.from_day, time_zone))
    if filters.to_day:
        conditions.append(Movement.handed_over_at < get_day_end(filters.to_day, time_zone))
    if filters.item_id:
        conditions.append(build_item_condition(filters.item_id))
    if filters.q:
        conditions.append(build_employee_search_condition(filters.q))
    return conditions


def build_item_condition(item_id: UUID) -> ColumnElement[bool]:
    """List the movements of a seldom used item by id: a scan by time would never fill a page."""
    disable_generic_plans()
    movement_ids = db.session.scalars(
        select(MovementLine.movement_id).filter_by(item_id=item_id).limit(MAX_LISTED_LINE_COUNT + 1)
    ).all()
    if len(movement_ids) > MAX_LISTED_LINE_COUNT:
        return Movement.item_ids.contains([item_id])
    return Movement.id == any_(literal(movement_ids, ARRAY(Uuid)))


def build_employee_search_condition(term: str) -> ColumnElement[bool]:
    return Movement.employee_id.in_(find_matching_ids(term, Employee))


def list_movements(caller: Caller, query: MovementQuery) -> PageResult[Movement]:
    conditions = build_movement_conditions(query)
    if not caller.is_admin:
        conditions.append(or_(*build_device_conditions(caller.require_approved_device().id)))
    return paginate_movements(conditions, query, newest_first=True)


def paginate_movements(
    conditions: list[ColumnElement[bool]], query: PageQuery, *, newest_first: bool
) -> PageResult[Movement]:
    """Return a page with everything that `MovementSummary` reads."""
    # The ids come first, because an index alone can supply them.
    page = paginate(
        select(Movement.id).where(*conditions),
        query,
        Movement.handed_over_at,
        Movement.id,
        descending=newest_first,
    )
    movements = db.session.scalars(
        select(Movement)
        .where(Movement.id.in_(page.items))
        .options(
            selectinload(Movement.employee),
            selectinload(Movement.point),
            selectinload(Movement.lines).options(joinedload(MovementLine.item)),
        )
    )
    movements_by_id = {movement.id: movement for movement in movements}
    return PageResult(
        [movements_by_id[movement_id] for movement_id in page.items], page.next_cursor
    )
