"""Entry point of `celery --app kitpoint.worker`."""

from kitpoint import create_app

celery = create_app().extensions["celery"]
