"""The filtered list of movements."""

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import joinedload, selectinload

from kitpoint.clock import get_day_end, get_day_start
from kitpoint.models.employee import Employee
from kitpoint.models.movement import Movement, MovementLine
from kitpoint.schemas.base import PageQuery
from kitpoint.schemas.movements import MovementFilters, MovementQuery
from kitpoint.services.callers import Caller
from kitpoint.services.movements.lookup import build_device_conditions
from kitpoint.services.organisation import get_time_zone
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.search import find_matching_ids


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
        conditions.append(Movement.item_ids.contains([filters.item_id]))
    if filters.q:
        conditions.append(build_employee_search_condition(filters.q))
    return conditions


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
    statement = (
        select(Movement)
        .where(*conditions)
        .options(
            selectinload(Movement.employee),
            selectinload(Movement.point),
            selectinload(Movement.lines).options(joinedload(MovementLine.item)),
        )
    )
    return paginate(statement, query, Movement.handed_over_at, Movement.id, descending=newest_first)
