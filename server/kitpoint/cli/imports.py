from typing import BinaryIO

import click
from flask import Blueprint

from kitpoint.errors import ApiError
from kitpoint.schemas.imports import ImportKind
from kitpoint.services.imports import runner
from kitpoint.services.imports.reader import MAX_FILE_BYTES
from kitpoint.transactions import commit_transaction

blueprint = Blueprint("import_commands", __name__, cli_group=None)


@blueprint.cli.command("import-file")
@click.argument("kind", type=click.Choice([kind.value for kind in ImportKind]))
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="Print the report and write nothing.")
def import_file(kind: str, file: BinaryIO, dry_run: bool) -> None:
    """Import a CSV or XLSX FILE and print the JSON report. The exit status is 1 on any error."""
    data = file.read(MAX_FILE_BYTES + 1)
    try:
        report = runner.import_file(ImportKind(kind), data, None, dry_run=dry_run)
    except ApiError as error:
        raise click.ClickException(error.message) from error
    commit_transaction()
    click.echo(report.model_dump_json(indent=2))
    if report.errors:
        raise SystemExit(1)
