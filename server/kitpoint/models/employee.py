from datetime import datetime

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from kitpoint.models.base import Activatable, Base, UuidPrimaryKey, create_search_column
from kitpoint.models.change_tracking import ChangeTracked


def build_department_key(department: str) -> str:
    """Return the form in which departments are compared."""
    return " ".join(department.split()).casefold()


class Employee(UuidPrimaryKey, Activatable, ChangeTracked, Base):
    """A person who receives equipment. After erasure, only the id remains for movements to cite."""

    __tablename__ = "employees"
    __table_args__ = (
        CheckConstraint(
            "deleted_at IS NOT NULL OR (badge_no IS NOT NULL AND name IS NOT NULL)",
            name="identified_until_deleted",
        ),
        CheckConstraint(
            "deleted_at IS NULL"
            " OR (num_nonnulls(badge_no, name, face_consent_at) = 0 AND NOT active)",
            name="anonymous_once_deleted",
        ),
        Index("ix_employees_search_text", "search_text", "id"),
        Index(
            "ix_employees_search_trigrams",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(
            "ix_employees_media_not_erased",
            "id",
            postgresql_where=text("deleted_at IS NOT NULL AND media_erased_at IS NULL"),
        ),
    )

    badge_no: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    department: Mapped[str] = mapped_column(default="", server_default="")
    # Follows `department` on instances; a bulk statement must supply it.
    department_key: Mapped[str] = mapped_column(default="", server_default="", index=True)
    # Set exactly while the employee has a face template.
    face_consent_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    media_erased_at: Mapped[datetime | None]
    search_text: Mapped[str] = create_search_column("name", "badge_no", "department")

    @property
    def has_face(self) -> bool:
        return self.face_consent_at is not None

    @validates("department")
    def _update_department_key(self, _name: str, department: str) -> str:
        self.department_key = build_department_key(department)
        return department
