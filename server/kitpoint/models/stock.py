import enum
import uuid
from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    Index,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base
from kitpoint.models.change_tracking import ChangeTracked


class Stock(ChangeTracked, Base):
    """The level of one item and size at one point. `qty` equals the sum of its ledger entries."""

    __tablename__ = "stock"
    __table_args__ = (
        CheckConstraint("qty >= 0", name="qty_not_negative"),
        CheckConstraint("minimum_qty >= 0", name="minimum_qty_not_negative"),
    )

    point_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("points.id"), primary_key=True)
    item_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    size: Mapped[str] = mapped_column(primary_key=True)
    qty: Mapped[int] = mapped_column(BigInteger, server_default=text("0"))
    minimum_qty: Mapped[int | None]
    counted_at: Mapped[datetime | None]

    @hybrid_property
    def is_low(self) -> bool:
        return self.minimum_qty is not None and self.qty <= self.minimum_qty

    @is_low.inplace.expression
    @classmethod
    def _is_low_expression(cls) -> ColumnElement[bool]:
        return cls.minimum_qty.is_not(None) & (cls.qty <= cls.minimum_qty)


class StockEntryType(enum.StrEnum):
    MOVEMENT = "movement"
    GOODS_RECEIPT = "goods_receipt"
    COUNT = "count"
    TRANSFER = "transfer"
    WRITE_OFF = "write_off"
    REVERSAL = "reversal"


class StockEntry(Base):
    """One change of a stock level. A trigger refuses updates and deletes."""

    __tablename__ = "stock_entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["point_id", "item_id", "size"], ["stock.point_id", "stock.item_id", "stock.size"]
        ),
        CheckConstraint("qty_after >= 0", name="qty_after_not_negative"),
        CheckConstraint(
            "(movement_id IS NOT NULL) = (entry_type IN ('movement', 'reversal'))",
            name="movement_matches_entry_type",
        ),
        Index("ix_stock_entries_stock", "point_id", "item_id", "size", "id"),
        Index("ix_stock_entries_point", "point_id", "id"),
        Index(
            "uq_stock_entries_request",
            "request_id",
            "point_id",
            unique=True,
            postgresql_where=text("request_id IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The client's idempotency key. The two entries of a transfer share it.
    request_id: Mapped[uuid.UUID | None]
    entry_type: Mapped[StockEntryType]
    point_id: Mapped[uuid.UUID]
    item_id: Mapped[uuid.UUID]
    size: Mapped[str]
    qty_change: Mapped[int] = mapped_column(BigInteger)
    qty_after: Mapped[int] = mapped_column(BigInteger)
    counterpart_point_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("points.id"))
    movement_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("movements.id"), index=True)
    # NULL for a count imported from the command line.
    operator_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("operators.id"))
    note: Mapped[str | None]
    created_at: Mapped[datetime]
