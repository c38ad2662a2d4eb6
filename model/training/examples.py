"""Builds clean training windows with BirdNET's embeddings of them, and noisy batches from those."""

from dataclasses import dataclass

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from augmentation import FieldSimulator, change_speed, crop_randomly, simulate_device
from dataset import SAMPLE_RATE_HZ, WINDOW_SAMPLE_COUNT, Samples, split_into_windows
from recognizer import BATCH_SIZE, Birdnet
from synthetic_noise import draw_log_uniform, generate_pink_noise, normalize_rms

# Labels other than a species index.
UNKNOWN_BIRD = -1
NON_BIRD = -2
NOISE_ONLY = -3

# The bird sounds in a window whose logit for it is within this margin of the clip's highest.
SOUNDING_LOGIT_MARGIN = 2.0
MAX_SEGMENTS_PER_CLIP = 3
TRANSPOSED_SHARE = 2 / 3
SECOND_BIRD_SHARE = 0.25
# Nearly clean windows keep the accuracy on close birds.
NEAR_SHARE = 0.45
DEVICE_SHARE = 0.15
SPEECH_SHARE = 0.15
MAX_AUDIBLE_SPEECH_SNR_DB = 15


@dataclass(frozen=True)
class Segment:
    samples: Samples
    label: int


@dataclass(frozen=True)
class Examples:
    windows: Tensor
    labels: Tensor
    embeddings: Tensor


@dataclass(frozen=True)
class Batch:
    clean: Examples
    noisy_windows: Tensor
    has_speech: Tensor


def select_bird_segments(birdnet: Birdnet, samples: Samples, species_index: int) -> list[Segment]:
    """Returns the windows of an untrimmed recording in which the labelled bird sounds."""
    windows = split_into_windows(samples)
    logits, _ = birdnet.compute_logits(birdnet.embed_windows(torch.tensor(windows)))
    best = logits[:, species_index].topk(min(MAX_SEGMENTS_PER_CLIP, len(windows)))
    indices = best.indices[best.values >= best.values[0] - SOUNDING_LOGIT_MARGIN]
    return [Segment(windows[index], species_index) for index in indices.tolist()]


def cut_window(rng: Generator, samples: Samples, is_transposed: bool) -> Samples:
    log_speed = rng.uniform(0.06, 0.3) if is_transposed else rng.uniform(0, 0.04)
    resampled = change_speed(samples, np.exp(rng.choice([-1, 1]) * log_speed))
    padding = max(0, WINDOW_SAMPLE_COUNT - len(resampled)) + SAMPLE_RATE_HZ // 4
    return crop_randomly(rng, np.pad(normalize_rms(resampled), padding))


def build_examples(
    rng: Generator, birdnet: Birdnet, segments: list[Segment], example_count: int
) -> Examples:
    """Cuts windows from `segments` at random offsets and speeds, some with a fainter second bird.

    Two in three are transposed too far to keep their species. They stand in for the birds that
    the segments lack, with BirdNET's output as their only target. An UNKNOWN_BIRD segment is
    always transposed.
    """
    windows = torch.empty(example_count, WINDOW_SAMPLE_COUNT, dtype=torch.float16)
    labels = torch.empty(example_count, dtype=torch.int64)
    birds = [segment.samples for segment in segments if segment.label != NON_BIRD]
    noise_floor = generate_pink_noise(rng)
    for index, segment_index in enumerate(np.resize(rng.permutation(len(segments)), example_count)):
        segment = segments[segment_index]
        is_transposed = segment.label == UNKNOWN_BIRD or rng.random() < TRANSPOSED_SHARE
        window = cut_window(rng, segment.samples, is_transposed)
        if segment.label >= 0 and rng.random() < SECOND_BIRD_SHARE:
            second_bird = cut_window(rng, birds[rng.integers(len(birds))], is_transposed=False)
            window = window + draw_log_uniform(rng, 0.05, 0.7) * second_bird
        noise = draw_log_uniform(rng, 0.001, 0.03) * crop_randomly(rng, noise_floor)
        windows[index] = torch.tensor(window + noise)
        labels[index] = min(segment.label, UNKNOWN_BIRD) if is_transposed else segment.label
    return Examples(windows, labels, birdnet.embed_windows(windows))


def draw_batch(rng: Generator, examples: Examples, simulator: FieldSimulator) -> Batch:
    """Returns one window of noise alone, some nearly clean windows, and distant birds."""
    indices = torch.tensor(rng.integers(len(examples.labels), size=BATCH_SIZE))
    windows, labels = examples.windows[indices].float(), examples.labels[indices]
    windows[0], labels[0] = 0, NOISE_ONLY
    has_speech = [rng.random() < 2 * SPEECH_SHARE]
    noisy_windows = [simulator.draw_noise(rng, has_speech[0])]
    for window, label in zip(windows[1:].numpy(), labels[1:], strict=True):
        is_near = label == NON_BIRD or rng.random() < NEAR_SHARE
        snr_db = rng.uniform(0, 70) if is_near else rng.uniform(-19, 0)
        source = window if is_near or rng.random() < 0.1 else simulator.add_distance(rng, window)
        has_speech.append(snr_db < MAX_AUDIBLE_SPEECH_SNR_DB and rng.random() < SPEECH_SHARE)
        noise = simulator.draw_noise(rng, has_speech[-1]) * 10 ** (-snr_db / 20)
        noisy_windows.append((normalize_rms(source) + noise) * window.std())
    recorded_windows = [
        simulate_device(rng, window) if rng.random() < DEVICE_SHARE else window
        for window in noisy_windows
    ]
    return Batch(
        Examples(windows, labels, examples.embeddings[indices]),
        torch.tensor(np.stack(recorded_windows)),
        torch.tensor(has_speech).float(),
    )
