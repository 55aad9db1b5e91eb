import enum

from pydantic import Field

from kitpoint.models.organisation import Language
from kitpoint.schemas.base import Schema
from kitpoint.schemas.employees import EmployeeFilters
from kitpoint.schemas.movements import MovementFilters
from kitpoint.schemas.overview import AssignmentFilters
from kitpoint.schemas.stock import StockFilters


class ExportFormat(enum.StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class DocumentQuery(Schema):
    language: Language | None = Field(default=None, description="Default: the caller's language.")


class ExportQuery(DocumentQuery):
    format: ExportFormat = ExportFormat.CSV


class MovementExportQuery(MovementFilters, ExportQuery):
    pass


class AssignmentExportQuery(AssignmentFilters, ExportQuery):
    pass


class StockExportQuery(StockFilters, ExportQuery):
    pass


class EmployeeExportQuery(EmployeeFilters, ExportQuery):
    pass
