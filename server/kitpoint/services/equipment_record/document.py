from uuid import UUID

from kitpoint.models.operator import Operator
from kitpoint.models.organisation import Language
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.equipment_record.layout import render_record
from kitpoint.services.equipment_record.loading import load_record_data
from kitpoint.services.equipment_record.wording import RecordWording
from kitpoint.services.organisation import get_organisation


def create_equipment_record(actor: Operator, employee_id: UUID, language: Language) -> bytes:
    data = load_record_data(employee_id)
    pdf = render_record(RecordWording(get_organisation(), language).build_content(data))
    record_audit_entry(actor, "employee.record_exported", employee_id)
    return pdf
