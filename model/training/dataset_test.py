from pathlib import Path

import numpy as np

from dataset import SAMPLE_RATE_HZ, Clip, split_clips, split_into_windows

NOISES = [Clip(Path(f"non_bird/noise{i}.m4a"), "non_bird", "", "rain", None) for i in range(4)]
BIRDS = [
    Clip(Path(f"{condition}/bird{i}.m4a"), condition, "amerob", "American Robin", noise_path)
    for i in range(8)
    for condition, noise_path in (("clean", None), ("field", NOISES[i % 4].path))
]


def test_splits_share_no_recording():
    validation, test = split_clips(NOISES + BIRDS)
    assert {clip.recording_id for clip in validation}.isdisjoint(clip.recording_id for clip in test)


def test_field_clips_use_only_the_noise_of_their_split():
    for clips in split_clips(NOISES + BIRDS):
        used_paths = {clip.noise_path for clip in clips if clip.condition == "field"}
        assert used_paths == {clip.path for clip in clips if clip.condition == "non_bird"}


def test_last_window_is_aligned_to_the_end():
    samples = np.arange(5 * SAMPLE_RATE_HZ, dtype=np.float32)
    assert (split_into_windows(samples)[:, 0] / SAMPLE_RATE_HZ).tolist() == [0, 1.5, 2]
