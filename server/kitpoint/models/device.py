import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kitpoint.clock import get_current_time
from kitpoint.models.base import Base, UuidPrimaryKey, create_search_column
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point


class DeviceStatus(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REVOKED = "revoked"


class Device(UuidPrimaryKey, Base):
    __tablename__ = "devices"
    __table_args__ = (CheckConstraint("pending_count >= 0", name="pending_count_not_negative"),)

    install_id: Mapped[str]
    name: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    point_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("points.id"), index=True)
    status: Mapped[DeviceStatus]
    requested_by_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"))
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
    unbind_requested_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime | None]
    # The size of the device's outbox, as it last reported it.
    pending_count: Mapped[int] = mapped_column(default=0, server_default="0")
    search_text: Mapped[str] = create_search_column("name", "install_id")

    point: Mapped[Point] = relationship()
    requested_by: Mapped[Operator] = relationship()

    @property
    def point_name(self) -> str:
        return self.point.name

    @property
    def requested_by_name(self) -> str:
        return self.requested_by.name
