"""The declarative base, and the columns that several tables share."""

import enum
import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import Computed, DateTime, Enum, MetaData, Text, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column

from kitpoint.clock import get_current_time


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[datetime]: ARRAY(DateTime(timezone=True)),
        dict[str, Any]: JSONB(none_as_null=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class UuidPrimaryKey:
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)


class Activatable:
    """An `active` flag with its history, so that a late upload is judged at its handover time."""

    active: Mapped[bool] = mapped_column(default=True, server_default=true())
    deactivated_at: Mapped[datetime | None]
    active_toggled_at: Mapped[list[datetime]] = mapped_column(default=list, server_default="{}")

    def set_active(self, active: bool) -> None:
        if active == self.active:
            return
        now = get_current_time()
        self.active = active
        self.deactivated_at = None if active else now
        self.active_toggled_at = [*self.active_toggled_at, now]

    def was_active_at(self, instant: datetime) -> bool:
        later_toggle_count = sum(toggled_at > instant for toggled_at in self.active_toggled_at)
        return self.active if later_toggle_count % 2 == 0 else not self.active


def create_search_column(*column_names: str) -> MappedColumn[str]:
    """Return a generated column of `column_names`, lower-cased and without accents.

    The initial migration defines the SQL function `fold_text`.
    """
    joined_columns = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    return mapped_column(Text, Computed(f"fold_text({joined_columns})", persisted=True))
