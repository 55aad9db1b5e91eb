import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kitpoint.clock import get_current_time
from kitpoint.models.base import Base
from kitpoint.models.operator import Operator


class AuditEntry(Base):
    """An administrative action. It refers to people by id, so erasure never has to edit it."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index("ix_audit_entries_subject_type", text("split_part(action, '.', 1)"), "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # NULL for a command or a scheduled task.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("operators.id"), index=True)
    # "<subject type>.<past participle>", such as "device.approved".
    action: Mapped[str]
    subject_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]

    actor: Mapped[Operator | None] = relationship()
