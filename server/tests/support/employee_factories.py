from kitpoint.models.employee import Employee
from tests.support.factories import save_record, sequence


def create_employee(**columns):
    number = next(sequence)
    defaults = {"badge_no": f"B-{number}", "name": f"Employee {number}", "department": "Welding"}
    return save_record(Employee(**defaults | columns))
