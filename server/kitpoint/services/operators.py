"""Operator accounts."""

from uuid import UUID

from sqlalchemy import delete, select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.authentication import SignInCode
from kitpoint.models.operator import Operator, OperatorRole
from kitpoint.schemas.operators import OperatorCreate, OperatorQuery, OperatorUpdate
from kitpoint.services.audit import record_audit_entry, record_update
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import apply_changes, get_record
from kitpoint.services.search import build_search_filter
from kitpoint.services.sessions import end_all_sessions


def list_operators(query: OperatorQuery) -> PageResult[Operator]:
    statement = select(Operator).where(build_search_filter(query.q, Operator.search_text))
    if query.active is not None:
        statement = statement.where(Operator.active == query.active)
    return paginate(statement, query, Operator.search_text, Operator.id)


def find_operator_by_email(email: str) -> Operator | None:
    return db.session.scalar(select(Operator).where(Operator.email == email))


def create_operator(actor: Operator | None, fields: OperatorCreate) -> Operator:
    operator = Operator(**fields.model_dump(by_alias=False))
    db.session.add(operator)
    db.session.flush()
    record_audit_entry(actor, "operator.created", operator.id, {"role": operator.role})
    return operator


def update_operator(actor: Operator, operator_id: UUID, update: OperatorUpdate) -> Operator:
    admin_ids = lock_active_admins()
    operator = get_record(Operator, operator_id, for_update=True)
    new_values = apply_changes(operator, update.get_changes())
    if admin_ids == [operator.id] and not (operator.active and operator.is_admin):
        raise ConflictError("last_admin", "The last active administrator must stay one.")
    if not operator.active:
        # Enabling the account again must not revive its old tokens.
        end_all_sessions(operator)
    if "email" in new_values:
        db.session.execute(delete(SignInCode).where(SignInCode.operator_id == operator.id))
    record_update(actor, "operator", operator.id, new_values)
    return operator


def lock_active_admins() -> list[UUID]:
    """Serialise changes to administrators, so that two cannot demote each other at once."""
    return list(
        db.session.scalars(
            select(Operator.id)
            .where(Operator.active, Operator.role == OperatorRole.ADMIN)
            .order_by(Operator.id)
            .with_for_update(key_share=True)
        )
    )
