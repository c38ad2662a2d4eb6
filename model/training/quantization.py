"""Selects the activation ranges with which model/graph runs most of the backbone in 8 bits."""

from collections import defaultdict

import torch
from torch import Tensor

from birdnet import Operator, normalize_windows
from recognizer import BATCH_SIZE, Recognizer

# TFLite tensor indices. Rounding in the first three blocks erases weak notes, so they stay FP32.
QUANTIZED_TENSORS = range(294, 545)
MAX_LEVEL = 255
SIGMOID_ENCODING = (1 / 256, 0)
# An 8-bit sigmoid rounds to zero below this input.
MIN_SIGMOID_INPUT = -6.5
# Candidate limits, relative to the highest magnitude observed.
FEATURE_MAP_LIMITS = torch.linspace(0.35, 1, 14).tolist()
# Pooled tensors give too few observations to risk clipping.
POOLED_LIMITS = [1.2]

# (scale, zero point)
Encoding = tuple[float, int]


def encode_range(low: float, high: float) -> Encoding:
    scale = (high - low) / MAX_LEVEL
    return scale, round(-low / scale)


def compute_activations(recognizer: Recognizer, windows: Tensor) -> dict[int, Tensor]:
    normalized = normalize_windows(windows)
    denoised, _ = recognizer.denoiser(normalized, recognizer.birdnet.front_end(normalized))
    tensors = recognizer.adapters.compute_tensors(denoised)
    return {index: value for index, value in tensors.items() if index in QUANTIZED_TENSORS}


@torch.no_grad()
def list_candidates(
    recognizer: Recognizer, windows: Tensor, sigmoid_inputs: set[int]
) -> dict[int, list[Encoding]]:
    lows: dict[int, float] = defaultdict(float)
    highs: dict[int, float] = defaultdict(float)
    for batch in windows.split(BATCH_SIZE):
        activations = compute_activations(recognizer, batch)
        for index, value in activations.items():
            lows[index] = min(lows[index], value.min().item())
            highs[index] = max(highs[index], value.max().item())

    def encode_candidate(index: int, limit: float) -> Encoding:
        magnitude = limit * max(highs[index], -lows[index])
        floor = MIN_SIGMOID_INPUT if index in sigmoid_inputs else -magnitude
        margin = max(1, limit)
        return encode_range(max(margin * lows[index], floor), min(margin * highs[index], magnitude))

    return {
        index: [
            encode_candidate(index, limit)
            for limit in (FEATURE_MAP_LIMITS if value.shape[3] > 1 else POOLED_LIMITS)
        ]
        for index, value in activations.items()
    }


@torch.no_grad()
def estimate_output_error(value: Tensor, gradient: Tensor, encoding: Encoding) -> Tensor:
    """Returns the squared first-order change of the output that rounding `value` causes."""
    scale, zero_point = encoding
    rounded = (value / scale).round_().clamp_(-zero_point, MAX_LEVEL - zero_point).mul_(scale)
    return rounded.sub_(value).mul_(gradient).sum((1, 2, 3)).square().sum()


def measure_quantization(recognizer: Recognizer, windows: Tensor) -> dict[str, Tensor]:
    """Returns, by its name in the file, each tensor's encoding that least alters the ranking."""
    sigmoids = {
        operator.inputs[0]: operator.outputs[0]
        for code, operator in recognizer.adapters.operators
        if code == Operator.LOGISTIC and operator.inputs[0] in QUANTIZED_TENSORS
    }
    candidates = list_candidates(recognizer, windows, set(sigmoids))
    errors = {index: torch.zeros(len(encodings)) for index, encodings in candidates.items()}
    for batch in windows.split(BATCH_SIZE):
        activations = compute_activations(recognizer, batch)
        embeddings = activations[QUANTIZED_TENSORS[-1]].mean((2, 3))
        log_probabilities = (recognizer.birdnet.compute_logits(embeddings)[0] / 2).log_softmax(1)
        # In expectation, this random projection weights errors by the Fisher information.
        weights = (log_probabilities.detach() / 2).exp() * torch.randn_like(
            log_probabilities
        ).sign()
        gradients = torch.autograd.grad(
            (weights * log_probabilities).sum(), [*activations.values()]
        )
        for (index, value), gradient in zip(activations.items(), gradients, strict=True):
            errors[index] += torch.stack(
                [estimate_output_error(value, gradient, encoding) for encoding in candidates[index]]
            )
    encodings = {index: candidates[index][int(error.argmin())] for index, error in errors.items()}
    encodings |= dict.fromkeys(sigmoids.values(), SIGMOID_ENCODING)
    return {f"quantization.{index}": torch.tensor(value) for index, value in encodings.items()}
