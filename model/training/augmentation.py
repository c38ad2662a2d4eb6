"""Simulates a distant bird: reverberation, air absorption and background noise."""

import numpy as np
from numpy.random import Generator
from scipy import fft, signal

from dataset import SAMPLE_RATE_HZ, WINDOW_SAMPLE_COUNT, Samples
from synthetic_noise import (
    NOISE_GENERATORS,
    NOISE_SAMPLE_COUNT,
    draw_log_uniform,
    equalize_randomly,
    generate_pink_noise,
    normalize_rms,
)

FFT_LENGTH = 81_920
IMPULSE_SAMPLE_COUNT = FFT_LENGTH - WINDOW_SAMPLE_COUNT
RECORDED_NOISE_SHARE = 0.45


def change_speed(samples: Samples, factor: float) -> Samples:
    return np.asarray(signal.resample_poly(samples, 100, round(100 * factor)), np.float32)


def crop_randomly(rng: Generator, samples: Samples, length: int = WINDOW_SAMPLE_COUNT) -> Samples:
    """Returns `length` consecutive samples, looping `samples` when it is shorter."""
    if len(samples) < length:
        samples = np.tile(samples, length // len(samples) + 2)
    start = rng.integers(len(samples) - length + 1)
    return samples[start : start + length]


def generate_noise(rng: Generator, recordings: list[Samples]) -> Samples:
    if rng.random() > RECORDED_NOISE_SHARE:
        return NOISE_GENERATORS[rng.integers(len(NOISE_GENERATORS))](rng)
    recording = recordings[rng.integers(len(recordings))][:: rng.choice([1, 1, -1])]
    resampled = change_speed(recording, draw_log_uniform(rng, 0.7, 1.5))
    return equalize_randomly(rng, crop_randomly(rng, resampled, NOISE_SAMPLE_COUNT), rng.normal())


def generate_transfer_function(rng: Generator) -> np.ndarray:
    """Returns the spectrum of a random direct path with a reverberant tail and a low-pass."""
    decay_sample_count = rng.uniform(0.1, 0.8) * SAMPLE_RATE_HZ
    decay = 1e-3 ** (np.arange(IMPULSE_SAMPLE_COUNT) / decay_sample_count)
    impulse = rng.normal(size=IMPULSE_SAMPLE_COUNT) * decay
    impulse *= draw_log_uniform(rng, 0.3, 2.5) / np.linalg.norm(impulse)
    impulse[0] = 1
    cutoff_ratio = fft.rfftfreq(FFT_LENGTH, 1 / SAMPLE_RATE_HZ) / draw_log_uniform(
        rng, 4000, 11_000
    )
    low_pass = (1 + cutoff_ratio ** rng.choice([2, 4])) ** -0.5
    spectrum = fft.rfft(impulse / np.linalg.norm(impulse), FFT_LENGTH)
    return np.asarray(spectrum * low_pass, np.complex64)


def simulate_device(rng: Generator, window: Samples) -> Samples:
    """Limits the bandwidth, as a codec or a low sample rate does, and sometimes mutes one end."""
    frequencies_hz = fft.rfftfreq(len(window), 1 / SAMPLE_RATE_HZ)
    low_pass = np.clip((rng.uniform(3800, 10_500) - frequencies_hz) / rng.uniform(100, 800), 0, 1)
    high_pass = np.minimum(1, frequencies_hz / draw_log_uniform(rng, 20, 400)) ** 3
    filtered = fft.irfft(fft.rfft(window) * low_pass * high_pass).astype(np.float32)
    if rng.random() < 0.3:
        filtered[:: rng.choice([1, -1, -1])][: rng.integers(len(window) // 2)] = 0
    return filtered


def generate_speech(rng: Generator, utterances: list[Samples]) -> Samples:
    """Joins random utterances, with a random pitch and timbre."""
    joined = np.zeros(0, np.float32)
    while len(joined) < 1.3 * NOISE_SAMPLE_COUNT:
        joined = np.concatenate([joined, normalize_rms(utterances[rng.integers(len(utterances))])])
    resampled = change_speed(joined, draw_log_uniform(rng, 0.85, 1.3))
    return equalize_randomly(rng, crop_randomly(rng, resampled, NOISE_SAMPLE_COUNT), rng.normal())


class FieldSimulator:
    """Draws from banks generated once, because generation costs as much as a training step."""

    def __init__(
        self, rng: Generator, recordings: list[Samples], utterances: list[Samples], noise_count: int
    ) -> None:
        self.noises = [generate_noise(rng, recordings) for _ in range(noise_count)]
        self.speech = [generate_speech(rng, utterances) for _ in range(noise_count // 5)]
        self.pink_noises = [generate_pink_noise(rng) for _ in range(noise_count // 10)]
        self.transfers = [generate_transfer_function(rng) for _ in range(noise_count // 10)]

    def add_distance(self, rng: Generator, window: Samples) -> Samples:
        transfer = self.transfers[rng.integers(len(self.transfers))]
        distant = fft.irfft(fft.rfft(window, FFT_LENGTH) * transfer)
        return np.asarray(distant[:WINDOW_SAMPLE_COUNT], np.float32)

    def draw_noise(self, rng: Generator, has_speech: bool) -> Samples:
        """Returns a window with an RMS level of 1."""
        first, second, pink = (
            crop_randomly(rng, bank[rng.integers(len(bank))])
            for bank in (self.speech if has_speech else self.noises, self.noises, self.pink_noises)
        )
        if has_speech and rng.random() < 0.4:
            first = self.add_distance(rng, first)
        second_gain = max(0.0, rng.uniform(-2, 1))
        pink_gain = max(0.0, rng.uniform(-0.15, 0.8))
        return normalize_rms(first + second_gain * second + pink_gain * pink)
