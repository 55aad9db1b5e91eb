"""Erases an employee's personal data, and keeps movements and the ledger in anonymous form."""

import logging
from uuid import UUID

from sqlalchemy import delete, select

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.face import FaceConsent
from kitpoint.models.operator import Operator
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.deletion_requests import complete_deletion_request, record_deletion_request
from kitpoint.services.faces.consent import erase_face
from kitpoint.services.media import delete_employee_media
from kitpoint.services.movements.anonymisation import anonymise_employee_movements
from kitpoint.services.records import get_record
from kitpoint.transactions import run_after_commit

logger = logging.getLogger(__name__)


def erase_employee_data(actor: Operator, employee_id: UUID) -> None:
    employee = get_record(Employee, employee_id, for_update=True)
    if employee.deleted_at is not None:
        return
    complete_deletion_request(record_deletion_request(actor, employee_id))
    anonymise_employee_movements(employee_id, actor.id)
    erase_face(employee)
    db.session.execute(delete(FaceConsent).filter_by(employee_id=employee_id))

    employee.set_active(False)
    employee.deleted_at = get_current_time()
    employee.name = None
    employee.badge_no = None
    # In a small department, the department alone identifies a person.
    employee.department = ""

    record_audit_entry(actor, "employee.erased", employee_id)
    run_after_commit(lambda: delete_employee_media(employee_id))


def erase_remaining_media() -> None:
    """Finish every erasure whose files are not yet confirmed as deleted.

    The work is read from the database, so it survives a killed worker and a lost message.
    """
    employees = db.session.scalars(
        select(Employee).where(Employee.deleted_at.is_not(None), Employee.media_erased_at.is_(None))
    ).all()
    for employee in employees:
        try:
            delete_employee_media(employee.id)
        except OSError:
            logger.exception("Could not delete the media of employee %s.", employee.id)
        else:
            employee.media_erased_at = get_current_time()
