"""Replaces the committed parameters only with ones that evaluate at least as well."""

import json
import logging
import subprocess
from pathlib import Path

from labels import ROOT_DIRECTORY

PARAMETERS_PATH = ROOT_DIRECTORY / "model/graph/parameters/yardsong.safetensors"
# One metric may lose this much, about two clips, when the others gain more.
METRIC_TOLERANCE = 0.01
METRIC_SIGNS = {"top1": 1, "confidentCorrect": 1, "confidentWrong": -1}

# The output of `npm run evaluate -- --json`: metrics by condition.
Evaluation = dict[str, dict[str, float]]


def evaluate_parameters(parameters_path: Path, clip_directory: Path) -> Evaluation:
    """Runs the app's own pipeline, so the result includes quantization."""
    script = "scripts/evaluateParameters.ts"
    command = ["npx", "tsx", script, str(parameters_path), "--json", str(clip_directory)]
    evaluation: Evaluation = json.loads(subprocess.check_output(command, cwd=ROOT_DIRECTORY))
    logging.info("%s: %s", parameters_path.name, evaluation)
    return evaluation


def find_regressions(current: Evaluation, candidate: Evaluation) -> list[str]:
    gains = {
        f"{condition} {metric}": sign * (candidate[condition][metric] - current[condition][metric])
        for condition in current
        for metric, sign in METRIC_SIGNS.items()
    }
    tolerance = METRIC_TOLERANCE if sum(gains.values()) > 0 else 0
    return [f"{name} is worse by {-gain:.3f}" for name, gain in gains.items() if gain < -tolerance]


def promote_candidate(candidate_path: Path, clip_directory: Path) -> None:
    regressions = find_regressions(
        evaluate_parameters(PARAMETERS_PATH, clip_directory),
        evaluate_parameters(candidate_path, clip_directory),
    )
    if regressions:
        raise SystemExit(f"Rejected {candidate_path}: {'; '.join(regressions)}")
    candidate_path.replace(PARAMETERS_PATH)
    logging.info("Replaced %s", PARAMETERS_PATH)
