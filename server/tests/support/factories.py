"""Committed rows with valid defaults. Keyword arguments override columns."""

from itertools import count

from kitpoint.extensions import db
from kitpoint.models.device import Device, DeviceStatus
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator, OperatorRole
from kitpoint.models.point import Point
from kitpoint.services.device_tokens import generate_device_token, hash_device_token
from kitpoint.services.organisation import get_organisation

sequence = count(1)


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def create_operator(**columns):
    number = next(sequence)
    defaults = {
        "email": f"operator{number}@example.com",
        "name": f"Operator {number}",
        "role": OperatorRole.OPERATOR,
    }
    return save_record(Operator(**defaults | columns))


def create_admin(**columns):
    return create_operator(role=OperatorRole.ADMIN, **columns)


def create_point(**columns):
    number = next(sequence)
    return save_record(Point(**{"name": f"Point {number}", "code": f"P-{number}"} | columns))


def create_item(**columns):
    number = next(sequence)
    defaults = {
        "sku": f"SKU-{number}",
        "name": f"Item {number}",
        "sizes": ["S", "M", "L"],
        "lifespan_days": 30,
        "requires_return": True,
    }
    return save_record(Item(**defaults | columns))


def create_device(point=None, requested_by=None, **columns):
    """Return an approved device, with its plain token in the extra attribute `token`."""
    number = next(sequence)
    token = generate_device_token()
    defaults = {
        "install_id": f"install-{number}",
        "name": f"Tablet {number}",
        "token_hash": hash_device_token(token),
        "status": DeviceStatus.APPROVED,
        "point": point or create_point(),
        "requested_by": requested_by or create_operator(),
    }
    device = save_record(Device(**defaults | columns))
    device.token = token
    return device


def configure_organisation(**columns):
    organisation = get_organisation()
    for name, value in columns.items():
        setattr(organisation, name, value)
    return save_record(organisation)
