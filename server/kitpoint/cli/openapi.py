import json
from pathlib import Path

import click
from flask import Blueprint, current_app

from kitpoint.api.openapi import build_openapi_document

blueprint = Blueprint("openapi_commands", __name__, cli_group=None)

DEFAULT_OUTPUT_PATH = Path(__file__).parents[2] / "openapi.json"


@blueprint.cli.command("write-openapi")
@click.argument("output_path", type=click.Path(path_type=Path), default=DEFAULT_OUTPUT_PATH)
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH. No database connection is made."""
    document = build_openapi_document(current_app)
    output_path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
