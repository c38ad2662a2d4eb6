"""Trains the parameters that Yardsong adds to BirdNET. docs/training.md describes the method."""

import argparse
import logging
import os
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from safetensors.torch import load_file, save_file

import fitting
from augmentation import FieldSimulator
from calibration import compute_clip_logits, fit_calibration
from dataset import Clip, decode_audio, read_manifest, split_clips, split_into_windows
from examples import (
    NON_BIRD,
    UNKNOWN_BIRD,
    Segment,
    build_examples,
    draw_batch,
    select_bird_segments,
)
from promotion import PARAMETERS_PATH, promote_candidate
from quantization import measure_quantization
from recognizer import Birdnet, Recognizer
from split_development import OUTPUT_DIRECTORY, TEST_DIRECTORY, write_splits

CANDIDATE_PATH = OUTPUT_DIRECTORY / "candidate.safetensors"
QUANTIZATION_WINDOW_COUNT = 128
MAX_UTTERANCE_COUNT = 700
# A development recording is longer than a reference sample, and its background more varied.
VALIDATION_REPEAT_COUNT = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    add_argument = parser.add_argument
    add_argument("--weights", type=Path, required=True, help="the makers' unpacked archive")
    add_argument("--reference", type=Path, required=True, help="trimmed samples, with manifest.csv")
    add_argument("--development", type=Path, required=True, help="clean, field and non-bird clips")
    add_argument("--speech", type=Path, required=True, nargs="+", help="recordings of speech")
    add_argument("--non-bird", type=Path, default=[], nargs="+", help="sounds of other sources")
    add_argument("--export", type=Path, help="the server's training export, unzipped")
    add_argument("--steps", type=int, default=1200, help="distillation steps of 32 windows")
    add_argument("--examples", type=int, default=14_000, help="clean windows, 130 kB each")
    add_argument("--mask-steps", type=int, default=0, help="above 0, start from random parameters")
    add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def find_species_index(birdnet: Birdnet, clip: Clip) -> int:
    if clip.species_id not in birdnet.species_ids:
        raise SystemExit(f'{clip.path}: species_id "{clip.species_id}" is not in data/species.csv')
    return birdnet.species_ids.index(clip.species_id)


def load_segments(
    birdnet: Birdnet, arguments: argparse.Namespace, validation_clips: list[Clip]
) -> list[Segment]:
    segments: list[Segment] = []
    for clip in read_manifest(arguments.export) if arguments.export else []:
        species_index = find_species_index(birdnet, clip)
        segments += select_bird_segments(birdnet, decode_audio(clip.path), species_index)
    logging.info("Selected %d windows from the training export", len(segments))
    segments += [
        Segment(decode_audio(clip.path), find_species_index(birdnet, clip))
        for clip in read_manifest(arguments.reference)
    ]
    segments += [Segment(decode_audio(path), NON_BIRD) for path in arguments.non_bird]
    # Unlabelled and transposed, so that the originals still serve for calibration.
    return segments + VALIDATION_REPEAT_COUNT * [
        Segment(decode_audio(clip.path), UNKNOWN_BIRD if clip.species_id else NON_BIRD)
        for clip in validation_clips
        if clip.condition != "field" and clip.label != "speech"
    ]


def train_recognizer(
    rng: Generator,
    recognizer: Recognizer,
    arguments: argparse.Namespace,
    validation_clips: list[Clip],
) -> None:
    segments = load_segments(recognizer.birdnet, arguments, validation_clips)
    noise_paths = {clip.noise_path for clip in validation_clips}
    noises = [
        decode_audio(clip.path)
        for clip in validation_clips
        if clip.path in noise_paths and clip.label != "speech"
    ]
    utterances = [*map(decode_audio, rng.permutation(arguments.speech)[:MAX_UTTERANCE_COUNT])]
    logging.info("Building %d examples from %d segments", arguments.examples, len(segments))
    simulator = FieldSimulator(rng, noises, utterances, max(10, arguments.examples // 5))
    examples = build_examples(rng, recognizer.birdnet, segments, arguments.examples)

    for stage, step_count in (
        (fitting.create_mask_stage(recognizer), arguments.mask_steps),
        (fitting.create_distillation_stage(recognizer), arguments.steps),
    ):
        schedule = fitting.create_schedule(step_count)
        fitting.run_stage(rng, stage, lambda rng: draw_batch(rng, examples, simulator), schedule)


def write_candidate(
    rng: Generator, recognizer: Recognizer, validation_clips: list[Clip], revision: torch.Tensor
) -> None:
    logging.info("Quantizing and calibrating")
    indices = rng.permutation(len(validation_clips))[:QUANTIZATION_WINDOW_COUNT]
    recordings = (decode_audio(validation_clips[index].path) for index in indices)
    windows = np.stack([rng.choice(split_into_windows(samples)) for samples in recordings])
    clip_logits = compute_clip_logits(recognizer, validation_clips)
    tensors = {
        "revision": revision,
        **recognizer.state_dict(),
        **fit_calibration(clip_logits, recognizer.birdnet.frequencies),
        **measure_quantization(recognizer, torch.tensor(windows)),
    }
    save_file(tensors, CANDIDATE_PATH)


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    fitting.configure_thread()
    torch.manual_seed(arguments.seed)
    rng = np.random.default_rng(arguments.seed)
    # The TypeScript evaluation reads the same weights.
    os.environ["BIRDNET_MODEL_DIRECTORY"] = str(arguments.weights.resolve())
    write_splits(arguments.development)
    validation_clips, _ = split_clips(read_manifest(arguments.development))

    recognizer = Recognizer(Birdnet(arguments.weights))
    committed = load_file(PARAMETERS_PATH)
    if not arguments.mask_steps:
        recognizer.load_state_dict({name: committed[name] for name in recognizer.state_dict()})
    train_recognizer(rng, recognizer, arguments, validation_clips)
    write_candidate(rng, recognizer, validation_clips, committed["revision"] + 1)
    promote_candidate(CANDIDATE_PATH, TEST_DIRECTORY)


if __name__ == "__main__":
    main()
