"""A software WebAuthn authenticator with one ES256 credential."""

import hashlib
import secrets

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from fido2.cose import ES256
from fido2.utils import websafe_encode
from fido2.webauthn import (
    Aaguid,
    AttestationObject,
    AttestedCredentialData,
    AuthenticatorData,
    CollectedClientData,
)

FLAG = AuthenticatorData.FLAG


class SoftwareAuthenticator:
    def __init__(self):
        self.origin = "https://kitpoint.example.com"
        self.flags = FLAG.UP | FLAG.UV
        self.sign_count = 0
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_credential(self, options):
        public_key = ES256.from_cryptography_key(self.private_key.public_key())
        auth_data = AuthenticatorData.create(
            hashlib.sha256(options["rp"]["id"].encode()).digest(),
            self.flags | FLAG.AT,
            self.sign_count,
            AttestedCredentialData.create(Aaguid.NONE, self.credential_id, public_key),
        )
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=AttestationObject.create("none", auth_data, {}),
        )

    def create_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        auth_data = AuthenticatorData.create(
            hashlib.sha256(options["rpId"].encode()).digest(), self.flags, self.sign_count
        )
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=auth_data,
            signature=self.private_key.sign(auth_data + client_data.hash, ec.ECDSA(SHA256())),
        )

    def build_client_data(self, ceremony_type, options):
        return CollectedClientData.create(ceremony_type, options["challenge"], self.origin)

    def build_credential(self, **response):
        return {
            "id": websafe_encode(self.credential_id),
            "rawId": websafe_encode(self.credential_id),
            "type": "public-key",
            "response": {name: websafe_encode(value) for name, value in response.items()},
        }
