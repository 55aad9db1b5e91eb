import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kitpoint.clock import get_current_time
from kitpoint.models.base import Base, UuidPrimaryKey
from kitpoint.models.employee import Employee
from kitpoint.models.operator import Operator


class DeletionRequestStatus(enum.StrEnum):
    OPEN = "open"
    DONE = "done"


class DeletionRequest(UuidPrimaryKey, Base):
    """An employee's request to have their personal data erased."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="done_has_time"),
        Index("ix_deletion_requests_status", "status", "requested_at", "id"),
    )

    employee_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("employees.id"), unique=True)
    status: Mapped[DeletionRequestStatus] = mapped_column(default=DeletionRequestStatus.OPEN)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    recorded_by_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"))
    completed_at: Mapped[datetime | None]

    employee: Mapped[Employee] = relationship(lazy="joined", innerjoin=True)
    recorded_by: Mapped[Operator] = relationship(lazy="joined", innerjoin=True)

    @property
    def recorded_by_name(self) -> str:
        return self.recorded_by.name
