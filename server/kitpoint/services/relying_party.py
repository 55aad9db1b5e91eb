"""This server as a WebAuthn relying party, and the files that tie the apps to its domain."""

from typing import Any

from fido2.server import Fido2Server
from fido2.utils import websafe_encode
from fido2.webauthn import PublicKeyCredentialRpEntity

from kitpoint.errors import ConflictError
from kitpoint.settings import get_settings


def create_fido_server() -> Fido2Server:
    domain = get_settings().passkey_domain
    if domain is None:
        raise ConflictError("passkeys_unavailable", "PASSKEY_DOMAIN is not set.")
    relying_party = PublicKeyCredentialRpEntity(name="Kitpoint", id=domain)
    return Fido2Server(relying_party, verify_origin=is_allowed_origin)


def is_allowed_origin(origin: str) -> bool:
    """iOS reports the domain as the origin; Android reports the app's signing certificate."""
    settings = get_settings()
    android_origins = [
        f"android:apk-key-hash:{websafe_encode(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return origin in [
        f"https://{settings.passkey_domain}",
        *android_origins,
        *settings.passkey_extra_origins,
    ]


def build_apple_association() -> dict[str, Any]:
    return {"webcredentials": {"apps": get_settings().apple_app_ids}}


def build_android_asset_links() -> list[dict[str, Any]]:
    settings = get_settings()
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
