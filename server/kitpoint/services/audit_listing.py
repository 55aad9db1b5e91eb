"""Reading the audit log. Names are looked up on each read, so erased people stay anonymous."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union_all

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.audit_entry import AuditEntry
from kitpoint.models.device import Device
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import Movement
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point
from kitpoint.schemas.audit import AuditEntryResponse, AuditQuery
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.search import find_matching_ids

NAMED_MODELS: tuple[Any, ...] = (Device, Employee, Item, Operator, Point)
# These subjects are shown under their employee's name.
EMPLOYEE_OWNED_MODELS: tuple[Any, ...] = (Assignment, Movement)


def list_audit_entries(query: AuditQuery) -> PageResult[AuditEntryResponse]:
    statement = select(AuditEntry)
    if query.subject_type:
        statement = statement.where(
            func.split_part(AuditEntry.action, ".", 1).in_(query.subject_type)
        )
    if query.q:
        statement = statement.where(build_name_filter(query.q))
    page = paginate(statement, query, AuditEntry.id, descending=True)
    names = load_names(
        {
            record_id
            for entry in page.items
            for record_id in (entry.actor_id, entry.subject_id, get_item_id(entry))
        }
    )
    items = [
        AuditEntryResponse(
            id=entry.id,
            created_at=entry.created_at,
            action=entry.action,
            actor_id=entry.actor_id,
            actor_name=names.get(entry.actor_id),
            subject_id=entry.subject_id,
            subject_name=names.get(entry.subject_id),
            item_name=names.get(get_item_id(entry)),
            details=entry.details,
        )
        for entry in page.items
    ]
    return PageResult(items, page.next_cursor)


def get_item_id(entry: AuditEntry) -> UUID | None:
    return UUID(entry.details["itemId"]) if "itemId" in entry.details else None


def build_name_filter(term: str) -> ColumnElement[bool]:
    matching_ids = find_matching_ids(term, *NAMED_MODELS)
    return AuditEntry.actor_id.in_(matching_ids) | AuditEntry.subject_id.in_(matching_ids)


def load_names(ids: set[UUID | None]) -> dict[UUID | None, str | None]:
    statement = union_all(
        *(select(model.id, model.name).where(model.id.in_(ids)) for model in NAMED_MODELS),
        *(
            select(model.id, Employee.name)
            .join(Employee, Employee.id == model.employee_id)
            .where(model.id.in_(ids))
            for model in EMPLOYEE_OWNED_MODELS
        ),
    )
    return {row.id: row.name for row in db.session.execute(statement)}
