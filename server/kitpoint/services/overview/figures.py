from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, cast, distinct, func, select

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import IdentMethod, Movement, MovementStatus
from kitpoint.models.overview import AssignmentFlag, FlaggedAssignment, KitGap
from kitpoint.models.point import Point
from kitpoint.models.requirement import Requirement
from kitpoint.models.stock import Stock
from kitpoint.schemas.overview import (
    AssignmentScope,
    DepartmentShare,
    EquippedShare,
    IssuedDay,
    OverviewResponse,
    PointIdentification,
)
from kitpoint.schemas.stock import StockFilters
from kitpoint.services.overview.calendar import ReportCalendar
from kitpoint.services.overview.definitions import build_scope_condition
from kitpoint.services.overview.findings import build_flag_condition, refresh_findings
from kitpoint.services.stock.listing import build_stock_conditions


def get_overview(point_id: UUID | None) -> OverviewResponse:
    """Employees belong to no point, so `point_id` narrows every figure but the equipped shares."""
    calendar = refresh_findings()
    departments = list_department_shares()
    return OverviewResponse(
        today=calendar.today,
        period_start=calendar.recent_days[0],
        fully_equipped=EquippedShare(
            equipped_count=sum(department.equipped_count for department in departments),
            employee_count=sum(department.employee_count for department in departments),
        ),
        departments=departments,
        overdue_count=count_flagged_assignments(AssignmentFlag.OVERDUE, point_id),
        due_soon_count=count_flagged_assignments(AssignmentFlag.DUE_SOON, point_id),
        low_stock_count=len(list_low_stock(point_id)),
        inactive_employee_count=count_inactive_employees(point_id),
        issued_per_day=list_issued_days(calendar, point_id),
        identification_per_point=list_point_identifications(calendar, point_id),
    )


def list_department_shares() -> list[DepartmentShare]:
    """List the staffed departments that require something, least equipped first."""
    departments = (
        select(Requirement.department_key, func.min(Requirement.department).label("name"))
        .join(Item)
        .where(Item.active)
        .group_by(Requirement.department_key)
        .subquery()
    )
    employee_count = (
        select(func.count())
        .where(Employee.active, Employee.department_key == departments.c.department_key)
        .scalar_subquery()
    )
    unequipped_count = (
        select(func.count(distinct(KitGap.employee_id)))
        .where(KitGap.department_key == departments.c.department_key)
        .scalar_subquery()
    )
    statement: Select[str, int, int] = select(departments.c.name, employee_count, unequipped_count)
    shares = [
        DepartmentShare(department=name, employee_count=total, equipped_count=total - unequipped)
        for name, total, unequipped in db.session.execute(statement)
        if total > 0
    ]
    return sorted(shares, key=lambda row: (row.equipped_count / row.employee_count, row.department))


def count_flagged_assignments(flag: AssignmentFlag, point_id: UUID | None) -> int:
    return db.session.scalars(
        select(func.count()).where(build_flag_condition(flag, point_id))
    ).one()


def count_inactive_employees(point_id: UUID | None) -> int:
    statement = select(func.count(distinct(FlaggedAssignment.employee_id))).where(
        build_flag_condition(AssignmentFlag.OUTSTANDING, point_id)
    )
    return db.session.scalars(statement).one()


def list_low_stock(point_id: UUID | None) -> list[Any]:
    """List the levels at or below their minimum, lowest first."""
    statement = (
        select(
            Item.name.label("item_name"),
            Point.name.label("point_name"),
            Stock.size,
            Stock.qty,
            Stock.minimum_qty,
        )
        .join_from(Stock, Item, Item.id == Stock.item_id)
        .join(Point, Point.id == Stock.point_id)
        .where(*build_stock_conditions(StockFilters(point_id=point_id, only_low=True)))
        .order_by(Stock.qty, Item.search_text, Stock.size)
    )
    return list(db.session.execute(statement))


def list_issued_days(calendar: ReportCalendar, point_id: UUID | None) -> list[IssuedDay]:
    issue_day = cast(func.timezone(calendar.time_zone.key, Assignment.issued_at), Date).label("day")
    statement = (
        select(issue_day, func.sum(Assignment.issued_qty))
        .where(build_scope_condition(AssignmentScope.RECENTLY_ISSUED, calendar))
        .group_by(issue_day)
    )
    if point_id is not None:
        statement = statement.where(Assignment.point_id == point_id)
    qty_by_day = dict(db.session.execute(statement).all())
    return [IssuedDay(day=day, qty=qty_by_day.get(day, 0)) for day in calendar.recent_days]


def list_point_identifications(
    calendar: ReportCalendar, point_id: UUID | None
) -> list[PointIdentification]:
    statement = (
        select(
            Point.id.label("point_id"),
            Point.name.label("point_name"),
            func.count().filter(Movement.ident_method == IdentMethod.MANUAL).label("manual_count"),
            func.count().label("movement_count"),
        )
        .join_from(Movement, Point, Point.id == Movement.point_id)
        .where(
            Movement.status == MovementStatus.APPLIED,
            Movement.handed_over_at >= calendar.recent_period_start,
        )
        .group_by(Point.id)
        .order_by(Point.search_text)
    )
    if point_id is not None:
        statement = statement.where(Movement.point_id == point_id)
    return [PointIdentification.model_validate(row) for row in db.session.execute(statement)]
