"""Adding passkeys and signing in with them.

fido2 verifies a response against a challenge. Making the challenge single-use and checking the
signature counter are done here.
"""

import struct
from datetime import timedelta
from typing import Any
from uuid import UUID

from fido2.utils import websafe_encode
from fido2.webauthn import (
    AttestedCredentialData,
    AuthenticationResponse,
    PublicKeyCredentialUserEntity,
    RegistrationResponse,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from sqlalchemy import delete, select

from kitpoint.clock import get_current_time
from kitpoint.errors import NotFoundError, UnauthorizedError, UnprocessableError
from kitpoint.extensions import db
from kitpoint.models.authentication import Passkey, PasskeyChallenge
from kitpoint.models.operator import Operator
from kitpoint.schemas.base import PageQuery
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import get_record
from kitpoint.services.relying_party import create_fido_server
from kitpoint.services.sessions import SignIn, start_session
from kitpoint.transactions import commit_transaction

CHALLENGE_LIFETIME = timedelta(minutes=5)
USER_VERIFICATION = UserVerificationRequirement.REQUIRED
# fido2 has no exception type of its own; its parsers and checks raise these.
INVALID_CREDENTIAL_ERRORS = (
    AssertionError,
    AttributeError,
    LookupError,
    RuntimeError,
    TypeError,
    ValueError,
    struct.error,
)


def list_passkeys(operator: Operator, query: PageQuery) -> PageResult[Passkey]:
    statement = select(Passkey).where(Passkey.operator_id == operator.id)
    return paginate(statement, query, Passkey.created_at, Passkey.id)


def begin_registration(operator: Operator) -> dict[str, Any]:
    stored_credentials = db.session.scalars(
        select(Passkey.credential_data).where(Passkey.operator_id == operator.id)
    )
    options, state = create_fido_server().register_begin(
        PublicKeyCredentialUserEntity(
            id=operator.id.bytes, name=operator.email, display_name=operator.name
        ),
        [AttestedCredentialData(data) for data in stored_credentials],
        resident_key_requirement=ResidentKeyRequirement.REQUIRED,
        user_verification=USER_VERIFICATION,
    )
    store_challenge(state["challenge"], operator.id)
    return dict(options.public_key)


def add_passkey(operator: Operator, name: str, credential: dict[str, Any]) -> Passkey:
    server = create_fido_server()
    try:
        registration = RegistrationResponse.from_dict(credential)
        state = consume_challenge(registration.response.client_data.challenge, operator.id)
        auth_data = server.register_complete(state, registration)
    except INVALID_CREDENTIAL_ERRORS:
        raise UnprocessableError("passkey_rejected", "The credential is not valid.") from None
    assert auth_data.credential_data is not None
    passkey = Passkey(
        operator_id=operator.id,
        name=name,
        credential_id=auth_data.credential_data.credential_id,
        credential_data=bytes(auth_data.credential_data),
        sign_count=auth_data.counter,
    )
    db.session.add(passkey)
    db.session.flush()
    record_audit_entry(operator, "operator.passkey_added", operator.id)
    return passkey


def remove_passkey(operator: Operator, passkey_id: UUID) -> None:
    passkey = get_record(Passkey, passkey_id, for_update=True)
    if passkey.operator_id != operator.id:
        raise NotFoundError("Passkey")
    db.session.delete(passkey)
    record_audit_entry(operator, "operator.passkey_removed", operator.id)


def begin_sign_in() -> dict[str, Any]:
    options, state = create_fido_server().authenticate_begin(user_verification=USER_VERIFICATION)
    store_challenge(state["challenge"], None)
    return dict(options.public_key)


def sign_in_with_passkey(credential: dict[str, Any]) -> SignIn:
    try:
        passkey = verify_assertion(AuthenticationResponse.from_dict(credential))
    except INVALID_CREDENTIAL_ERRORS:
        raise UnauthorizedError("passkey_rejected", "The assertion is not valid.") from None
    passkey.last_used_at = get_current_time()
    return start_session(passkey.operator)


def verify_assertion(assertion: AuthenticationResponse) -> Passkey:
    server = create_fido_server()
    state = consume_challenge(assertion.response.client_data.challenge, None)
    passkey = db.session.scalar(
        select(Passkey).where(Passkey.credential_id == assertion.raw_id).with_for_update()
    )
    if passkey is None:
        raise ValueError("Unknown credential id.")
    server.authenticate_complete(
        state, [AttestedCredentialData(passkey.credential_data)], assertion
    )
    # A synced passkey always reports 0. Otherwise a counter that does not rise means a clone.
    sign_count = assertion.response.authenticator_data.counter
    if passkey.sign_count > 0 and sign_count <= passkey.sign_count:
        raise ValueError("The signature counter did not increase.")
    passkey.sign_count = sign_count
    return passkey


def store_challenge(challenge: str, operator_id: UUID | None) -> None:
    expires_at = get_current_time() + CHALLENGE_LIFETIME
    db.session.add(
        PasskeyChallenge(challenge=challenge, operator_id=operator_id, expires_at=expires_at)
    )


def consume_challenge(challenge: bytes, operator_id: UUID | None) -> dict[str, Any]:
    """Delete the stored `challenge`, even if verification then fails, and return fido2's state."""
    stored_challenge = db.session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.challenge == websafe_encode(challenge),
            PasskeyChallenge.operator_id == operator_id,
            PasskeyChallenge.expires_at > get_current_time(),
        )
        .returning(PasskeyChallenge.challenge)
    )
    if stored_challenge is None:
        raise ValueError("The challenge is unknown, used or expired.")
    commit_transaction()
    return {"challenge": stored_challenge, "user_verification": USER_VERIFICATION}
