"""Selects and orders the tracks that form a route's main line."""

from dataclasses import dataclass, replace
from functools import cached_property

import numpy as np

from hutline.catalog.geometry.line import (
    Points,
    get_distance_m,
    get_distances_m,
    get_segment_lengths_m,
)

# One day's track may end at a hut and the next begin across the village.
JOIN_TOLERANCE_M = 250.0
# The longest boat or bus transfer that is bridged by a straight line.
MAX_GAP_M = 30_000.0
MIN_LOOP_M = 1000.0
OVERLAP_SAMPLE_COUNT = 9
MIN_DOMINANT_SHARE = 0.75


@dataclass(frozen=True, eq=False)
class Track:
    label: str
    points: Points
    is_reversed: bool = False

    @cached_property
    def length_m(self) -> float:
        return float(get_segment_lengths_m(self.points).sum())


Chain = list[Track]


def select_main_line(tracks: list[Track]) -> tuple[Chain, list[Track]]:
    """Split one file's `tracks` into the main line, in walking order, and the omitted ones."""
    main_line, *other_chains = _split_into_chains(tracks)
    while continuation := _find_continuation(main_line, other_chains):
        main_line = _attach_chain(main_line, continuation)
        other_chains.remove(continuation)
    if sum(track.is_reversed for track in main_line) > len(main_line) / 2:
        main_line = _reverse_chain(main_line)
    return main_line, [track for chain in other_chains for track in chain]


def find_possible_side_trips(main_line: Chain) -> list[Track]:
    """Return the first and last tracks if another track makes up most of `main_line`."""
    longest_track = max(main_line, key=lambda track: track.length_m)
    if longest_track.length_m < _get_chain_length_m(main_line) * MIN_DOMINANT_SHARE:
        return []
    return [track for track in (main_line[0], main_line[-1]) if track is not longest_track]


def join_in_order(chains: list[Chain]) -> Chain:
    """Concatenate `chains`, reversing those that were drawn against the walking direction."""
    joined = chains[0]
    for index, chain in enumerate(chains[1:]):
        pairs = [(joined, chain), (joined, _reverse_chain(chain))]
        if index == 0:
            pairs += [(_reverse_chain(before), after) for before, after in pairs]
        before, after = min(pairs, key=lambda pair: max(_get_gap_m(*pair), JOIN_TOLERANCE_M))
        joined = before + after
    return joined


def is_same_section(first: Chain, second: Chain) -> bool:
    """Compare both ends, and also the lengths of two loops, which may share a trailhead."""
    offsets_m = get_distances_m(_get_chain_ends(first), _get_chain_ends(second))
    if offsets_m.max() > JOIN_TOLERANCE_M:
        return False
    is_loop = _get_gap_m(first, first) <= JOIN_TOLERANCE_M
    length_difference_m = abs(_get_chain_length_m(first) - _get_chain_length_m(second))
    return not is_loop or length_difference_m < 1


def _get_gap_m(before: Chain, after: Chain) -> float:
    return get_distance_m(before[-1].points[-1], after[0].points[0])


def get_chain_points(chain: Chain) -> Points:
    return np.concatenate([track.points for track in chain])


def _reverse_chain(chain: Chain) -> Chain:
    return [
        replace(track, points=track.points[::-1], is_reversed=not track.is_reversed)
        for track in reversed(chain)
    ]


def _split_into_chains(tracks: list[Track]) -> list[Chain]:
    """Partition `tracks` into chains, the longest first."""
    chains = []
    while tracks:
        chain = _find_longest_chain(tracks)
        chains.append(chain)
        tracks = [track for track in tracks if track not in chain]
    return chains


def _find_longest_chain(tracks: list[Track]) -> Chain:
    """Return the longest subsequence in which each track starts where the previous one ends."""
    starts = np.array([track.points[0] for track in tracks])
    ends = np.array([track.points[-1] for track in tracks])
    is_continuation = get_distances_m(starts[:, np.newaxis], ends) <= JOIN_TOLERANCE_M

    chains: list[Chain] = []
    lengths_m: list[float] = []
    for index, track in enumerate(tracks):
        predecessors = np.flatnonzero(is_continuation[index, :index]).tolist()
        best_index = max(predecessors, key=lambda before: lengths_m[before], default=None)
        if best_index is None or _is_loop_repeated(chains[best_index], track):
            chains.append([track])
        else:
            chains.append([*chains[best_index], track])
        lengths_m.append(_get_chain_length_m(chains[-1]))
    return chains[lengths_m.index(max(lengths_m))]


def _is_loop_repeated(chain: Chain, track: Track) -> bool:
    """A file often holds a loop twice: as one track, and as one track per day."""
    if _get_gap_m(chain, chain) > JOIN_TOLERANCE_M or _get_chain_length_m(chain) < MIN_LOOP_M:
        return False
    loop_points = get_chain_points(chain)
    indices = np.linspace(0, len(track.points) - 1, OVERLAP_SAMPLE_COUNT, dtype=int)
    offsets_m = [get_distances_m(loop_points, point).min() for point in track.points[indices]]
    return bool(np.median(offsets_m) <= JOIN_TOLERANCE_M)


def _get_chain_length_m(chain: Chain) -> float:
    return sum(track.length_m for track in chain)


def _get_chain_ends(chain: Chain) -> Points:
    return np.array([chain[0].points[0], chain[-1].points[-1]])


def _find_continuation(main_line: Chain, chains: list[Chain]) -> Chain | None:
    """Return the chain nearest to either end of `main_line` that does not branch from it."""
    line_points = get_chain_points(main_line)
    chain_ends = np.array([_get_chain_ends(chain) for chain in chains]).reshape(-1, 2, 1, 3)
    gaps_m = get_distances_m(chain_ends, _get_chain_ends(main_line)).min(axis=(1, 2))
    for chain, gap_m in sorted(zip(chains, gaps_m, strict=True), key=lambda pair: pair[1]):
        # A gap longer than the chain separates unrelated recordings; it is not a transfer.
        max_gap_m = np.clip(_get_chain_length_m(chain), JOIN_TOLERANCE_M, MAX_GAP_M)
        if gap_m <= max_gap_m and not _is_branch(chain, line_points, gap_m):
            return chain
    return None


def _attach_chain(main_line: Chain, chain: Chain) -> Chain:
    """Put `chain` before or after `main_line`, in the direction that leaves the smallest gap."""
    orientations = (chain, _reverse_chain(chain))
    pairs = [(main_line, oriented) for oriented in orientations]
    pairs += [(oriented, main_line) for oriented in orientations]
    before, after = min(pairs, key=lambda pair: _get_gap_m(*pair))
    return before + after


def _is_branch(chain: Chain, line_points: Points, gap_m: float) -> bool:
    """A variant has both ends on the line; a side trip leaves it away from the line's ends."""
    near_end_m, far_end_m = sorted(
        float(get_distances_m(line_points, end).min()) for end in _get_chain_ends(chain)
    )
    is_variant = far_end_m <= min(JOIN_TOLERANCE_M, _get_chain_length_m(chain) / 2)
    is_side_trip = gap_m > JOIN_TOLERANCE_M and near_end_m < gap_m / 2
    return is_variant or is_side_trip
