"""Tells connected apps which resource changed. Delivery is best-effort."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO

from kitpoint.services.callers import Caller
from kitpoint.transactions import run_after_commit

type Resource = Literal[
    "device",
    "stock",
    "employees",
    "assignments",
    "catalog",
    "requirements",
    "organisation",
    "movements",
    "points",
]

ADMIN_ROOM = "admins"
SITE_ROOM = "site"
# A burst of movements then costs a few events a second, not three for each.
MERGE_INTERVAL_SECONDS = 0.2


def get_point_room(point_id: UUID) -> str:
    return f"point:{point_id}"


def get_device_room(device_id: UUID) -> str:
    return f"device:{device_id}"


def list_subscribed_rooms(caller: Caller) -> list[str]:
    """A device in any status subscribes: it needs its approval event, and no event holds data."""
    rooms = [ADMIN_ROOM] if caller.is_admin else []
    if device := caller.device:
        rooms += [SITE_ROOM, get_point_room(device.point_id), get_device_room(device.id)]
    return rooms


@dataclass(frozen=True)
class Change:
    resource: Resource
    point_id: UUID | None = None
    device_id: UUID | None = None

    def get_rooms(self) -> list[str]:
        rooms = []
        if self.point_id:
            rooms.append(get_point_room(self.point_id))
        if self.device_id:
            rooms.append(get_device_room(self.device_id))
        return [ADMIN_ROOM, *(rooms or [SITE_ROOM])]


class ChangePublisher:
    """Emits from a background thread, so that a request never waits for the Redis server."""

    def __init__(self, socketio: SocketIO) -> None:
        self._socketio = socketio
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="change-publisher")
        self._lock = threading.Lock()
        self._queued_changes: list[Change] = []

    def submit(self, change: Change) -> None:
        # Equal changes are merged, which also bounds the queue while the Redis server is down.
        with self._lock:
            if not self._queued_changes:
                self._executor.submit(self._emit_queued)
            if change not in self._queued_changes:
                self._queued_changes.append(change)

    def _emit_queued(self) -> None:
        time.sleep(MERGE_INTERVAL_SECONDS)
        with self._lock:
            changes, self._queued_changes = self._queued_changes, []
        for change in changes:
            self.emit(change)

    def emit(self, change: Change) -> None:
        self._socketio.emit("changed", {"resource": change.resource}, to=change.get_rooms())


def publish_change(
    resource: Resource, *, point_id: UUID | None = None, device_id: UUID | None = None
) -> None:
    """After the commit, notify administrators and the devices of `point_id` or `device_id`.

    With neither id, every connected app is notified.
    """
    publisher: ChangePublisher = current_app.extensions["change_publisher"]
    run_after_commit(lambda: publisher.submit(Change(resource, point_id, device_id)))
