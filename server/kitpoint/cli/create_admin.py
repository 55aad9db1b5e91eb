import click
from flask import Blueprint
from pydantic import ValidationError

from kitpoint.api.validation import convert_validation_error
from kitpoint.models.operator import OperatorRole
from kitpoint.schemas.operators import OperatorCreate
from kitpoint.services.operators import create_operator, find_operator_by_email
from kitpoint.transactions import commit_transaction

blueprint = Blueprint("admin_commands", __name__, cli_group=None)


@blueprint.cli.command("create-admin")
@click.argument("email")
@click.argument("name")
def create_admin(email: str, name: str) -> None:
    """Create an administrator, who then signs in with a code sent to EMAIL."""
    try:
        fields = OperatorCreate(email=email, name=name, role=OperatorRole.ADMIN)
    except ValidationError as error:
        raise click.UsageError(convert_validation_error(error).message) from None
    if find_operator_by_email(fields.email):
        raise click.ClickException(f"An operator with the email {fields.email} already exists.")
    create_operator(None, fields)
    commit_transaction()
    click.echo(f"Created the administrator {fields.email}.")
