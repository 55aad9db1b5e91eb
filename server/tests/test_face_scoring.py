import numpy as np
import pytest

from kitpoint.services.faces.scoring import compute_scores, select_candidate_indices


def compute_best_score(distances):
    return compute_scores(np.array(distances, np.float32)).max()


def test_fewer_than_six_templates_use_the_fixed_threshold():
    assert compute_best_score([0.045, 0.05, 0.05, 0.05, 0.05]) == pytest.approx(0.8)


def test_threshold_follows_the_mean_distance_of_ranks_two_to_six():
    distances = [0.9, 0.07, 0.03, 0.015, 0.05, 0.04, 0.06]

    assert compute_best_score(distances) == pytest.approx(1 - 0.2 * 0.015 / (0.6 * 0.05))


def test_distant_neighbours_do_not_raise_the_threshold_above_its_cap():
    assert compute_best_score([0.045, *[0.5] * 5]) == pytest.approx(0.8)


def test_identical_templates_do_not_divide_by_zero():
    assert compute_best_score([0] * 6) == 1


@pytest.mark.parametrize(
    ("scores", "expected_indices"),
    [
        pytest.param([], [], id="no templates"),
        pytest.param([0.79, 0.78], [], id="best below 0.80"),
        pytest.param([0.5, 0.80], [1], id="best at 0.80"),
        pytest.param([0.88, 0.9, 0.86], [1, 0], id="second within 0.03"),
        pytest.param([0.81, 0.79], [0, 1], id="close second below 0.80"),
    ],
)
def test_candidates_are_the_best_match_and_those_close_to_it(scores, expected_indices):
    assert select_candidate_indices(np.array(scores, np.float32)) == expected_indices
