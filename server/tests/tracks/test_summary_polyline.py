import numpy as np
import pytest

from waypace.tracks.summary_polyline import decode_summary_polyline, encode_summary_polyline


@pytest.fixture
def closed_loop_summary():
    angles = np.append(np.linspace(0, 6.28, 3_000), 0)
    loop = np.column_stack([60 + 0.05 * np.sin(angles), 25 + 0.1 * np.cos(angles)])
    [summary] = decode_summary_polyline(encode_summary_polyline([loop]))
    return summary


def test_summary_has_at_most_150_points(closed_loop_summary):
    assert 50 < len(closed_loop_summary) <= 150


def test_summary_of_a_closed_loop_keeps_its_start_and_end(closed_loop_summary):
    assert closed_loop_summary[[0, -1]].tolist() == [[60, 25.1], [60, 25.1]]


def test_truncated_summary_polyline_is_refused():
    with pytest.raises(ValueError, match="not a valid encoded polyline"):
        decode_summary_polyline("_p~iF")
