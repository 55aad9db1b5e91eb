"""The calibrated match score. docs/face-matching-and-privacy.md explains the constants."""

import numpy as np
from numpy.typing import NDArray

MATCH_THRESHOLD = 0.80
AMBIGUITY_MARGIN = 0.03

MAX_DISTANCE_THRESHOLD = 0.045
MIN_DISTANCE_THRESHOLD = 1e-6
COHORT_SIZE = 5
COHORT_FACTOR = 0.6

type Vector = NDArray[np.float32]


def normalise_vector(vector: Vector) -> Vector:
    return (vector / np.linalg.norm(vector)).astype(np.float32)


def compute_distances(probe: Vector, unit_templates: Vector) -> Vector:
    """Return the cosine distance from `probe` to each row of `unit_templates`."""
    return 1 - unit_templates @ normalise_vector(probe)


def compute_scores(distances: Vector) -> Vector:
    """Map distances to scores in [0, 1]; the distance threshold maps to MATCH_THRESHOLD."""
    threshold = _compute_distance_threshold(distances)
    scores: Vector = np.clip(1 - (1 - MATCH_THRESHOLD) * distances / threshold, 0, 1)
    return scores


def select_candidate_indices(scores: Vector) -> list[int]:
    """Return the best match and those within AMBIGUITY_MARGIN of it, best first."""
    if scores.size == 0 or scores.max() < MATCH_THRESHOLD:
        return []
    indices = np.flatnonzero(scores >= scores.max() - AMBIGUITY_MARGIN)
    return sorted((int(index) for index in indices), key=lambda index: -scores[index])


def _compute_distance_threshold(distances: Vector) -> float:
    if distances.size <= COHORT_SIZE:
        return MAX_DISTANCE_THRESHOLD
    nearest = np.sort(np.partition(distances, COHORT_SIZE)[: COHORT_SIZE + 1])
    threshold = COHORT_FACTOR * nearest[1:].mean()
    return float(np.clip(threshold, MIN_DISTANCE_THRESHOLD, MAX_DISTANCE_THRESHOLD))
