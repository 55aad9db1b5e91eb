"""Columns and tables that let a device fetch only the rows changed since its last sync."""

import uuid

from sqlalchemy import BigInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Base


class ChangeTracked:
    """Mixin for a table in the device snapshot.

    The `track_change` trigger sets `change_txid` to the id of the writing transaction, so bulk
    statements are tracked as well as ORM writes. A migration attaches the trigger to each table.
    """

    change_txid: Mapped[int] = mapped_column(
        BigInteger, server_default=text("0"), index=True, deferred=True
    )


class RequirementTombstone(ChangeTracked, Base):
    """The id of a deleted requirement, inserted by the `record_tombstone` trigger."""

    __tablename__ = "requirement_tombstones"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
