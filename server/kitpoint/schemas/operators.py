from typing import Annotated
from uuid import UUID

from email_validator import SPECIAL_USE_DOMAIN_NAMES, EmailNotValidError, validate_email
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from kitpoint.models.operator import OperatorRole
from kitpoint.models.organisation import Language
from kitpoint.schemas.base import Name, PatchSchema, Schema, SearchQuery, limit_text, omittable

# A site's own mail server often has a `.local` domain. This list is the library's setting for it.
SPECIAL_USE_DOMAIN_NAMES.remove("local")


def normalise_email(value: str) -> str:
    try:
        email = validate_email(
            value, check_deliverability=False, test_environment=True, allow_smtputf8=False
        )
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Value is not an email address") from None
    return str(email.ascii_email).lower()


Email = Annotated[str, limit_text(254), AfterValidator(normalise_email)]


class OperatorQuery(SearchQuery):
    active: bool | None = None


class OperatorCreate(Schema):
    email: Email
    name: Name
    role: OperatorRole = OperatorRole.OPERATOR


class OperatorUpdate(PatchSchema):
    email: Email = omittable()
    name: Name = omittable()
    role: OperatorRole = omittable()
    active: bool = omittable()


class ProfileUpdate(PatchSchema):
    language: Language | None = omittable()
    daily_email_enabled: bool = omittable()


class OperatorResponse(Schema):
    id: UUID
    email: str
    name: str
    role: OperatorRole
    active: bool
    language: Language | None
    daily_email_enabled: bool
