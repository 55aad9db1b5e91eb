"""The consent under which a face is kept, and the ways in which it ends."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from kitpoint.clock import get_current_time
from kitpoint.errors import NotFoundError
from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.face import FaceConsent, FaceTemplate
from kitpoint.models.operator import Operator
from kitpoint.schemas.faces import FaceConsentResponse
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.faces.images import build_data_uri
from kitpoint.services.faces.templates import delete_template
from kitpoint.services.live_updates import publish_change
from kitpoint.services.records import get_record

RETENTION_AFTER_DEACTIVATION = timedelta(days=30)


def record_consent(
    employee: Employee, consent_text: str, signature_png: bytes, operator: Operator
) -> None:
    _end_consent(employee)
    employee.face_consent_at = get_current_time()
    db.session.add(
        FaceConsent(
            employee_id=employee.id,
            consent_text=consent_text,
            signature_png=signature_png,
            signed_at=employee.face_consent_at,
            recorded_by_id=operator.id,
        )
    )


def get_current_consent(employee_id: UUID) -> FaceConsentResponse:
    consent = db.session.scalar(
        select(FaceConsent).filter_by(employee_id=employee_id, ended_at=None)
    )
    if consent is None:
        raise NotFoundError("Consent")
    return FaceConsentResponse(
        consent_text=consent.consent_text,
        signature=build_data_uri("image/png", consent.signature_png),
        signed_at=consent.signed_at,
        recorded_by_name=consent.recorded_by.name,
    )


def get_reference_photo(employee_id: UUID) -> bytes:
    return get_record(FaceTemplate, employee_id).reference_jpeg


def withdraw_consent(operator: Operator, employee_id: UUID) -> None:
    employee = get_record(Employee, employee_id, for_update=True)
    if employee.has_face:
        erase_face(employee)
        record_audit_entry(operator, "employee.consent_withdrawn", employee.id)


def get_face_expiry(employee: Employee) -> datetime | None:
    if employee.has_face and employee.deactivated_at:
        return employee.deactivated_at + RETENTION_AFTER_DEACTIVATION
    return None


def erase_expired_faces() -> None:
    employees = db.session.scalars(
        select(Employee)
        .where(
            Employee.face_consent_at.is_not(None),
            Employee.deactivated_at <= get_current_time() - RETENTION_AFTER_DEACTIVATION,
        )
        # A locked row is being edited, perhaps reactivated; the next run looks at it again.
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for employee in employees:
        erase_face(employee)
        record_audit_entry(None, "employee.face_expired", employee.id)


def erase_face(employee: Employee) -> None:
    """Delete the template and the reference photo of an employee whose row is locked."""
    _end_consent(employee)
    delete_template(employee.id)
    publish_change("employees")


def _end_consent(employee: Employee) -> None:
    employee.face_consent_at = None
    db.session.execute(
        update(FaceConsent)
        .filter_by(employee_id=employee.id, ended_at=None)
        .values(ended_at=get_current_time())
    )
