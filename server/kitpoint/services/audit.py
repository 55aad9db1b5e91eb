"""The log of administrative actions."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from kitpoint.extensions import db
from kitpoint.models.audit_entry import AuditEntry
from kitpoint.models.operator import Operator


def record_audit_entry(
    actor: Operator | None,
    action: str,
    subject_id: UUID | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    """Log `action`, such as "device.approved". `details` holds ids and counts, never names."""
    db.session.add(
        AuditEntry(
            actor_id=actor.id if actor else None,
            action=action,
            subject_id=subject_id,
            details=to_jsonable_python(details or {}),
        )
    )


def record_update(
    actor: Operator | None, subject_type: str, subject_id: UUID | None, new_values: dict[str, Any]
) -> None:
    """Log the result of `apply_changes`: the attribute names, but no value that may be personal."""
    if fields := [to_camel(name) for name in new_values if name != "active"]:
        role = {"role": new_values["role"]} if "role" in new_values else {}
        record_audit_entry(actor, f"{subject_type}.updated", subject_id, {"fields": fields} | role)
    if "active" in new_values:
        verb = "reactivated" if new_values["active"] else "deactivated"
        record_audit_entry(actor, f"{subject_type}.{verb}", subject_id)
