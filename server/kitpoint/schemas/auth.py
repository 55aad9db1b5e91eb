from kitpoint.schemas.base import Code, Schema
from kitpoint.schemas.operators import Email, OperatorResponse


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: Code


class RefreshResponse(Schema):
    access_token: str
    operator: OperatorResponse


class SignInResponse(RefreshResponse):
    refresh_token: str
