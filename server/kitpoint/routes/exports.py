from uuid import UUID

from flask import Blueprint, Response, stream_with_context

from kitpoint.api.access import Access
from kitpoint.api.attachments import CSV_TYPE, PDF_TYPE, XLSX_TYPE, send_attachment
from kitpoint.api.routing import route
from kitpoint.models.organisation import Language
from kitpoint.schemas.exports import (
    AssignmentExportQuery,
    DocumentQuery,
    EmployeeExportQuery,
    ExportFormat,
    ExportQuery,
    MovementExportQuery,
    StockExportQuery,
)
from kitpoint.services.callers import Caller
from kitpoint.services.equipment_record.document import create_equipment_record
from kitpoint.services.exports import definitions
from kitpoint.services.exports.files import start_export
from kitpoint.services.organisation import get_operator_language

blueprint = Blueprint("exports", __name__)

MIME_TYPES = {ExportFormat.CSV: CSV_TYPE, ExportFormat.XLSX: XLSX_TYPE}
EXPORT_TYPES = tuple(MIME_TYPES.values())


@route(blueprint, "GET", "/exports/movements", Access.ADMIN, file_types=EXPORT_TYPES)
def export_movements(query: MovementExportQuery, caller: Caller) -> Response:
    """One row per movement line."""
    definition = definitions.define_movement_export(query, get_language(query, caller))
    return send_export(definition, query, caller)


@route(blueprint, "GET", "/exports/assignments", Access.ADMIN, file_types=EXPORT_TYPES)
def export_assignments(query: AssignmentExportQuery, caller: Caller) -> Response:
    definition = definitions.define_assignment_export(query, get_language(query, caller))
    return send_export(definition, query, caller)


@route(blueprint, "GET", "/exports/stock", Access.ADMIN, file_types=EXPORT_TYPES)
def export_stock(query: StockExportQuery, caller: Caller) -> Response:
    definition = definitions.define_stock_export(query, get_language(query, caller))
    return send_export(definition, query, caller)


@route(blueprint, "GET", "/exports/employees", Access.ADMIN, file_types=EXPORT_TYPES)
def export_employees(query: EmployeeExportQuery, caller: Caller) -> Response:
    definition = definitions.define_employee_export(query, get_language(query, caller))
    return send_export(definition, query, caller)


@route(
    blueprint,
    "GET",
    "/employees/<employee_id>/equipment-record",
    Access.ADMIN,
    file_types=(PDF_TYPE,),
)
def export_equipment_record(employee_id: UUID, query: DocumentQuery, caller: Caller) -> Response:
    pdf = create_equipment_record(caller.operator, employee_id, get_language(query, caller))
    return send_attachment(pdf, "equipment-record.pdf", PDF_TYPE)


def get_language(query: DocumentQuery, caller: Caller) -> Language:
    return query.language or get_operator_language(caller.operator)


def send_export(
    definition: definitions.ExportDefinition, query: ExportQuery, caller: Caller
) -> Response:
    chunks = stream_with_context(start_export(caller.operator, definition, query.format))
    return send_attachment(chunks, f"{definition.name}.{query.format}", MIME_TYPES[query.format])
