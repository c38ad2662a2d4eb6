"""The two training stages: masks against clean spectrograms, then distillation through BirdNET."""

import logging
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial

import torch
from numpy.random import Generator
from torch import Tensor, nn
from torch.nn import functional

from birdnet import normalize_windows
from examples import NOISE_ONLY, UNKNOWN_BIRD, Batch
from mask_network import compute_power
from recognizer import Recognizer

THREAD_COUNT = 2
WARMUP_STEP_COUNT = 20
LOG_INTERVAL = 25
MAX_GRADIENT_NORM = 5.0
ADAM_BETAS = (0.9, 0.98)
TEMPERATURE = 1.5
# The share of a target that comes from the clip's label. The rest is BirdNET's output.
LABEL_WEIGHT = 0.3
# Calibration raises low logits, so those of a window without a bird must be lower still.
NON_BIRD_MARGIN = 3.0


@dataclass(frozen=True)
class Stage:
    optimizer: torch.optim.Optimizer
    compute_loss: Callable[[Batch], Tensor]


def compute_mask_loss(recognizer: Recognizer, batch: Batch) -> Tensor:
    """Compares the masked spectrogram with the clean one, less its own stationary background."""
    noisy = batch.noisy_windows
    power = compute_power(normalize_windows(noisy))
    scale = 2 / (noisy.amax(1, keepdim=True) - noisy.amin(1, keepdim=True))
    clean_power = compute_power(batch.clean.windows * scale)
    background = functional.avg_pool2d(clean_power, (1, 8)).quantile(0.25, dim=3, keepdim=True)
    ideal_gain = 1 - 2.5 * background / functional.avg_pool2d(clean_power, 3, 1, 1)
    target = (clean_power * ideal_gain.clamp_min(0)) ** 0.25
    mask_logits, speech_logits = recognizer.denoiser.network(power)
    errors = (torch.sigmoid(mask_logits) * power**0.25 - target).square().mean((1, 2, 3))
    levels = (clean_power.sqrt() + 0.02 * power.sqrt()).mean((1, 2, 3))
    speech_loss = functional.binary_cross_entropy_with_logits(speech_logits, batch.has_speech)
    return (errors / levels).mean() + 0.1 * speech_loss


def compute_distillation_loss(recognizer: Recognizer, batch: Batch) -> Tensor:
    """Compares the outputs for noisy windows with those of the original for the clean windows."""
    labels = batch.clean.labels[:, None]
    is_bird, has_source = labels >= UNKNOWN_BIRD, labels != NOISE_ONLY
    embeddings, speech_logits = recognizer(batch.noisy_windows)
    species, other_sounds = recognizer.birdnet.compute_logits(embeddings)
    clean_species, clean_other_sounds = recognizer.birdnet.compute_logits(batch.clean.embeddings)
    label_mass = LABEL_WEIGHT * (labels == torch.arange(species.shape[1]))

    ranking = (clean_species / TEMPERATURE).softmax(1) * (1 - label_mass.sum(1, keepdim=True))
    ranking_loss = functional.kl_div(
        (species / TEMPERATURE).log_softmax(1), (ranking + label_mass) * is_bird, reduction="sum"
    )
    presence = clean_species.sigmoid() * (1 - label_mass) + label_mass
    presence_loss = sum_cross_entropy(species + NON_BIRD_MARGIN * ~is_bird, presence * is_bird)
    other_loss = sum_cross_entropy(other_sounds, clean_other_sounds.sigmoid(), has_source.float())
    similarity = functional.cosine_similarity(embeddings, batch.clean.embeddings)
    embedding_loss = ((1 - similarity) * has_source[:, 0]).sum()
    speech_loss = sum_cross_entropy(speech_logits, batch.has_speech)
    total = ranking_loss + 0.2 * (presence_loss + other_loss) + 5 * embedding_loss + speech_loss
    return total / len(labels)


def sum_cross_entropy(logits: Tensor, targets: Tensor, weights: Tensor | None = None) -> Tensor:
    return functional.binary_cross_entropy_with_logits(logits, targets, weights, reduction="sum")


def create_mask_stage(recognizer: Recognizer) -> Stage:
    optimizer = torch.optim.Adam(recognizer.denoiser.network.parameters(), 1e-3, betas=ADAM_BETAS)
    return Stage(optimizer, partial(compute_mask_loss, recognizer))


def create_distillation_stage(recognizer: Recognizer) -> Stage:
    groups = [
        {"params": recognizer.denoiser.network.parameters(), "lr": 1.5e-3},
        {"params": recognizer.denoiser.parameters(recurse=False), "lr": 5e-3},
        {"params": recognizer.adapters.parameters(), "lr": 6e-4},
    ]
    optimizer = torch.optim.Adam(groups, betas=ADAM_BETAS)
    return Stage(optimizer, partial(compute_distillation_loss, recognizer))


def create_schedule(step_count: int) -> list[float]:
    """Returns learning rate factors: a warm-up, a plateau, then a linear decay from halfway."""
    return [
        min((step + 1) / WARMUP_STEP_COUNT, 1, 2 * (1 - step / step_count))
        for step in range(step_count)
    ]


def run_stage(
    rng: Generator,
    stage: Stage,
    draw_batch: Callable[[Generator], Batch],
    schedule: Iterable[float],
) -> None:
    """Runs one batch per thread and step, which scales better than PyTorch's own threads here."""
    optimizer = stage.optimizer
    parameters = [parameter for group in optimizer.param_groups for parameter in group["params"]]
    base_rates = [group["lr"] for group in optimizer.param_groups]

    def compute_gradients(batch_rng: Generator) -> tuple[float, tuple[Tensor, ...]]:
        loss = stage.compute_loss(draw_batch(batch_rng))
        return loss.item(), torch.autograd.grad(loss, parameters)

    losses: list[float] = []
    with ThreadPoolExecutor(THREAD_COUNT, initializer=configure_thread) as executor:
        for step, factor in enumerate(schedule, 1):
            results = list(executor.map(compute_gradients, rng.spawn(THREAD_COUNT)))
            for index, parameter in enumerate(parameters):
                parameter.grad = torch.stack([gradients[index] for _, gradients in results]).mean(0)
            nn.utils.clip_grad_norm_(parameters, MAX_GRADIENT_NORM, error_if_nonfinite=True)
            for group, base_rate in zip(optimizer.param_groups, base_rates, strict=True):
                group["lr"] = base_rate * factor
            optimizer.step()
            losses += [loss for loss, _ in results]
            if step % LOG_INTERVAL == 0:
                logging.info("Step %d: loss %.3f", step, sum(losses) / len(losses))
                losses.clear()


def configure_thread() -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
