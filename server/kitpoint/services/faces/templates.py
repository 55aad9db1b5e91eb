"""Stored face templates, and the in-memory matrix of them that each process searches."""

import threading
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import compress
from typing import NamedTuple
from uuid import UUID

import numpy as np
from flask import current_app
from sqlalchemy import ColumnElement, delete, insert, select, text

from kitpoint.extensions import db
from kitpoint.models.face import FaceTemplate, FaceTemplateChange
from kitpoint.services.faces.encoder import EMBEDDING_SIZE, MODEL_NAME
from kitpoint.services.faces.scoring import Vector, normalise_vector

STORED_DTYPE = "<f4"
ROWS_PER_FETCH = 1_000


class CacheVersion(NamedTuple):
    change_id: int
    random_value: UUID


@dataclass(frozen=True)
class TemplateMatrix:
    """Row i of `embeddings` belongs to `employee_ids[i]`. Threads share it, so it never changes."""

    employee_ids: list[UUID]
    embeddings: Vector


class TemplateCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._version: CacheVersion | None = None
        self._matrix = TemplateMatrix([], np.empty((0, EMBEDDING_SIZE), np.float32))

    def get_current_matrix(self) -> TemplateMatrix:
        """Check the change log with one query, and load only the templates changed since."""
        with self._lock:
            changes = _list_changes_from(self._version) if self._version else []
            if not changes or _get_version(changes[0]) != self._version:
                self._reload()
            elif len(changes) > 1:
                self._apply_changes(changes[1:])
            return self._matrix

    def _reload(self) -> None:
        # The version is read first: a change between the two queries is then applied again later.
        last_change = db.session.scalar(
            select(FaceTemplateChange).order_by(FaceTemplateChange.id.desc()).limit(1)
        )
        self._matrix = _load_matrix()
        self._version = _get_version(last_change) if last_change else None

    def _apply_changes(self, changes: Sequence[FaceTemplateChange]) -> None:
        changed_ids = {change.employee_id for change in changes}
        logged_ids = select(FaceTemplateChange.employee_id).where(
            FaceTemplateChange.id.between(changes[0].id, changes[-1].id)
        )
        changed = _load_matrix(FaceTemplate.employee_id.in_(logged_ids))
        is_kept = [employee_id not in changed_ids for employee_id in self._matrix.employee_ids]
        self._matrix = TemplateMatrix(
            [*compress(self._matrix.employee_ids, is_kept), *changed.employee_ids],
            np.vstack([self._matrix.embeddings[np.array(is_kept, bool)], changed.embeddings]),
        )
        self._version = _get_version(changes[-1])


def get_template_matrix() -> TemplateMatrix:
    cache: TemplateCache = current_app.extensions.setdefault("template_cache", TemplateCache())
    return cache.get_current_matrix()


def store_template(employee_id: UUID, embedding: Vector, reference_jpeg: bytes) -> None:
    db.session.merge(
        FaceTemplate(
            employee_id=employee_id,
            model_name=MODEL_NAME,
            embedding=normalise_vector(embedding).astype(STORED_DTYPE).tobytes(),
            reference_jpeg=reference_jpeg,
        )
    )
    _log_change(employee_id)


def delete_template(employee_id: UUID) -> None:
    db.session.execute(delete(FaceTemplate).where(FaceTemplate.employee_id == employee_id))
    _log_change(employee_id)


def _log_change(employee_id: UUID) -> None:
    # Writers are serialised until they commit, so ids are in commit order and no cache skips one.
    # This lock mode does not block readers.
    db.session.execute(text("LOCK TABLE face_template_changes IN EXCLUSIVE MODE"))
    db.session.execute(insert(FaceTemplateChange).values(employee_id=employee_id))


def _get_version(change: FaceTemplateChange) -> CacheVersion:
    return CacheVersion(change.id, change.version)


def _list_changes_from(version: CacheVersion) -> Sequence[FaceTemplateChange]:
    return db.session.scalars(
        select(FaceTemplateChange)
        .where(FaceTemplateChange.id >= version.change_id)
        .order_by(FaceTemplateChange.id)
    ).all()


def _load_matrix(*conditions: ColumnElement[bool]) -> TemplateMatrix:
    statement = select(FaceTemplate.employee_id, FaceTemplate.embedding).where(
        # Embeddings of different models are not comparable.
        FaceTemplate.model_name == MODEL_NAME,
        *conditions,
    )
    employee_ids = []
    embedding_bytes = bytearray()
    # Fetched at once, the rows would take twice the matrix's memory, which the process then keeps.
    for row in db.session.execute(statement.execution_options(yield_per=ROWS_PER_FETCH)):
        employee_ids.append(row.employee_id)
        embedding_bytes += row.embedding
    values = np.frombuffer(embedding_bytes, STORED_DTYPE)
    return TemplateMatrix(employee_ids, values.reshape(-1, EMBEDDING_SIZE))
