"""Who sent a request."""

from dataclasses import dataclass

from kitpoint.errors import ForbiddenError
from kitpoint.models.authentication import OperatorSession
from kitpoint.models.device import Device, DeviceStatus
from kitpoint.models.operator import Operator


@dataclass(frozen=True)
class Caller:
    session: OperatorSession
    # The device that `X-Device-Token` names, in any status.
    device: Device | None

    @property
    def operator(self) -> Operator:
        return self.session.operator

    @property
    def is_admin(self) -> bool:
        return self.operator.is_admin

    def require_admin(self) -> None:
        if not self.is_admin:
            raise ForbiddenError("admin_required", "The operator is not an administrator.")

    def require_approved_device(self) -> Device:
        if self.device is not None and self.device.status == DeviceStatus.REVOKED:
            raise ForbiddenError("revoked", "The device is revoked.")
        if self.device is None or self.device.status != DeviceStatus.APPROVED:
            raise ForbiddenError("device_not_approved", "X-Device-Token names no approved device.")
        return self.device
