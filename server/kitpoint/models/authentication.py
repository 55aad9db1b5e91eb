import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kitpoint.clock import get_current_time
from kitpoint.models.base import Base, UuidPrimaryKey
from kitpoint.models.operator import Operator


class SignInCode(Base):
    """The one outstanding emailed code of an operator."""

    __tablename__ = "sign_in_codes"

    operator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class OperatorSession(UuidPrimaryKey, Base):
    """A sign-in. Its tokens are valid only while this row exists."""

    __tablename__ = "operator_sessions"

    operator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"), index=True)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    operator: Mapped[Operator] = relationship(lazy="joined", innerjoin=True)


class Passkey(UuidPrimaryKey, Base):
    __tablename__ = "passkeys"

    operator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("operators.id"), index=True)
    name: Mapped[str]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    # WebAuthn attested credential data, which holds the public key.
    credential_data: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime | None]

    operator: Mapped[Operator] = relationship()


class PasskeyChallenge(UuidPrimaryKey, Base):
    """A single-use WebAuthn challenge. `operator_id` is set for a registration only."""

    __tablename__ = "passkey_challenges"

    operator_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("operators.id"))
    challenge: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
