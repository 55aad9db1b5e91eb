from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.rate_limits import check_address_limit, check_email_limit
from kitpoint.api.routing import route
from kitpoint.schemas.auth import CodeRequest, CodeVerification, RefreshResponse, SignInResponse
from kitpoint.schemas.operators import OperatorResponse
from kitpoint.services import sessions, sign_in_codes
from kitpoint.services.callers import Caller
from kitpoint.tasks.auth import send_sign_in_code

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@route(blueprint, "POST", "/code/request", Access.PUBLIC, status=202)
def request_code(body: CodeRequest) -> None:
    """Email a one-time code. The reply is the same for known and unknown emails."""
    check_address_limit()
    check_email_limit(body.email)
    send_sign_in_code.delay(body.email)


@route(blueprint, "POST", "/code/verify", Access.PUBLIC)
def verify_code(body: CodeVerification) -> SignInResponse:
    """Exchange a code for tokens. Errors: 401 `wrong_code`, 403 `account_disabled`."""
    check_address_limit()
    return SignInResponse.model_validate(sign_in_codes.sign_in_with_code(body.email, body.code))


@route(blueprint, "POST", "/refresh", Access.REFRESH_TOKEN)
def refresh_session(caller: Caller) -> RefreshResponse:
    return RefreshResponse(
        access_token=sessions.refresh_session(caller.session),
        operator=OperatorResponse.model_validate(caller.operator),
    )


@route(blueprint, "POST", "/signout", Access.REFRESH_TOKEN, status=204)
def sign_out(caller: Caller) -> None:
    sessions.end_session(caller.session)
