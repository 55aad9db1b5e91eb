import csv
import io

from openpyxl import load_workbook

from kitpoint.models.employee import build_department_key
from kitpoint.models.requirement import Requirement
from tests.support.factories import save_record


def create_requirement(item, department="Welding", qty=1):
    department_key = build_department_key(department)
    return save_record(
        Requirement(department=department, department_key=department_key, item_id=item.id, qty=qty)
    )


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def parse_xlsx(content):
    return load_workbook(io.BytesIO(content))
