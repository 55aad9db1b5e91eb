"""The Overview's findings, derived from other tables by `services/overview/findings.py`.

The tables have no foreign keys, so that refreshing them never locks a row that a movement needs.
"""

import enum
import uuid
from datetime import date, datetime

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.assignment import Assignment
from kitpoint.models.base import Base
from kitpoint.models.employee import Employee


class AssignmentFlag(enum.StrEnum):
    OVERDUE = "overdue"
    DUE_SOON = "due_soon"
    OUTSTANDING = "outstanding"


class FlaggedAssignment(Base):
    __tablename__ = "overview_flagged_assignments"
    __table_args__ = (
        Index("ix_overview_flagged_assignments_flag", "flag", "due_at", "assignment_id"),
    )

    assignment_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    flag: Mapped[AssignmentFlag]
    employee_id: Mapped[uuid.UUID] = mapped_column(index=True)
    point_id: Mapped[uuid.UUID]
    due_at: Mapped[datetime]


class KitGap(Base):
    """A requirement that an active employee does not meet. `held_qty` includes overdue items."""

    __tablename__ = "overview_kit_gaps"
    __table_args__ = (Index(None, "department_key", "employee_id"),)

    employee_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    item_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    department_key: Mapped[str]
    required_qty: Mapped[int]
    held_qty: Mapped[int]


class FindingsDay(Base):
    """The one calendar day for which the findings hold."""

    __tablename__ = "overview_days"

    day: Mapped[date] = mapped_column(primary_key=True)
    time_zone: Mapped[str] = mapped_column(primary_key=True)


class FindingsInvalidation(Base):
    """Inserted by a trigger whenever something that the findings depend on changes."""

    __tablename__ = "overview_invalidations"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # NULL stands for every employee.
    employee_id: Mapped[uuid.UUID | None]


# These let the Overview count issued items and active employees without reading the tables.
Index(
    "ix_assignments_issued_at",
    Assignment.issued_at,
    Assignment.id,
    postgresql_include=["issued_qty", "point_id", "status"],
)
Index(
    "ix_employees_active_department",
    Employee.department_key,
    Employee.department,
    postgresql_where=text("active"),
)
