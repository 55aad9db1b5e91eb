from uuid import UUID

from flask import Blueprint, Response, jsonify

from kitpoint.api.access import Access
from kitpoint.api.rate_limits import check_address_limit
from kitpoint.api.routing import route
from kitpoint.schemas.auth import SignInResponse
from kitpoint.schemas.base import Page, PageQuery
from kitpoint.schemas.passkeys import (
    PasskeyAssertion,
    PasskeyCreate,
    PasskeyOptionsResponse,
    PasskeyResponse,
)
from kitpoint.services import passkeys, relying_party
from kitpoint.services.callers import Caller

blueprint = Blueprint("passkeys", __name__)

JSON_FILE = ("application/json",)


@route(blueprint, "POST", "/auth/passkey/options", Access.PUBLIC)
def begin_passkey_sign_in() -> PasskeyOptionsResponse:
    check_address_limit()
    return PasskeyOptionsResponse(public_key=passkeys.begin_sign_in())


@route(blueprint, "POST", "/auth/passkey/verify", Access.PUBLIC)
def verify_passkey(body: PasskeyAssertion) -> SignInResponse:
    """Exchange an assertion for tokens. Errors: 401 `passkey_rejected`, 403 `account_disabled`."""
    check_address_limit()
    return SignInResponse.model_validate(passkeys.sign_in_with_passkey(body.credential))


@route(blueprint, "GET", "/passkeys", Access.SIGNED_IN)
def list_passkeys(query: PageQuery, caller: Caller) -> Page[PasskeyResponse]:
    return Page[PasskeyResponse].model_validate(passkeys.list_passkeys(caller.operator, query))


@route(blueprint, "POST", "/passkeys/options", Access.SIGNED_IN)
def begin_passkey_registration(caller: Caller) -> PasskeyOptionsResponse:
    return PasskeyOptionsResponse(public_key=passkeys.begin_registration(caller.operator))


@route(blueprint, "POST", "/passkeys", Access.SIGNED_IN, status=201)
def add_passkey(body: PasskeyCreate, caller: Caller) -> PasskeyResponse:
    passkey = passkeys.add_passkey(caller.operator, body.name, body.credential)
    return PasskeyResponse.model_validate(passkey)


@route(blueprint, "DELETE", "/passkeys/<passkey_id>", Access.SIGNED_IN, status=204)
def remove_passkey(passkey_id: UUID, caller: Caller) -> None:
    passkeys.remove_passkey(caller.operator, passkey_id)


@route(
    blueprint, "GET", "/.well-known/apple-app-site-association", Access.PUBLIC, file_types=JSON_FILE
)
def get_apple_association() -> Response:
    return jsonify(relying_party.build_apple_association())


@route(blueprint, "GET", "/.well-known/assetlinks.json", Access.PUBLIC, file_types=JSON_FILE)
def get_android_asset_links() -> Response:
    return jsonify(relying_party.build_android_asset_links())
