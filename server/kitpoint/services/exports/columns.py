"""Export columns: each pairs a translated header with the SQL that computes its cells."""

import enum
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, case, func

from kitpoint.models.employee import Employee
from kitpoint.models.organisation import Language
from kitpoint.services.organisation import get_organisation
from kitpoint.services.translations import translate

type Expression = SQLColumnExpression[Any]

NUMBER_WIDTH = 12
WORD_WIDTH = 18
NAME_WIDTH = 30
ID_WIDTH = 38


@dataclass(frozen=True)
class ExportColumn:
    # The header is the translation "reports.column_<name>".
    name: str
    expression: Expression
    width: int = WORD_WIDTH


def convert_to_local_time(instant: Expression) -> ColumnElement[Any]:
    local_time = func.timezone(get_organisation().time_zone, instant)
    return func.date_trunc("second", local_time, type_=DateTime)


def translate_enum(
    column: Expression, members: type[enum.StrEnum], key_prefix: str, language: Language
) -> ColumnElement[Any]:
    return case(
        *(
            (column == member, translate(f"reports.{key_prefix}_{member}", language))
            for member in members
        )
    )


def translate_boolean(condition: Expression, language: Language) -> ColumnElement[Any]:
    return case(
        (condition, translate("reports.yes", language)), else_=translate("reports.no", language)
    )


def build_employee_columns(language: Language) -> list[ExportColumn]:
    name = case(
        (Employee.deleted_at.is_not(None), translate("reports.deleted_employee", language)),
        else_=Employee.name,
    )
    return [
        ExportColumn("badge_no", Employee.badge_no),
        ExportColumn("name", name, NAME_WIDTH),
        ExportColumn("department", Employee.department),
    ]
