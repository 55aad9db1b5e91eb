"""The steps of signing in by emailed code."""

import re

from kitpoint.extensions import mail


def request_code(client, email):
    with mail.record_messages() as messages:
        client.post("/auth/code/request", json={"email": email})
    return re.search(r"\d{6}", messages[0].body)[0]


def verify_code(client, email, code):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}
