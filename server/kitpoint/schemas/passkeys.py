from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from kitpoint.schemas.base import Name, Schema


class PasskeyOptionsResponse(Schema):
    public_key: dict[str, Any] = Field(description="WebAuthn creation or request options")


class PasskeyAssertion(Schema):
    credential: dict[str, Any] = Field(description="A WebAuthn AuthenticationResponseJSON")


class PasskeyCreate(Schema):
    name: Name
    credential: dict[str, Any] = Field(description="A WebAuthn RegistrationResponseJSON")


class PasskeyResponse(Schema):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
