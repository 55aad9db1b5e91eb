import enum
import uuid

from sqlalchemy import CheckConstraint, func, true
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base


class Language(enum.StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    BRAZILIAN_PORTUGUESE = "pt-BR"


class Organisation(Base):
    """The single row of site-wide settings, inserted by the initial migration."""

    __tablename__ = "organisation"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, server_default="1")
    server_id: Mapped[uuid.UUID] = mapped_column(server_default=func.gen_random_uuid())
    name: Mapped[str] = mapped_column(server_default="Kitpoint")
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    language: Mapped[Language] = mapped_column(server_default=Language.ENGLISH.value)
    declaration_text: Mapped[str] = mapped_column(
        server_default=(
            "I received the equipment listed above in good condition and was shown how to use it."
            " I will wear it as instructed, look after it, and report any damage or loss."
        )
    )
    return_declaration_text: Mapped[str] = mapped_column(
        server_default="I confirm that the equipment listed above and its condition are correct."
    )
    consent_text: Mapped[str] = mapped_column(
        server_default=(
            "I agree that my employer stores my photo and a face template, only to identify me"
            " when I collect or return protective equipment. This is voluntary: I can get my"
            " equipment without it. I can withdraw this consent at any time, and my photo and"
            " template are then erased."
        )
    )
    face_matching_enabled: Mapped[bool] = mapped_column(server_default=true())
