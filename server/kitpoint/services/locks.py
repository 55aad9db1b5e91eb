"""Transaction-scoped locks that serialise concurrent writers."""

from uuid import UUID

from sqlalchemy import bindparam, select, text

from kitpoint.extensions import db
from kitpoint.models.employee import Employee

ADVISORY_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))")
LOCK_EMPLOYEE = (
    select(Employee)
    .where(Employee.id == bindparam("employee_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_name(name: str) -> None:
    """Serialise the transactions that pass the same `name`, for work that has no row to lock."""
    db.session.execute(ADVISORY_LOCK, {"name": name})


def lock_request_id(request_id: UUID) -> None:
    """Serialise requests with one client-made id, which may have no row to lock yet."""
    lock_name(f"request:{request_id}")


def lock_employee(employee_id: UUID) -> Employee | None:
    """Lock the row that guards an employee's movements, media and assignments."""
    return db.session.scalar(LOCK_EMPLOYEE, {"employee_id": employee_id})
