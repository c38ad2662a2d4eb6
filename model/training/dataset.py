"""Reads clip directories, splits them by recording and noise source, and cuts windows."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 22_050
# The rate at which BirdNET was trained.
SOURCE_SAMPLE_RATE_HZ = 48_000
WINDOW_SEC = 3
WINDOW_SAMPLE_COUNT = WINDOW_SEC * SAMPLE_RATE_HZ
MAX_UNCOVERED_SEC = 0.25

Samples = NDArray[np.float32]


@dataclass(frozen=True)
class Clip:
    """One manifest row. `species_id` is empty for a non-bird clip."""

    path: Path
    condition: str
    species_id: str
    label: str
    noise_path: Path | None

    @property
    def recording_id(self) -> str:
        """The clean and field clips of one recording have the same file name."""
        return self.path.stem


def read_manifest_rows(directory: Path) -> list[dict[str, str]]:
    with (directory / "manifest.csv").open(encoding="utf-8-sig", newline="") as manifest:
        return list(csv.DictReader(manifest))


def read_manifest(directory: Path) -> list[Clip]:
    return [
        Clip(
            path=directory / row["file"],
            condition=row.get("condition", "clean"),
            species_id=row["species_id"],
            label=row.get("label", ""),
            noise_path=directory / row["noise_file"] if row.get("noise_file") else None,
        )
        for row in read_manifest_rows(directory)
    ]


def split_clips(clips: list[Clip]) -> tuple[list[Clip], list[Clip]]:
    """Returns (validation, test) clips that share no recording and no noise source.

    Non-bird clips alternate between the splits in label order, so both get every kind of noise.
    A recording belongs to the split of the noise in its field clip.
    """
    noise_clips = sorted(
        (clip for clip in clips if not clip.species_id), key=lambda clip: (clip.label, clip.path)
    )
    test_noise_paths = {clip.path for clip in noise_clips[1::2]}
    test_recording_ids = {
        clip.recording_id for clip in clips if test_noise_paths & {clip.path, clip.noise_path}
    }
    return (
        [clip for clip in clips if clip.recording_id not in test_recording_ids],
        [clip for clip in clips if clip.recording_id in test_recording_ids],
    )


def resample_frames(frames: Iterable[av.AudioFrame], sample_rate_hz: int) -> Samples:
    """Returns mono PCM at `sample_rate_hz`."""
    resampler = av.AudioResampler(format="flt", layout="mono", rate=sample_rate_hz)
    # None flushes the resampler.
    chunks = [chunk for frame in [*frames, None] for chunk in resampler.resample(frame)]
    return np.concatenate([chunk.to_ndarray()[0] for chunk in chunks], dtype=np.float32)


def decode_audio(path: Path) -> Samples:
    with av.open(str(path), "r") as container:
        return resample_frames(container.decode(audio=0), SAMPLE_RATE_HZ)


def split_into_windows(samples: Samples, sample_rate_hz: int = SAMPLE_RATE_HZ) -> Samples:
    """Returns the app's windows: 3 s long, 1.5 s apart, plus one aligned to the end."""
    length = WINDOW_SEC * sample_rate_hz
    padded = np.pad(samples, (0, max(0, length - len(samples))))
    last_start = len(padded) - length
    starts = list(range(0, last_start + 1, length // 2))
    if last_start - starts[-1] > MAX_UNCOVERED_SEC * sample_rate_hz:
        starts.append(last_start)
    return np.stack([padded[start : start + length] for start in starts])
