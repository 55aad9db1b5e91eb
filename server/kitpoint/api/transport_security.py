"""TLS enforcement, and trust in the reverse proxy's forwarded headers."""

from collections.abc import Iterable
from ipaddress import ip_address
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from kitpoint.schemas.base import ErrorResponse
from kitpoint.settings import Settings

# A load balancer probes each host directly, over plain HTTP.
PLAIN_HTTP_PATHS = {"/health"}
TLS_REQUIRED_ERROR = ErrorResponse(
    code="https_required",
    message="Plain HTTP is refused. Behind a TLS proxy, add its address to TRUSTED_PROXIES.",
    details={},
)


class TransportSecurity:
    """WSGI middleware, so that it covers Socket.IO as well as the routes."""

    def __init__(self, wsgi_app: WSGIApplication, settings: Settings) -> None:
        self._wsgi_app = wsgi_app
        self._settings = settings
        self._handle_proxied_request = ProxyFix(self._handle_request, x_for=1, x_proto=1)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if self._is_trusted_proxy(environ.get("REMOTE_ADDR", "")):
            return self._handle_proxied_request(environ, start_response)
        return self._handle_request(environ, start_response)

    def _is_trusted_proxy(self, remote_address: str) -> bool:
        try:
            address = ip_address(remote_address)
        except ValueError:
            return False
        return any(address in network for network in self._settings.trusted_proxies)

    def _handle_request(
        self, environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        is_encrypted = environ["wsgi.url_scheme"] in {"https", "wss"}
        is_exempt = not self._settings.require_tls or environ["PATH_INFO"] in PLAIN_HTTP_PATHS
        if is_encrypted or is_exempt:
            return self._wsgi_app(environ, start_response)
        refusal = Response(TLS_REQUIRED_ERROR.model_dump_json(), 403, mimetype="application/json")
        return refusal(environ, start_response)


def register_transport_security(app: Flask, settings: Settings) -> None:
    app.wsgi_app = TransportSecurity(app.wsgi_app, settings)  # type: ignore[method-assign]
    app.after_request(add_security_headers)


def add_security_headers(response: Response) -> Response:
    # A phone's HTTP cache is not encrypted, and would outlive an erasure.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
