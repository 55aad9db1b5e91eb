import enum
import uuid
from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    literal_column,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base
from kitpoint.models.change_tracking import ChangeTracked


class AssignmentStatus(enum.StrEnum):
    ACTIVE = "active"
    RETURNED = "returned"
    EXCHANGED = "exchanged"
    LOST = "lost"
    CLOSED = "closed"
    REVERSED = "reversed"


class Assignment(ChangeTracked, Base):
    """Equipment issued to an employee. `id` is the id of the movement line that issued it."""

    __tablename__ = "assignments"
    __table_args__ = (
        CheckConstraint("qty BETWEEN 0 AND issued_qty", name="qty_within_issued_qty"),
        CheckConstraint("(status = 'active') = (qty > 0)", name="active_while_held"),
        Index("ix_assignments_employee_item", "employee_id", "item_id", "issued_at"),
        Index(
            "ix_assignments_active_employee",
            "employee_id",
            "item_id",
            postgresql_where=text("status = 'active'"),
        ),
        Index("ix_assignments_active_id", "id", postgresql_where=text("status = 'active'")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    employee_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("employees.id"))
    item_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("items.id"))
    point_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("points.id"))
    size: Mapped[str]
    issued_qty: Mapped[int]
    # The quantity still held.
    qty: Mapped[int]
    issued_at: Mapped[datetime]
    due_at: Mapped[datetime]
    status: Mapped[AssignmentStatus] = mapped_column(default=AssignmentStatus.ACTIVE)
    closed_by_movement_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("movements.id"))

    @hybrid_property
    def is_active(self) -> bool:
        return self.status == AssignmentStatus.ACTIVE

    @is_active.inplace.expression
    @classmethod
    def _is_active_expression(cls) -> ColumnElement[bool]:
        # A prepared statement can use the partial indexes only if the value is not a parameter.
        return cls.status == literal_column("'active'")


class ClosureCause(enum.StrEnum):
    HANDED_IN = "handed_in"
    CONSUMABLE_REPLACED = "consumable_replaced"
    ADMINISTRATOR = "administrator"
    ERASURE = "erasure"


class AssignmentClosure(Base):
    """One decrease of an assignment's quantity. A reversal adds `qty` back."""

    __tablename__ = "assignment_closures"
    __table_args__ = (CheckConstraint("qty > 0", name="qty_positive"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    assignment_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("assignments.id"), index=True)
    qty: Mapped[int]
    cause: Mapped[ClosureCause]
    movement_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("movements.id"), index=True)
    operator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"))
    reason: Mapped[str | None]
    closed_at: Mapped[datetime]
