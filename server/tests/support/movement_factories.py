"""Stock, assignments, and the request bodies that a device sends."""

import io
import uuid
from datetime import timedelta

from PIL import Image
from sqlalchemy import func, select

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.movement import Movement
from kitpoint.models.stock import Stock, StockEntryType
from kitpoint.services.stock.ledger import (
    StockKey,
    change_stock_levels,
    create_stock_rows,
)
from tests.support.employee_factories import create_employee
from tests.support.factories import create_item, create_point, save_record


def create_id():
    return str(uuid.uuid4())


def create_stock(point, item=None, size="M", qty=10, **columns):
    """Return a stock row whose ledger holds one goods receipt of `qty`."""
    key = StockKey(point.id, (item or create_item()).id, size)
    create_stock_rows([key])
    change_stock_levels({key: qty}, StockEntryType.GOODS_RECEIPT)
    stock = db.session.get_one(Stock, key)
    for name, value in columns.items():
        setattr(stock, name, value)
    return save_record(stock)


def create_assignment(employee=None, item=None, point=None, size="M", qty=1, **columns):
    """Return an active assignment that no stored movement issued."""
    now = get_current_time()
    defaults = {
        "id": uuid.uuid4(),
        "employee_id": (employee or create_employee()).id,
        "item_id": (item or create_item()).id,
        "point_id": (point or create_point()).id,
        "size": size,
        "issued_qty": qty,
        "qty": qty,
        "issued_at": now - timedelta(days=1),
        "due_at": now + timedelta(days=29),
    }
    return save_record(Assignment(**defaults | columns))


def build_out_line(stock, qty=1, **fields):
    line = {"itemId": str(stock.item_id), "size": stock.size, "qty": qty, "direction": "out"}
    return {"id": create_id(), **line, **fields}


def build_in_line(assignment, **fields):
    return {
        "id": create_id(),
        "itemId": str(assignment.item_id),
        "size": assignment.size,
        "qty": assignment.qty,
        "direction": "in",
        "assignmentId": str(assignment.id),
        **fields,
    }


def build_photos(count=1):
    return [{"id": create_id(), "lineId": None} for _ in range(count)]


def build_movement(client, movement_type, employee_id, lines, **fields):
    """Return the body that the device of `client` would send. `fields` are camelCase."""
    return {
        "id": create_id(),
        "type": movement_type,
        "employeeId": str(employee_id),
        "operatorId": str(client.operator.id),
        "pointId": str(client.point.id),
        "deviceId": str(client.device.id),
        "identMethod": "manual",
        "createdAt": get_current_time().isoformat(),
        "declaration": "I received the equipment listed above.",
        "signatureId": create_id(),
        "photos": [],
        "lines": lines,
        **fields,
    }


def build_issue(client, stock, employee=None, qty=1, **fields):
    employee_id = (employee or create_employee()).id
    return build_movement(client, "issue", employee_id, [build_out_line(stock, qty)], **fields)


def build_return(client, assignment, condition="good", qty=None, **fields):
    line = build_in_line(assignment, condition=condition, qty=qty or assignment.qty)
    return build_movement(client, "return", assignment.employee_id, [line], **fields)


def build_exchange(client, assignment, stock, reason="worn", **fields):
    lines = [build_in_line(assignment, reason=reason), build_out_line(stock, assignment.qty)]
    return build_movement(client, "exchange", assignment.employee_id, lines, **fields)


def build_stock_entry(stock, entry_type, qty, **fields):
    return {
        "id": create_id(),
        "entryType": entry_type,
        "pointId": str(stock.point_id),
        "itemId": str(stock.item_id),
        "size": stock.size,
        "qty": qty,
        **fields,
    }


def build_image(image_format="PNG", colour="white", size=(60, 30)):
    buffer = io.BytesIO()
    Image.new("RGB", size, colour).save(buffer, image_format)
    return buffer.getvalue()


def post_movement(client, body):
    return client.post("/movements", json=body)


def send_movement(client, body, expected_status=201):
    """Post `body` as a test's set-up, and return the stored movement."""
    response = post_movement(client, body)
    assert response.status_code == expected_status, response.json
    return db.session.get_one(Movement, uuid.UUID(body["id"]))


def post_stock_entry(client, stock, entry_type, qty, **fields):
    return client.post("/stock/entries", json=build_stock_entry(stock, entry_type, qty, **fields))


def upload_media(client, movement_id, media_id, content=None):
    file = (io.BytesIO(build_image() if content is None else content), "image")
    return client.put(f"/movements/{movement_id}/media/{media_id}", data={"file": file})


def get_issued_assignment(movement):
    """Return the assignment of the last line, or None if the movement did not create it."""
    return db.session.get(Assignment, movement.lines[-1].id)


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))
