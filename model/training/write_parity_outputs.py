"""Writes model/test/parityOutputs.json: the unmodified model's outputs on the test inputs."""

import argparse
import json
import subprocess
from pathlib import Path

import numpy as np

from labels import ROOT_DIRECTORY
from original_model import OriginalModel

# Lower probabilities are omitted, and the test reads them as 0.
MIN_PROBABILITY = 0.001


def compute_probabilities(model: OriginalModel, samples: list[float]) -> dict[str, float]:
    probabilities = model.compute_probabilities(np.array(samples, np.float32))
    return {
        species_id: round(float(probabilities[indices].max()), 4)
        for species_id, indices in model.labels.species_indices.items()
        if probabilities[indices].max() >= MIN_PROBABILITY
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_directory", type=Path, help="the makers' unpacked archive")
    model = OriginalModel(parser.parse_args().weights_directory)

    command = ["npx", "tsx", "model/test/printParityInputs.ts"]
    inputs = json.loads(subprocess.check_output(command, cwd=ROOT_DIRECTORY))
    outputs = {name: compute_probabilities(model, samples) for name, samples in inputs.items()}
    output_path = ROOT_DIRECTORY / "model/test/parityOutputs.json"
    output_path.write_text(json.dumps(outputs, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
