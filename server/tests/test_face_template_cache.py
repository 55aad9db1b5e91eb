"""Each TemplateCache here stands for the cache of another worker process."""

import numpy as np
from sqlalchemy import text, update

from kitpoint.extensions import db
from kitpoint.models.face import FaceTemplate
from kitpoint.services.faces.encoder import EMBEDDING_SIZE
from kitpoint.services.faces.templates import TemplateCache, store_template
from tests.support.faces import create_employee_with_template

UNIT_VECTORS = np.eye(EMBEDDING_SIZE, dtype=np.float32)


def create_warm_cache():
    cache = TemplateCache()
    cache.get_current_matrix()
    return cache


def get_vector_indices(cache):
    matrix = cache.get_current_matrix()
    return dict(zip(matrix.employee_ids, matrix.embeddings.argmax(axis=1), strict=True))


def test_unchanged_templates_are_not_loaded_again():
    create_employee_with_template()
    cache = TemplateCache()

    assert cache.get_current_matrix() is cache.get_current_matrix()


def test_cache_sees_a_later_enrolment():
    first = create_employee_with_template(UNIT_VECTORS[1])
    cache = create_warm_cache()

    second = create_employee_with_template(UNIT_VECTORS[2])

    assert get_vector_indices(cache) == {first.id: 1, second.id: 2}


def test_cache_replaces_the_template_of_a_new_enrolment():
    employee = create_employee_with_template(UNIT_VECTORS[1])
    cache = create_warm_cache()

    store_template(employee.id, UNIT_VECTORS[2], b"jpeg")

    assert cache.get_current_matrix().employee_ids == [employee.id]
    assert get_vector_indices(cache) == {employee.id: 2}


def test_cache_drops_the_face_of_an_erased_employee(admin_client):
    erased = create_employee_with_template(UNIT_VECTORS[1])
    kept = create_employee_with_template(UNIT_VECTORS[2])
    cache = create_warm_cache()

    admin_client.delete(f"/employees/{erased.id}")

    assert get_vector_indices(cache) == {kept.id: 2}


def test_cache_reloads_when_a_restored_database_reuses_a_change_id():
    empty_tables = text("TRUNCATE face_templates, face_template_changes RESTART IDENTITY")
    db.session.execute(empty_tables)
    create_employee_with_template(UNIT_VECTORS[1])
    cache = create_warm_cache()

    db.session.execute(empty_tables)
    restored = create_employee_with_template(UNIT_VECTORS[2])

    assert get_vector_indices(cache) == {restored.id: 2}


def test_template_of_another_model_is_not_searched():
    create_employee_with_template()
    db.session.execute(update(FaceTemplate).values(model_name="another_model"))

    assert TemplateCache().get_current_matrix().employee_ids == []
