import uuid
from datetime import date

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base


class DailyEmailRun(Base):
    """The latest local day on which an administrator's daily email was sent or found empty."""

    __tablename__ = "daily_email_runs"

    operator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"), primary_key=True)
    day: Mapped[date]
