import enum

from sqlalchemy import CheckConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base, UuidPrimaryKey, create_search_column
from kitpoint.models.organisation import Language


class OperatorRole(enum.StrEnum):
    OPERATOR = "operator"
    ADMIN = "admin"


class Operator(UuidPrimaryKey, Base):
    __tablename__ = "operators"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_is_lowercase"),)

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[OperatorRole]
    active: Mapped[bool] = mapped_column(default=True, server_default=true())
    # NULL stands for the organisation's language.
    language: Mapped[Language | None]
    daily_email_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    search_text: Mapped[str] = create_search_column("name", "email")

    @property
    def is_admin(self) -> bool:
        return self.role == OperatorRole.ADMIN
