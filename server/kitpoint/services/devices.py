"""Binding a device to a point, and administrators' decisions on it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, or_, select
from sqlalchemy.orm import contains_eager, joinedload

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError, NotFoundError
from kitpoint.extensions import db
from kitpoint.models.device import Device, DeviceStatus
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point
from kitpoint.schemas.devices import DeviceBinding, DeviceQuery
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.callers import Caller
from kitpoint.services.device_tokens import generate_device_token, hash_device_token
from kitpoint.services.live_updates import publish_change
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import get_record
from kitpoint.services.search import build_search_filter

LAST_SEEN_RESOLUTION = timedelta(minutes=1)
AWAITS_DECISION = or_(
    Device.status == DeviceStatus.PENDING, Device.unbind_requested_at.is_not(None)
)
ALLOWED_SOURCE_STATUSES = {
    DeviceStatus.APPROVED: {DeviceStatus.PENDING, DeviceStatus.REJECTED, DeviceStatus.REVOKED},
    DeviceStatus.REJECTED: {DeviceStatus.PENDING},
    DeviceStatus.REVOKED: {DeviceStatus.PENDING, DeviceStatus.APPROVED},
}


def list_devices(query: DeviceQuery) -> PageResult[Device]:
    """List the devices that await a decision, then the approved ones, then the rest."""
    statement = (
        select(Device)
        .join(Device.point)
        .options(contains_eager(Device.point), joinedload(Device.requested_by))
        .where(build_search_filter(query.q, Device.search_text, Point.search_text))
    )
    if query.status is not None:
        statement = statement.where(Device.status == query.status)
    if query.point_id is not None:
        statement = statement.where(Device.point_id == query.point_id)
    group = case((AWAITS_DECISION, 0), (Device.status == DeviceStatus.APPROVED, 1), else_=2)
    return paginate(statement, query, group, Device.search_text, Device.id)


def get_visible_device(caller: Caller, device_id: UUID) -> Device:
    """Return the caller's own device, or any device to an administrator."""
    is_own_device = caller.device is not None and caller.device.id == device_id
    if not (is_own_device or caller.is_admin):
        raise NotFoundError("Device")
    return get_record(Device, device_id)


def bind_device(caller: Caller, token: str | None, binding: DeviceBinding) -> tuple[Device, str]:
    """Request approval for a point. Return the device and its token.

    The install id is not a secret, so only a known `token` keeps the device's identity.
    """
    point = get_record(Point, binding.point_id)
    if not point.active:
        raise ConflictError("point_inactive", "The point is inactive.")
    if caller.device is not None and token is not None:
        device = get_record(Device, caller.device.id, for_update=True)
    else:
        token = generate_device_token()
        device = Device(token_hash=hash_device_token(token))
    device.install_id = binding.install_id
    device.name = binding.name
    device.point = point
    device.requested_by = caller.operator
    device.requested_at = device.last_seen_at = get_current_time()
    device.status = DeviceStatus.PENDING
    device.decided_at = device.reject_reason = device.unbind_requested_at = None
    db.session.add(device)
    db.session.flush()
    publish_change("device", device_id=device.id)
    return device, token


def decide_device(
    actor: Operator, device_id: UUID, status: DeviceStatus, reject_reason: str | None = None
) -> Device:
    """Move the device to `status`. Repeating a decision changes nothing."""
    device = get_record(Device, device_id, for_update=True)
    if device.status == status:
        return device
    if device.status not in ALLOWED_SOURCE_STATUSES[status]:
        raise ConflictError(
            "device_status_changed", f"A device in status {device.status} cannot become {status}."
        )
    device.status = status
    device.decided_at = get_current_time()
    device.reject_reason = reject_reason
    device.unbind_requested_at = None
    record_audit_entry(actor, f"device.{status}", device.id, {"pointId": device.point_id})
    publish_change("device", device_id=device.id)
    return device


def request_unbind(caller: Caller, device_id: UUID) -> Device:
    if caller.require_approved_device().id != device_id:
        raise NotFoundError("Device")
    device = get_record(Device, device_id, for_update=True)
    # An administrator may have revoked the device before the lock was granted.
    caller.require_approved_device()
    device.unbind_requested_at = device.unbind_requested_at or get_current_time()
    publish_change("device", device_id=device.id)
    return device


def cancel_unbind_request(caller: Caller, device_id: UUID) -> Device:
    """Withdraw the request from the device itself, or decline it as an administrator."""
    device = get_visible_device(caller, device_id)
    if device.unbind_requested_at is not None:
        device.unbind_requested_at = None
        if caller.is_admin:
            record_audit_entry(caller.operator, "device.unbind_declined", device.id)
        publish_change("device", device_id=device.id)
    return device


def record_device_contact(device: Device, pending_count: int | None = None) -> None:
    """Note that `device` is online. Most calls write nothing."""
    now = get_current_time()
    if device.last_seen_at is None or now - device.last_seen_at >= LAST_SEEN_RESOLUTION:
        device.last_seen_at = now
    if pending_count is not None:
        device.pending_count = pending_count
