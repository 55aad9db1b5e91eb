"""The rows and columns of each export. Filters are those of the list that the export mirrors."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Date, Text, cast, func, select

from kitpoint.models.assignment import Assignment, AssignmentStatus
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import (
    ExchangeReason,
    IdentMethod,
    LineDirection,
    Movement,
    MovementLine,
    MovementStatus,
    MovementType,
    ReturnCondition,
)
from kitpoint.models.operator import Operator
from kitpoint.models.organisation import Language
from kitpoint.models.point import Point
from kitpoint.models.stock import Stock
from kitpoint.schemas.employees import EmployeeFilters
from kitpoint.schemas.movements import MovementFilters
from kitpoint.schemas.overview import AssignmentFilters
from kitpoint.schemas.stock import StockFilters
from kitpoint.services.employees import build_employee_conditions
from kitpoint.services.exports.columns import (
    ID_WIDTH,
    NAME_WIDTH,
    NUMBER_WIDTH,
    ExportColumn,
    build_employee_columns,
    convert_to_local_time,
    translate_boolean,
    translate_enum,
)
from kitpoint.services.movements.listing import build_movement_conditions
from kitpoint.services.overview.calendar import get_report_calendar
from kitpoint.services.overview.definitions import AnySelect, select_assignments
from kitpoint.services.stock.listing import build_stock_conditions


@dataclass(frozen=True)
class ExportDefinition:
    name: str
    language: Language
    # Has the joins, conditions and order, but no columns.
    source: AnySelect
    columns: Sequence[ExportColumn]


def define_movement_export(filters: MovementFilters, language: Language) -> ExportDefinition:
    """One row per line. The joins are outer because a rejected movement may name unknown rows."""
    source = (
        select()
        .join_from(Movement, MovementLine, MovementLine.movement_id == Movement.id)
        .outerjoin(Employee, Employee.id == Movement.employee_id)
        .outerjoin(Point, Point.id == Movement.point_id)
        .outerjoin(Operator, Operator.id == Movement.operator_id)
        .where(*build_movement_conditions(filters))
        .order_by(Movement.handed_over_at, Movement.id, MovementLine.position)
    )
    status = translate_enum(Movement.status, MovementStatus, "movement_status", language)
    direction = translate_enum(MovementLine.direction, LineDirection, "direction", language)
    condition = translate_enum(MovementLine.condition, ReturnCondition, "condition", language)
    reason = translate_enum(MovementLine.reason, ExchangeReason, "reason", language)
    method = translate_enum(Movement.ident_method, IdentMethod, "identification", language)
    columns = [
        ExportColumn("date", convert_to_local_time(Movement.handed_over_at)),
        ExportColumn("type", translate_enum(Movement.type, MovementType, "type", language)),
        ExportColumn("status", status),
        *build_employee_columns(language),
        ExportColumn("direction", direction),
        ExportColumn("sku", MovementLine.sku),
        ExportColumn("item", MovementLine.item_name, NAME_WIDTH),
        ExportColumn("size", MovementLine.size, NUMBER_WIDTH),
        ExportColumn("qty", MovementLine.qty, NUMBER_WIDTH),
        ExportColumn("certificate", MovementLine.certificate_number),
        ExportColumn("condition", condition),
        ExportColumn("reason", reason),
        ExportColumn("point", Point.name, NAME_WIDTH),
        ExportColumn("operator", Operator.name, NAME_WIDTH),
        ExportColumn("identification", method),
        ExportColumn("latitude", Movement.lat, NUMBER_WIDTH),
        ExportColumn("longitude", Movement.lng, NUMBER_WIDTH),
        ExportColumn("movement_id", cast(Movement.id, Text), ID_WIDTH),
    ]
    return ExportDefinition("movements", language, source, columns)


def define_assignment_export(filters: AssignmentFilters, language: Language) -> ExportDefinition:
    source = (
        select_assignments(filters, get_report_calendar())
        .join(Point, Point.id == Assignment.point_id)
        .order_by(Assignment.issued_at, Assignment.id)
    )
    status = translate_enum(Assignment.status, AssignmentStatus, "assignment_status", language)
    columns = [
        *build_employee_columns(language),
        ExportColumn("sku", Item.sku),
        ExportColumn("item", Item.name, NAME_WIDTH),
        ExportColumn("size", Assignment.size, NUMBER_WIDTH),
        ExportColumn("issued_qty", Assignment.issued_qty),
        ExportColumn("held_qty", Assignment.qty),
        ExportColumn("issued_at", convert_to_local_time(Assignment.issued_at)),
        ExportColumn("due_on", cast(convert_to_local_time(Assignment.due_at), Date)),
        ExportColumn("status", status),
        ExportColumn("point", Point.name, NAME_WIDTH),
    ]
    return ExportDefinition("assignments", language, source, columns)


def define_stock_export(filters: StockFilters, language: Language) -> ExportDefinition:
    source = (
        select()
        .join_from(Stock, Point, Point.id == Stock.point_id)
        .join(Item, Item.id == Stock.item_id)
        .where(*build_stock_conditions(filters))
        .order_by(Point.search_text, Item.search_text, func.array_position(Item.sizes, Stock.size))
    )
    columns = [
        ExportColumn("point_code", Point.code),
        ExportColumn("point", Point.name, NAME_WIDTH),
        ExportColumn("sku", Item.sku),
        ExportColumn("item", Item.name, NAME_WIDTH),
        ExportColumn("size", Stock.size, NUMBER_WIDTH),
        ExportColumn("qty", Stock.qty, NUMBER_WIDTH),
        ExportColumn("minimum_qty", Stock.minimum_qty, NUMBER_WIDTH),
        ExportColumn("counted_at", convert_to_local_time(Stock.counted_at)),
    ]
    return ExportDefinition("stock", language, source, columns)


def define_employee_export(filters: EmployeeFilters, language: Language) -> ExportDefinition:
    """The employee import reads these headers and values back."""
    source = (
        select()
        .select_from(Employee)
        .where(*build_employee_conditions(filters))
        .order_by(Employee.search_text, Employee.id)
    )
    columns = [
        *build_employee_columns(language),
        ExportColumn("active", translate_boolean(Employee.active, language), NUMBER_WIDTH),
    ]
    return ExportDefinition("employees", language, source, columns)
