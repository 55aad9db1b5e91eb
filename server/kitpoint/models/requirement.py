import uuid

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base
from kitpoint.models.change_tracking import ChangeTracked
from kitpoint.models.movement import MAX_LINE_QTY


class Requirement(ChangeTracked, Base):
    """The quantity of an item that every employee of a department must hold."""

    __tablename__ = "requirements"
    __table_args__ = (
        UniqueConstraint("department_key", "item_id"),
        # One movement line can always fill a requirement.
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_LINE_QTY}", name="qty_within_limit"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    department: Mapped[str]
    department_key: Mapped[str]
    item_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("items.id"))
    qty: Mapped[int]
