"""Turns a record's rows into translated text."""

from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from babel.dates import format_date

from kitpoint.clock import get_current_time
from kitpoint.models.employee import Employee
from kitpoint.models.movement import MediaKind, Movement, MovementLine, MovementStatus
from kitpoint.models.organisation import Language, Organisation
from kitpoint.services.equipment_record.content import (
    MovementContent,
    RecordContent,
    TableSection,
    TextTable,
)
from kitpoint.services.equipment_record.loading import ClosureRows, HeldRows, RecordData
from kitpoint.services.media import get_movement_media_path
from kitpoint.services.translations import get_locale, translate, translate_size

NO_VALUE = "–"


class RecordWording:
    def __init__(self, organisation: Organisation, language: Language) -> None:
        self._organisation = organisation
        self._language = language
        self._locale = get_locale(language)
        self._time_zone = ZoneInfo(organisation.time_zone)

    def build_content(self, data: RecordData) -> RecordContent:
        employee = data.employee
        name = employee.name or self._translate("deleted_employee")
        badge = employee.badge_no and self._translate("record_badge", badge_no=employee.badge_no)
        return RecordContent(
            language=self._language,
            title=self._translate("record_title"),
            organisation_name=self._organisation.name,
            generation_note=self._translate(
                "record_generated",
                time=self._format_time(get_current_time()),
                time_zone=self._time_zone.key,
            ),
            employee_summary=_join_parts(name, badge),
            employee_fields=self._build_employee_fields(employee, name),
            held_equipment=self._build_held_section(data.held_assignments),
            closures=self._build_closure_section(data.closures) if data.closures else None,
            movements_heading=self._translate("record_movements", total=len(data.movements)),
            no_movements_note=self._translate("record_no_movements"),
            movements=[
                self._build_movement(number, movement)
                for number, movement in enumerate(data.movements, start=1)
            ],
            page_number_template=self._translate(
                "record_page_number", page="{page}", page_count="{page_count}"
            ),
            code_point_note=self._translate("record_code_points"),
        )

    def _build_employee_fields(self, employee: Employee, name: str) -> TextTable:
        values = [
            name,
            employee.badge_no or NO_VALUE,
            employee.department or NO_VALUE,
            self._translate("yes" if employee.active else "no"),
        ]
        return self._build_table(["name", "badge_no", "department", "active"], [values])

    def _build_held_section(self, held_assignments: HeldRows) -> TableSection:
        rows = [
            [
                item.name,
                item.sku,
                self._format_size(assignment.size),
                str(assignment.qty),
                self._format_date(assignment.issued_at),
                self._format_date(assignment.due_at),
            ]
            for assignment, item in held_assignments
        ]
        table = self._build_table(["item", "sku", "size", "short_qty", "issued_at", "due_on"], rows)
        return TableSection(
            self._translate("record_held"), table, self._translate("record_nothing_held")
        )

    def _build_closure_section(self, closures: ClosureRows) -> TableSection:
        rows = [
            [
                item.name,
                item.sku,
                self._format_size(assignment.size),
                str(closure.qty),
                self._format_date(closure.closed_at),
                _join_parts(operator_name, closure.reason),
            ]
            for closure, assignment, item, operator_name in closures
        ]
        table = self._build_table(["item", "sku", "size", "short_qty", "date", "closed_by"], rows)
        return TableSection(self._translate("record_closures"), table, empty_note="")

    def _build_movement(self, number: int, movement: Movement) -> MovementContent:
        type_name = self._translate(f"type_{movement.type}")
        return MovementContent(
            heading=f"{number}. {type_name} · {self._format_time(movement.handed_over_at)}",
            reference=f"{self._translate('column_movement_id')}: {movement.id}",
            details=self._translate(
                "record_details",
                point=movement.point.name if movement.point else NO_VALUE,
                operator=movement.operator.name if movement.operator else NO_VALUE,
                identification=self._translate(f"identification_{movement.ident_method}"),
            ),
            status_note=self._build_status_note(movement),
            lines=self._build_table(
                ["item", "sku", "size", "short_qty", "certificate", "direction"],
                [self._build_line(line) for line in movement.lines],
            ),
            declaration=movement.declaration or "",
            signature_path=_find_signature_path(movement),
            signature_caption=self._translate("record_signature"),
            missing_signature_note=self._translate("record_no_signature"),
        )

    def _build_status_note(self, movement: Movement) -> str | None:
        if movement.status == MovementStatus.APPLIED:
            return None
        resolved_at = movement.resolved_at and self._format_time(movement.resolved_at)
        resolver_name = movement.resolver and movement.resolver.name
        note = self._translate(f"record_{movement.status}", time=resolved_at, name=resolver_name)
        return _join_parts(note, movement.resolution_reason)

    def _build_line(self, line: MovementLine) -> list[str]:
        return [
            line.item_name,
            line.sku,
            self._format_size(line.size),
            str(line.qty),
            line.certificate_number or NO_VALUE,
            _join_parts(
                self._translate(f"direction_{line.direction}"),
                line.condition and self._translate(f"condition_{line.condition}"),
                line.reason and self._translate(f"reason_{line.reason}"),
            ),
        ]

    def _build_table(self, column_names: list[str], rows: list[list[str]]) -> TextTable:
        return TextTable([self._translate(f"column_{name}") for name in column_names], rows)

    def _translate(self, key: str, /, **values: object) -> str:
        return translate(f"reports.{key}", self._language, **values)

    def _format_size(self, size: str) -> str:
        return translate_size(size, self._language)

    def _format_date(self, instant: datetime) -> str:
        return format_date(instant.astimezone(self._time_zone), "d MMM y", self._locale)

    def _format_time(self, instant: datetime) -> str:
        return f"{self._format_date(instant)}, {instant.astimezone(self._time_zone):%H:%M}"


def _join_parts(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def _find_signature_path(movement: Movement) -> Path | None:
    for media in movement.media:
        if media.kind == MediaKind.SIGNATURE and media.uploaded_at is not None:
            return get_movement_media_path(movement.employee_id, movement.id, media.id)
    return None
