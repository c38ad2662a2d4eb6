"""Random weather, machine and voice-like noise, so that training does not depend on a few clips."""

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft, signal

from dataset import SAMPLE_RATE_HZ, Samples

NOISE_SAMPLE_COUNT = 81_920

Signal = NDArray[np.floating]


def normalize_rms(samples: Signal) -> Samples:
    return np.asarray(samples / (samples.std() + 1e-9), np.float32)


def draw_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def draw_curve(rng: Generator, knot_count: int, length: int = NOISE_SAMPLE_COUNT) -> Signal:
    """Returns a piecewise linear curve through `knot_count` standard normal values."""
    knots = rng.normal(size=knot_count)
    return np.interp(np.linspace(0, knot_count - 1, length), np.arange(knot_count), knots)


def equalize_randomly(rng: Generator, samples: Signal, slope_db_per_octave: float) -> Samples:
    octaves = np.log2(fft.rfftfreq(len(samples), 1 / SAMPLE_RATE_HZ) + rng.uniform(30, 900))
    gain_db = slope_db_per_octave * (octaves - octaves[0])
    for knot_count, max_deviation_db in ((6, 7), (40, 4)):
        knots_db = rng.normal(0, rng.uniform(0, max_deviation_db), knot_count)
        gain_db += np.interp(octaves, np.linspace(octaves[0], octaves[-1], knot_count), knots_db)
    return normalize_rms(fft.irfft(fft.rfft(samples - samples.mean()) * 10 ** (gain_db / 20)))


def generate_pulses(frequency_hz: Signal) -> Signal:
    """Returns a band-limited pulse train, as the closed form of its sum of harmonics."""
    harmonic_count = int(SAMPLE_RATE_HZ / 2 / frequency_hz.max())
    half_phase = np.pi * np.cumsum(frequency_hz) / SAMPLE_RATE_HZ
    return normalize_rms(np.sin((2 * harmonic_count + 1) * half_phase) / np.sin(half_phase) - 1)


def generate_pink_noise(rng: Generator) -> Samples:
    frequencies_hz = fft.rfftfreq(NOISE_SAMPLE_COUNT, 1 / SAMPLE_RATE_HZ)
    gain = (frequencies_hz + draw_log_uniform(rng, 0.5, 50)) ** -rng.uniform(0.4, 0.65)
    return normalize_rms(fft.irfft(fft.rfft(rng.normal(size=NOISE_SAMPLE_COUNT)) * gain))


def generate_wind(rng: Generator) -> Samples:
    layers = [
        equalize_randomly(rng, rng.normal(size=NOISE_SAMPLE_COUNT), rng.uniform(-12, 1))
        * np.exp(rng.uniform(0, 0.8) * draw_curve(rng, int(draw_log_uniform(rng, 2, 40))))
        for _ in range(rng.integers(1, 4))
    ]
    return normalize_rms(np.sum(layers, axis=0))


def generate_rain(rng: Generator) -> Samples:
    total = generate_wind(rng) * rng.uniform(0.2, 3)
    for _ in range(3):
        drop_probability = draw_log_uniform(rng, 1, 300) / SAMPLE_RATE_HZ
        is_drop = rng.random(NOISE_SAMPLE_COUNT) < drop_probability
        drops = is_drop * rng.lognormal(0, 0.8, NOISE_SAMPLE_COUNT)
        response = rng.normal(size=2048) * np.exp(-np.arange(2048) / draw_log_uniform(rng, 5, 400))
        total += equalize_randomly(
            rng, signal.oaconvolve(drops, response, "same"), rng.normal(-1, 3)
        )
    return normalize_rms(total)


def generate_rotor(rng: Generator) -> Samples:
    rate_hz = draw_log_uniform(rng, 2, 50) * np.exp(0.04 * draw_curve(rng, 5))
    phase = 2 * np.pi * np.cumsum(rate_hz) / SAMPLE_RATE_HZ
    modulated = rng.normal(size=NOISE_SAMPLE_COUNT) * np.exp(rng.uniform(0.2, 1.5) * np.cos(phase))
    rotor = equalize_randomly(rng, modulated, rng.uniform(-9, 0))
    return normalize_rms(rotor + rng.uniform(0, 1) * generate_wind(rng))


def generate_engine(rng: Generator) -> Samples:
    throttle = draw_log_uniform(rng, 0.005, 0.3) * draw_curve(rng, int(rng.integers(3, 14)))
    jitter = rng.uniform(0, 0.015) * draw_curve(rng, 200)
    pulses = generate_pulses(draw_log_uniform(rng, 30, 260) * np.exp(throttle + jitter))
    rough = pulses * (1 + draw_log_uniform(rng, 0.05, 1) * rng.normal(size=NOISE_SAMPLE_COUNT))
    hiss = draw_log_uniform(rng, 0.1, 1) * rng.normal(size=NOISE_SAMPLE_COUNT)
    return equalize_randomly(rng, (rough + hiss) * np.exp(2 * throttle), rng.uniform(-8, 0))


def generate_whine(rng: Generator) -> Samples:
    drift = np.exp(draw_log_uniform(rng, 0.001, 0.05) * draw_curve(rng, int(rng.integers(2, 5))))
    phase = 2 * np.pi * np.cumsum(drift + rng.uniform(0, 0.01) * draw_curve(rng, 400))
    total: Signal = generate_wind(rng)
    for _ in range(rng.integers(1, 6)):
        envelope = draw_log_uniform(rng, 0.02, 0.4) * np.exp(0.5 * draw_curve(rng, 8))
        tone = np.sin(phase * draw_log_uniform(rng, 200, 9000) / SAMPLE_RATE_HZ)
        total = total + envelope * tone
    return normalize_rms(total)


def generate_syllable(rng: Generator, pitch_hz: float) -> Signal:
    length = 512 * int(rng.integers(3, 14))
    if rng.random() < 0.3:
        source: Signal = rng.normal(size=length)
        resonances = [(rng.uniform(2500, 8000), rng.uniform(700, 2500), 1.0)]
        level = draw_log_uniform(rng, 0.05, 0.6)
    else:
        contour = rng.normal(0, 0.1) + 0.07 * draw_curve(rng, 3, length)
        source = generate_pulses(pitch_hz * np.exp(contour)) + 0.15 * rng.normal(size=length)
        formants = ((280, 850, 1.0), (900, 2400, 0.3), (2300, 3300, 0.12), (3300, 4800, 0.05))
        resonances = [
            (rng.uniform(low, high), rng.uniform(80, 250), gain * rng.lognormal(0, 0.6))
            for low, high, gain in formants
        ]
        level = rng.lognormal(0, 0.5)
    frequencies_hz = fft.rfftfreq(length, 1 / SAMPLE_RATE_HZ)
    response = sum(
        gain / (1 + ((frequencies_hz - centre_hz) / width_hz) ** 2)
        for centre_hz, width_hz, gain in resonances
    )
    syllable = normalize_rms(fft.irfft(fft.rfft(source) * response))
    return np.asarray(level * syllable * signal.windows.tukey(length, 0.6))


def generate_voice(rng: Generator) -> Samples:
    pitch_hz = draw_log_uniform(rng, 85, 260)
    total = np.zeros(NOISE_SAMPLE_COUNT)
    start = 0
    while start < NOISE_SAMPLE_COUNT:
        syllable = generate_syllable(rng, pitch_hz)
        total[start : start + len(syllable)] += syllable[: NOISE_SAMPLE_COUNT - start]
        start += int(len(syllable) * rng.choice([0.7, 1.0, 3.0], p=[0.6, 0.3, 0.1]))
    return normalize_rms(total)


NOISE_GENERATORS = (
    generate_wind,
    generate_rain,
    generate_rotor,
    generate_engine,
    generate_whine,
    generate_voice,
)
