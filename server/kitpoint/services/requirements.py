"""The equipment that each department requires."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Text, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kitpoint.errors import ConflictError, FieldValidationError
from kitpoint.extensions import db
from kitpoint.models.employee import Employee, build_department_key
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator
from kitpoint.models.requirement import Requirement
from kitpoint.schemas.base import SearchQuery
from kitpoint.schemas.requirements import (
    RequirementResponse,
    RequirementsResponse,
    RequirementsUpdate,
)
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.live_updates import publish_change
from kitpoint.services.locks import lock_name
from kitpoint.services.paging import PageResult, paginate_rows
from kitpoint.services.search import build_search_filter


def list_departments(query: SearchQuery) -> PageResult[Any]:
    """List every department that has an active employee or a requirement."""
    staffed = (
        select(
            Employee.department_key.label("key"),
            Employee.department.label("name"),
            func.count().label("employee_count"),
            literal(0).label("required_item_count"),
        )
        .where(Employee.active, Employee.department_key != "")
        .group_by(Employee.department_key, Employee.department)
    )
    required = select(Requirement.department_key, Requirement.department, literal(0), literal(1))
    # Inlined, the search filter would fold the department of every employee before the grouping.
    spellings = union_all(staffed, required).cte().prefix_with("MATERIALIZED")
    most_used_spelling = func.array_agg(
        aggregate_order_by(spellings.c.name, spellings.c.employee_count.desc(), spellings.c.name)
    )[1]
    search_text = func.fold_text(spellings.c.key, type_=Text)
    statement = (
        select(
            most_used_spelling.label("name"),
            func.sum(spellings.c.employee_count).cast(Integer).label("employee_count"),
            func.sum(spellings.c.required_item_count).cast(Integer).label("required_item_count"),
        )
        .where(build_search_filter(query.q, search_text))
        .group_by(spellings.c.key)
    )
    return paginate_rows(statement, query, search_text, spellings.c.key)


def get_requirements(department: str) -> RequirementsResponse:
    rows = db.session.execute(
        select(
            Requirement.item_id,
            Requirement.qty,
            Item.name.label("item_name"),
            Item.category,
            Item.active.label("is_item_active"),
        )
        .join(Item)
        .where(Requirement.department_key == build_department_key(department))
        .order_by(Item.search_text)
    )
    return RequirementsResponse(items=[RequirementResponse.model_validate(row) for row in rows])


def create_requirements(actor: Operator, body: RequirementsUpdate) -> RequirementsResponse:
    """Like `replace_requirements`, but refuse a department that already has requirements."""
    if lock_requirements(build_department_key(body.department)):
        raise ConflictError(
            "already_exists",
            "The department already has requirements.",
            {"fields": {"department": "already_exists"}},
        )
    return replace_requirements(actor, body)


def replace_requirements(actor: Operator, body: RequirementsUpdate) -> RequirementsResponse:
    """Make `body.items` the department's whole list. Rows that stay keep their id."""
    check_items_exist(body)
    department_key = build_department_key(body.department)
    previous_by_item_id = lock_requirements(department_key)
    for item in body.items:
        requirement = previous_by_item_id.pop(item.item_id, None) or Requirement(
            department_key=department_key, item_id=item.item_id
        )
        requirement.department = body.department
        requirement.qty = item.qty
        db.session.add(requirement)
    for requirement in previous_by_item_id.values():
        db.session.delete(requirement)
    record_audit_entry(actor, "requirements.updated", details=body.model_dump(by_alias=True))
    publish_change("requirements")
    return get_requirements(body.department)


def check_items_exist(body: RequirementsUpdate) -> None:
    item_ids = [item.item_id for item in body.items]
    known_ids = set(db.session.scalars(select(Item.id).where(Item.id.in_(item_ids))))
    invalid_fields = {
        f"items.{index}.itemId": "invalid"
        for index, item_id in enumerate(item_ids)
        if item_id not in known_ids
    }
    if invalid_fields:
        raise FieldValidationError(invalid_fields)


def lock_requirements(department_key: str) -> dict[UUID, Requirement]:
    """Return the department's requirements by item id, locked against concurrent edits."""
    lock_name(f"requirements:{department_key}")
    requirements = db.session.scalars(select(Requirement).filter_by(department_key=department_key))
    return {requirement.item_id: requirement for requirement in requirements}
