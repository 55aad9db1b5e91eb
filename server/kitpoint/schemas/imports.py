import enum
from datetime import date

from pydantic import Field

from kitpoint.models.organisation import Language
from kitpoint.schemas.base import Schema, UploadedFile


class ImportKind(enum.StrEnum):
    EMPLOYEES = "employees"
    CATALOG = "catalog"
    STOCK = "stock"


class ImportAction(enum.StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


class ImportQuery(Schema):
    dry_run: bool = False


class ImportForm(Schema):
    file: UploadedFile


class ImportTemplateQuery(Schema):
    language: Language | None = None


class ImportErrorResponse(Schema):
    code: str
    message: str
    line: int | None
    field: str | None
    value: str | None
    other_line: int | None = Field(description="The first line with a duplicated value.")
    limit: int | None


class ImportReport(Schema):
    """Any error makes the import write nothing, and the three counts are then 0."""

    preview_rows: list[dict[str, str | bool | int | date | list[str] | None]] = Field(
        description="The values of the first rows by field, with unchanged rows last."
    )
    preview_actions: list[ImportAction] = Field(description="One for each of `previewRows`.")
    errors: list[ImportErrorResponse] = Field(description="The first errors, by line.")
    error_count: int
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    ignored_columns: list[str]
