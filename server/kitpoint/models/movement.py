"""A signed handover, stored as the device reported it.

The employee, operator, point, device, item and assignment ids have no foreign key: a movement that
names an unknown row (after a database restore, for example) is still stored, as rejected. Every id
of an applied movement resolves.
"""

import enum
import uuid
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, Relationship, mapped_column, relationship

from kitpoint.clock import get_current_time
from kitpoint.models.base import Base
from kitpoint.models.change_tracking import ChangeTracked
from kitpoint.models.device import Device
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point

MAX_LINE_QTY = 10
# A device uploads media after its movements, so a file is not missing until this has passed.
MEDIA_GRACE_PERIOD = timedelta(hours=1)


def create_reference(column_path: str, target_name: str) -> Relationship[Any]:
    """Return a read-only relationship from an id column, which needs no foreign key."""
    return relationship(primaryjoin=f"foreign({column_path}) == {target_name}.id", viewonly=True)


class MovementType(enum.StrEnum):
    ISSUE = "issue"
    RETURN = "return"
    EXCHANGE = "exchange"


class MovementStatus(enum.StrEnum):
    APPLIED = "applied"
    REJECTED = "rejected"
    DISMISSED = "dismissed"
    REVERSED = "reversed"


class IdentMethod(enum.StrEnum):
    FACE = "face"
    MANUAL = "manual"


class LineDirection(enum.StrEnum):
    OUT = "out"
    IN = "in"


class ReturnCondition(enum.StrEnum):
    GOOD = "good"
    DAMAGED = "damaged"
    LOST = "lost"


class ExchangeReason(enum.StrEnum):
    SIZE = "size"
    WORN = "worn"
    DAMAGE = "damage"
    EXPIRED = "expired"
    LOST = "lost"


class MediaKind(enum.StrEnum):
    SIGNATURE = "signature"
    PHOTO = "photo"


class Movement(ChangeTracked, Base):
    __tablename__ = "movements"
    __table_args__ = (
        CheckConstraint("handed_over_at <= received_at", name="handed_over_before_received"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates_paired"),
        CheckConstraint(
            "(rejection_code IS NOT NULL) = (status IN ('rejected', 'dismissed'))",
            name="rejection_code_matches_status",
        ),
        Index("ix_movements_handed_over", "handed_over_at", "id"),
        Index("ix_movements_employee", "employee_id", "handed_over_at", "id"),
        Index("ix_movements_point", "point_id", "handed_over_at", "id"),
        Index("ix_movements_ident_method", "ident_method", "handed_over_at", "id"),
        Index(
            "ix_movements_items",
            "item_ids",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        # Some items are never handed in, so a filter by item and type may read all of this index.
        # The included columns spare it the table.
        Index(
            "ix_movements_not_issue",
            "type",
            "handed_over_at",
            "id",
            postgresql_include=[
                "item_ids",
                "ident_method",
                "employee_id",
                "point_id",
                "device_id",
                "sender_device_id",
            ],
            postgresql_where=text("type <> 'issue'"),
        ),
        Index("ix_movements_device", "device_id", "id"),
        Index(
            "ix_movements_other_sender",
            "sender_device_id",
            "id",
            postgresql_where=text("sender_device_id <> device_id"),
        ),
        Index(
            "ix_movements_not_applied",
            "status",
            "handed_over_at",
            "id",
            postgresql_where=text("status <> 'applied'"),
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    type: Mapped[MovementType]
    status: Mapped[MovementStatus]
    employee_id: Mapped[uuid.UUID]
    operator_id: Mapped[uuid.UUID]
    point_id: Mapped[uuid.UUID]
    device_id: Mapped[uuid.UUID]
    sender_device_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("devices.id"))
    uploaded_by: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"))
    # A copy from the lines, which never change, so that the item filter needs no join.
    item_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), deferred=True)
    ident_method: Mapped[IdentMethod]
    face_score: Mapped[float | None]
    # By the device's clock; `handed_over_at` is the corrected time.
    created_at: Mapped[datetime]
    clock_offset_ms: Mapped[int] = mapped_column(BigInteger, default=0)
    handed_over_at: Mapped[datetime]
    received_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    # `declaration` and `content_hash` are NULL once the employee is deleted.
    declaration: Mapped[str | None]
    content_hash: Mapped[bytes | None]
    rejection_code: Mapped[str | None]
    rejection_details: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The latest administrator decision: apply, dismiss or reverse.
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("operators.id"))
    resolution_reason: Mapped[str | None]

    lines: Mapped[list["MovementLine"]] = relationship(order_by="MovementLine.position")
    media: Mapped[list["MovementMedia"]] = relationship(order_by="MovementMedia.position")
    employee: Mapped[Employee | None] = create_reference("Movement.employee_id", "Employee")
    operator: Mapped[Operator | None] = create_reference("Movement.operator_id", "Operator")
    point: Mapped[Point | None] = create_reference("Movement.point_id", "Point")
    device: Mapped[Device | None] = create_reference("Movement.device_id", "Device")
    uploader: Mapped[Operator] = create_reference("Movement.uploaded_by", "Operator")
    resolver: Mapped[Operator | None] = create_reference("Movement.resolved_by", "Operator")

    @property
    def is_employee_deleted(self) -> bool:
        return self.employee is not None and self.employee.deleted_at is not None

    @property
    def signature_id(self) -> uuid.UUID | None:
        return next((file.id for file in self.media if file.kind == MediaKind.SIGNATURE), None)

    @property
    def photos(self) -> list["MovementMedia"]:
        return [file for file in self.media if file.kind == MediaKind.PHOTO]

    @property
    def has_overdue_media(self) -> bool:
        return (
            self.status == MovementStatus.APPLIED
            and self.received_at < get_current_time() - MEDIA_GRACE_PERIOD
            and any(file.uploaded_at is None and file.waived_at is None for file in self.media)
        )


class MovementLine(Base):
    __tablename__ = "movement_lines"
    __table_args__ = (
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_LINE_QTY}", name="qty_within_limit"),
        CheckConstraint(
            "(direction = 'in') = (assignment_id IS NOT NULL)", name="in_line_has_assignment"
        ),
        Index("ix_movement_lines_item", "item_id", "movement_id"),
    )

    movement_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("movements.id"), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    direction: Mapped[LineDirection]
    item_id: Mapped[uuid.UUID]
    size: Mapped[str]
    qty: Mapped[int]
    assignment_id: Mapped[uuid.UUID | None]
    condition: Mapped[ReturnCondition | None]
    reason: Mapped[ExchangeReason | None]
    # As at handover; later catalog edits do not change them.
    item_name: Mapped[str]
    sku: Mapped[str]
    certificate_number: Mapped[str | None]

    item: Mapped[Item | None] = create_reference("MovementLine.item_id", "Item")


class MovementMedia(Base):
    """A signature or photo that a movement announced. `uploaded_at` is NULL until it arrives."""

    __tablename__ = "movement_media"
    __table_args__ = (
        CheckConstraint("(uploaded_at IS NULL) = (sha256 IS NULL)", name="uploaded_has_hash"),
        Index(
            "ix_movement_media_awaited",
            "movement_id",
            postgresql_where=text("uploaded_at IS NULL AND waived_at IS NULL"),
        ),
    )

    movement_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("movements.id"), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    kind: Mapped[MediaKind]
    line_id: Mapped[uuid.UUID | None]
    content_type: Mapped[str | None]
    sha256: Mapped[bytes | None]
    uploaded_at: Mapped[datetime | None]
    # When an administrator accepted that the file is missing.
    waived_at: Mapped[datetime | None]
