"""Kitpoint's server."""

from kitpoint.app import create_app

__all__ = ["create_app"]
