"""Previews or applies an import: all rows or none."""

from collections import Counter
from collections.abc import Iterator, Sequence
from heapq import nsmallest

from kitpoint.models.operator import Operator
from kitpoint.models.organisation import Language
from kitpoint.schemas.imports import ImportAction, ImportErrorResponse, ImportKind, ImportReport
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.imports import catalog, employees, stock
from kitpoint.services.imports.plans import PlannedRow
from kitpoint.services.imports.problems import ImportProblem, ImportProblemError
from kitpoint.services.imports.reader import ParsedFile, parse_file
from kitpoint.services.locks import lock_name
from kitpoint.services.spreadsheets.table import Column, Table
from kitpoint.services.spreadsheets.xlsx_writer import stream_xlsx

IMPORTERS = {
    ImportKind.EMPLOYEES: employees.IMPORTER,
    ImportKind.CATALOG: catalog.IMPORTER,
    ImportKind.STOCK: stock.IMPORTER,
}
MAX_PREVIEW_ROW_COUNT = 50
MAX_REPORTED_ERROR_COUNT = 100
TEMPLATE_ROW_COUNT = 2_000
TEMPLATE_COLUMN_WIDTH = 28


def import_file(
    kind: ImportKind, data: bytes, actor: Operator | None, *, dry_run: bool
) -> ImportReport:
    importer = IMPORTERS[kind]
    try:
        parsed = parse_file(data, importer.columns)
        if not dry_run:
            # A concurrent import of the same file then finds the rows and does not insert them.
            lock_name(f"import:{kind}")
        rows = importer.build_plan(parsed)
    except ImportProblemError as error:
        return _build_report([], [error.problem])

    report = _build_report(rows, parsed.problems, parsed)
    if not dry_run and not parsed.problems:
        importer.write_plan(rows, actor.id if actor else None)
        counts = {"createdCount": report.created_count, "updatedCount": report.updated_count}
        record_audit_entry(actor, importer.audit_action, details=counts)
    return report


def stream_template(kind: ImportKind, language: Language) -> Iterator[bytes]:
    columns = [
        Column(column.names.get_title(language), TEMPLATE_COLUMN_WIDTH)
        for column in IMPORTERS[kind].columns
        if column.is_in_template
    ]
    # Empty text cells, in which a spreadsheet program keeps 00420 as it is typed.
    return stream_xlsx(Table("Kitpoint", columns, [[""] * len(columns)] * TEMPLATE_ROW_COUNT))


def _build_report(
    rows: Sequence[PlannedRow], problems: Sequence[ImportProblem], parsed: ParsedFile | None = None
) -> ImportReport:
    counts = Counter(row.action for row in rows if not problems)
    preview = nsmallest(
        MAX_PREVIEW_ROW_COUNT, rows, key=lambda row: row.action == ImportAction.UNCHANGED
    )
    first_problems = nsmallest(
        MAX_REPORTED_ERROR_COUNT, problems, key=lambda problem: problem.line or 0
    )
    return ImportReport(
        preview_rows=[row.preview_values for row in preview],
        preview_actions=[row.action for row in preview],
        errors=[ImportErrorResponse.model_validate(problem) for problem in first_problems],
        error_count=len(problems),
        row_count=parsed.row_count if parsed else 0,
        created_count=counts[ImportAction.CREATE],
        updated_count=counts[ImportAction.UPDATE],
        unchanged_count=counts[ImportAction.UNCHANGED],
        ignored_columns=parsed.header.ignored_cells if parsed else [],
    )
