"""Sign-in by a one-time code sent by email."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kitpoint.clock import get_current_time
from kitpoint.errors import UnauthorizedError
from kitpoint.extensions import db
from kitpoint.models.authentication import SignInCode
from kitpoint.models.operator import Operator
from kitpoint.services.mail import send_mail
from kitpoint.services.operators import find_operator_by_email
from kitpoint.services.organisation import get_operator_language
from kitpoint.services.sessions import SignIn, start_session
from kitpoint.services.translations import translate
from kitpoint.settings import get_settings
from kitpoint.transactions import commit_transaction

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def send_sign_in_code(email: str) -> None:
    """Replace the code of the operator with `email` and mail it. An unknown email is ignored."""
    operator = find_operator_by_email(email)
    if operator is None:
        return
    language = get_operator_language(operator)
    code = issue_code(operator.id)
    commit_transaction()
    send_mail(
        email,
        translate("sign_in.subject", language, code=code),
        translate("sign_in.body", language, code=code, minutes=CODE_LIFETIME_MINUTES),
    )


def issue_code(operator_id: UUID) -> str:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    columns = {
        "code_hash": hash_code(operator_id, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(operator_id=operator_id, **columns)
        .on_conflict_do_update(index_elements=[SignInCode.operator_id], set_=columns)
    )
    return code


def sign_in_with_code(email: str, code: str) -> SignIn:
    # The row lock makes concurrent guesses count one by one.
    stored_code = db.session.scalar(
        select(SignInCode)
        .join(Operator)
        .where(
            Operator.email == email,
            SignInCode.expires_at > get_current_time(),
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .with_for_update(of=SignInCode)
    )
    wrong_code_error = UnauthorizedError("wrong_code", "The code is wrong, used or expired.")
    if stored_code is None:
        raise wrong_code_error
    if not hmac.compare_digest(stored_code.code_hash, hash_code(stored_code.operator_id, code)):
        stored_code.failed_attempt_count += 1
        commit_transaction()
        raise wrong_code_error
    db.session.delete(stored_code)
    return start_session(db.session.get_one(Operator, stored_code.operator_id))


def hash_code(operator_id: UUID, code: str) -> str:
    # A keyed hash, because a million plain hashes are quickly tried against a database dump.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{operator_id}:{code}".encode(), "sha256").hexdigest()
