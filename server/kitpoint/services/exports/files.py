from collections.abc import Iterator

from kitpoint.extensions import db
from kitpoint.models.operator import Operator
from kitpoint.schemas.exports import ExportFormat
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.exports.definitions import ExportDefinition
from kitpoint.services.spreadsheets.csv_writer import stream_csv
from kitpoint.services.spreadsheets.table import ROWS_PER_CHUNK, Column, Row, Table
from kitpoint.services.spreadsheets.xlsx_writer import stream_xlsx
from kitpoint.services.translations import translate

WRITERS = {ExportFormat.CSV: stream_csv, ExportFormat.XLSX: stream_xlsx}


def start_export(
    actor: Operator, definition: ExportDefinition, export_format: ExportFormat
) -> Iterator[bytes]:
    """Log the export and return its chunks. The rows are read as the chunks are consumed."""
    details = {"kind": definition.name, "format": export_format}
    record_audit_entry(actor, "export.created", details=details)
    language = definition.language
    table = Table(
        title=translate(f"reports.export_{definition.name}", language),
        columns=[
            Column(translate(f"reports.column_{column.name}", language), column.width)
            for column in definition.columns
        ],
        rows=stream_rows(definition),
    )
    return WRITERS[export_format](table)


def stream_rows(definition: ExportDefinition) -> Iterator[Row]:
    statement = definition.source.add_columns(*(column.expression for column in definition.columns))
    # `yield_per` opens a server-side cursor: one consistent snapshot, one chunk in memory.
    with db.session.execute(statement.execution_options(yield_per=ROWS_PER_CHUNK)) as rows:
        yield from map(tuple, rows)
