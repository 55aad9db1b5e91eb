from flask import Blueprint, Response

from kitpoint.api.access import Access
from kitpoint.api.attachments import XLSX_TYPE, send_attachment
from kitpoint.api.routing import MEGABYTE, route
from kitpoint.schemas.imports import (
    ImportForm,
    ImportKind,
    ImportQuery,
    ImportReport,
    ImportTemplateQuery,
)
from kitpoint.services.callers import Caller
from kitpoint.services.imports import runner
from kitpoint.services.imports.reader import MAX_FILE_BYTES
from kitpoint.services.organisation import get_organisation

blueprint = Blueprint("imports", __name__)


@route(blueprint, "POST", "/imports/<kind>", Access.ADMIN, max_body_bytes=MAX_FILE_BYTES + MEGABYTE)
def import_file(
    kind: ImportKind, query: ImportQuery, form: ImportForm, caller: Caller
) -> ImportReport:
    """Import a CSV or XLSX file. Errors in its rows are in the report, and nothing is written."""
    return runner.import_file(kind, form.file.stream.read(), caller.operator, dry_run=query.dry_run)


@route(blueprint, "GET", "/imports/<kind>/template", Access.ADMIN, file_types=(XLSX_TYPE,))
def get_import_template(kind: ImportKind, query: ImportTemplateQuery) -> Response:
    chunks = runner.stream_template(kind, query.language or get_organisation().language)
    return send_attachment(b"".join(chunks), f"{kind}-template.xlsx", XLSX_TYPE)
