"""Celery's entry point: `celery --app hutline.worker worker`."""

from celery import Celery

from hutline import create_app

app: Celery = create_app().extensions["celery"]
