"""Fits the map from logits to the probabilities that the app pools, and the confidence levels."""

import logging
from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence

from dataset import Clip, decode_audio, split_into_windows
from original_model import MIN_CONFIDENT_SCORE, POOLED_WINDOW_COUNT
from recognizer import Recognizer

# Below 1, which favours a bird heard in several windows over one strong window.
LOGIT_SCALE = 0.8
# Below LOGIT_SCALE, so that a species that merely leads in a window of noise still scores low.
CONTRAST_SCALE = 0.56
# Species reported on at least 2% of US checklists share the highest prior.
PRIOR_FREQUENCY_RANGE = (0.002, 0.02)
PRIOR_WEIGHTS = (0.0, 0.25, 0.5)
# Below the product's limits, as a margin for other recordings and other noise.
MAX_CONFIDENT_WRONG = {"clean": 0.07, "field": 0.055, "non_bird": 0.03}
LIKELY_PRECISION = 0.85
VERY_LIKELY_PRECISION = 0.95


@dataclass(frozen=True)
class ClipLogits:
    """`logits` is [clip, window, species], padded with the windows that `is_window` excludes."""

    logits: Tensor
    is_window: Tensor
    is_expected: Tensor
    conditions: list[str]


@torch.no_grad()
def compute_clip_logits(recognizer: Recognizer, clips: list[Clip]) -> ClipLogits:
    birdnet = recognizer.birdnet
    windows = (torch.tensor(split_into_windows(decode_audio(clip.path))) for clip in clips)
    logits = [birdnet.compute_logits(recognizer(batch)[0])[0] for batch in windows]
    return ClipLogits(
        pad_sequence(logits, batch_first=True),
        pad_sequence([torch.ones(len(rows), 1) for rows in logits], batch_first=True),
        torch.tensor([[clip.species_id == id_ for id_ in birdnet.species_ids] for clip in clips]),
        [clip.condition for clip in clips],
    )


def compute_scores(clips: ClipLogits, biases: Tensor) -> Tensor:
    """Returns pooled scores. Noise lowers all logits, so the lead over other species counts too."""
    contrast = functional.softplus(-clips.logits.logsumexp(2, keepdim=True))
    logits = LOGIT_SCALE * clips.logits + CONTRAST_SCALE * contrast + biases
    probabilities = logits.sigmoid() * clips.is_window
    best = probabilities.topk(POOLED_WINDOW_COUNT, dim=1).values
    return best.sum(1) / clips.is_window.sum(1).clamp_max(POOLED_WINDOW_COUNT)


def find_first_matches(clips: ClipLogits, biases: Tensor) -> tuple[Tensor, Tensor]:
    """Returns each clip's highest score, and whether it belongs to the expected species."""
    scores, indices = compute_scores(clips, biases).max(1)
    return scores, clips.is_expected.gather(1, indices[:, None])[:, 0]


def select_log_prior(clips: ClipLogits, frequencies: Tensor) -> Tensor:
    """Returns the strongest prior that keeps top1 for the rarest third of the clips' species."""
    log_frequencies = (frequencies.clamp(*PRIOR_FREQUENCY_RANGE) / PRIOR_FREQUENCY_RANGE[1]).log()
    is_rare_species = frequencies <= frequencies[clips.is_expected.any(0)].quantile(1 / 3)
    is_rare_clip = (clips.is_expected & is_rare_species).any(1)

    def count_rare_hits(weight: float) -> int:
        _, is_correct = find_first_matches(clips, weight * log_frequencies)
        return int(is_correct[is_rare_clip].sum())

    counts = {weight: count_rare_hits(weight) for weight in PRIOR_WEIGHTS}
    logging.info("Rare clips ranked correctly, by prior weight: %s", counts)
    return max(weight for weight in counts if counts[weight] >= counts[0]) * log_frequencies


def select_biases(clips: ClipLogits, log_prior: Tensor) -> Tensor:
    """Returns the highest biases with which few enough confident matches are wrong."""
    for offset in torch.arange(1, -5, -0.05):
        scores, is_correct = find_first_matches(clips, log_prior + offset)
        errors = ((scores >= MIN_CONFIDENT_SCORE) & ~is_correct).float()
        if all(
            errors[[each == condition for each in clips.conditions]].mean() <= limit
            for condition, limit in MAX_CONFIDENT_WRONG.items()
        ):
            return log_prior + float(offset)
    raise ValueError(f"No bias keeps confidentWrong within {MAX_CONFIDENT_WRONG}")


def fit_confidence_scores(clips: ClipLogits, biases: Tensor) -> Tensor:
    """Returns the scores at which a logistic fit of precision reaches Likely and Very likely."""
    scores, is_correct = find_first_matches(clips, biases)
    coefficients = torch.tensor([1.0, 0.0], requires_grad=True)
    optimizer = torch.optim.Rprop([coefficients], lr=0.05)
    for _ in range(100):
        logits = coefficients[0] * scores.logit(1e-6) + coefficients[1]
        loss = functional.binary_cross_entropy_with_logits(logits, is_correct.float())
        (coefficients.grad,) = torch.autograd.grad(loss, coefficients)
        optimizer.step()
    slope, intercept = coefficients.detach()
    precisions = torch.tensor([LIKELY_PRECISION, VERY_LIKELY_PRECISION])
    return torch.sigmoid((precisions.logit() - intercept) / slope)


def fit_calibration(clips: ClipLogits, frequencies: Tensor) -> dict[str, Tensor]:
    """Returns the calibration tensors by their names in the file."""
    biases = select_biases(clips, select_log_prior(clips, frequencies))
    return {
        "calibration.scale": torch.tensor(LOGIT_SCALE),
        "calibration.contrast_scale": torch.tensor(CONTRAST_SCALE),
        "calibration.biases": biases,
        "calibration.confidence_percents": (100 * fit_confidence_scores(clips, biases)).round(),
    }
