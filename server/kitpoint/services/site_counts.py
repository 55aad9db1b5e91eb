"""The figures on the administrators' menu."""

from sqlalchemy import ColumnExpressionArgument, ScalarSelect, func, select

from kitpoint.extensions import db
from kitpoint.models.deletion_request import DeletionRequest, DeletionRequestStatus
from kitpoint.models.device import Device, DeviceStatus
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point
from kitpoint.schemas.organisation import SiteCountsResponse
from kitpoint.services.devices import AWAITS_DECISION


def count_site_records() -> SiteCountsResponse:
    statement = select(
        count_rows(Employee.active).label("active_employee_count"),
        count_rows(Item.active).label("active_item_count"),
        count_rows(Point.active).label("active_point_count"),
        count_rows(Operator.active).label("active_operator_count"),
        count_rows(Device.status == DeviceStatus.APPROVED).label("approved_device_count"),
        count_rows(AWAITS_DECISION).label("waiting_device_count"),
        count_rows(DeletionRequest.status == DeletionRequestStatus.OPEN).label(
            "open_deletion_request_count"
        ),
    )
    return SiteCountsResponse.model_validate(db.session.execute(statement).one())


def count_rows(condition: ColumnExpressionArgument[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()
