"""Biometric data. Its images are columns, not files, so that one commit stores or erases it all."""

import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kitpoint.models.base import Base, UuidPrimaryKey
from kitpoint.models.operator import Operator


class FaceTemplate(Base):
    __tablename__ = "face_templates"

    employee_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("employees.id"), primary_key=True)
    model_name: Mapped[str]
    # A unit vector of little-endian float32 values.
    embedding: Mapped[bytes]
    reference_jpeg: Mapped[bytes]


class FaceTemplateChange(Base):
    """A log of enrolments and erasures. Its last row is the version of every worker's cache."""

    __tablename__ = "face_template_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Random, because ids repeat after a database restore.
    version: Mapped[uuid.UUID] = mapped_column(server_default=text("gen_random_uuid()"))
    employee_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("employees.id"))


class FaceConsent(UuidPrimaryKey, Base):
    """A signed consent. It outlives the face as evidence, until the employee is erased."""

    __tablename__ = "face_consents"
    __table_args__ = (
        Index(
            "uq_face_consents_current",
            "employee_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    employee_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("employees.id"), index=True)
    consent_text: Mapped[str]
    signature_png: Mapped[bytes]
    signed_at: Mapped[datetime]
    recorded_by_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"))
    ended_at: Mapped[datetime | None]

    recorded_by: Mapped[Operator] = relationship()
