from uuid import UUID

from flask import Blueprint, request

from kitpoint.api.access import DEVICE_TOKEN_HEADER, Access
from kitpoint.api.routing import route
from kitpoint.models.device import DeviceStatus
from kitpoint.schemas.base import Page
from kitpoint.schemas.devices import (
    DeviceBinding,
    DeviceBindingResponse,
    DeviceQuery,
    DeviceRejection,
    DeviceResponse,
)
from kitpoint.services import devices
from kitpoint.services.callers import Caller

blueprint = Blueprint("devices", __name__)


@route(blueprint, "GET", "/devices", Access.ADMIN)
def list_devices(query: DeviceQuery) -> Page[DeviceResponse]:
    return Page[DeviceResponse].model_validate(devices.list_devices(query))


@route(blueprint, "POST", "/devices/bind", Access.SIGNED_IN, status=201)
def bind_device(body: DeviceBinding, caller: Caller) -> DeviceBindingResponse:
    """Request approval. With a known `X-Device-Token` the device keeps its id and token."""
    device, token = devices.bind_device(caller, request.headers.get(DEVICE_TOKEN_HEADER), body)
    return DeviceBindingResponse(**dict(DeviceResponse.model_validate(device)), device_token=token)


@route(blueprint, "GET", "/devices/<device_id>", Access.SIGNED_IN)
def get_device(device_id: UUID, caller: Caller) -> DeviceResponse:
    """Return the device that `X-Device-Token` names, or any device to an administrator."""
    return DeviceResponse.model_validate(devices.get_visible_device(caller, device_id))


@route(blueprint, "POST", "/devices/<device_id>/approve", Access.ADMIN)
def approve_device(device_id: UUID, caller: Caller) -> DeviceResponse:
    device = devices.decide_device(caller.operator, device_id, DeviceStatus.APPROVED)
    return DeviceResponse.model_validate(device)


@route(blueprint, "POST", "/devices/<device_id>/reject", Access.ADMIN)
def reject_device(device_id: UUID, body: DeviceRejection, caller: Caller) -> DeviceResponse:
    device = devices.decide_device(caller.operator, device_id, DeviceStatus.REJECTED, body.reason)
    return DeviceResponse.model_validate(device)


@route(blueprint, "POST", "/devices/<device_id>/revoke", Access.ADMIN)
def revoke_device(device_id: UUID, caller: Caller) -> DeviceResponse:
    """Revoke the device. This also grants its unbind request."""
    device = devices.decide_device(caller.operator, device_id, DeviceStatus.REVOKED)
    return DeviceResponse.model_validate(device)


@route(blueprint, "POST", "/devices/<device_id>/unbind-request", Access.APPROVED_DEVICE)
def request_unbind(device_id: UUID, caller: Caller) -> DeviceResponse:
    return DeviceResponse.model_validate(devices.request_unbind(caller, device_id))


@route(blueprint, "DELETE", "/devices/<device_id>/unbind-request", Access.APPROVED_DEVICE_OR_ADMIN)
def cancel_unbind_request(device_id: UUID, caller: Caller) -> DeviceResponse:
    return DeviceResponse.model_validate(devices.cancel_unbind_request(caller, device_id))
