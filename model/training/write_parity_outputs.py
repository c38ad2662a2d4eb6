"""Writes model/test/parityOutputs.json: the unmodified TFLite model's outputs on the test inputs."""

import argparse
import csv
import json
import subprocess
from pathlib import Path

import numpy as np
from ai_edge_litert.interpreter import Interpreter

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
# Lower probabilities are omitted, and the test reads them as 0.
MIN_PROBABILITY = 0.001


def read_label_indices(weights_directory: Path) -> dict[str, list[int]]:
    labels = (weights_directory / "labels/en_us.txt").read_text(encoding="utf-8").splitlines()
    with (ROOT_DIRECTORY / "data/species.csv").open(encoding="utf-8") as species_file:
        return {
            row["species_id"]: [labels.index(label) for label in row["birdnet_labels"].split(";")]
            for row in csv.DictReader(species_file)
        }


def compute_probabilities(
    interpreter: Interpreter, samples: list[float], label_indices: dict[str, list[int]]
) -> dict[str, float]:
    window = np.array([samples], np.float32)
    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], window)
    interpreter.invoke()
    logits = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])[0]
    probabilities = 1 / (1 + np.exp(-logits))
    return {
        species_id: round(float(probabilities[indices].max()), 4)
        for species_id, indices in label_indices.items()
        if probabilities[indices].max() >= MIN_PROBABILITY
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_directory", type=Path, help="the makers' unpacked archive")
    weights_directory = parser.parse_args().weights_directory

    interpreter = Interpreter(str(weights_directory / "audio-model.tflite"))
    interpreter.allocate_tensors()
    label_indices = read_label_indices(weights_directory)
    command = ["npx", "tsx", "model/test/printParityInputs.ts"]
    inputs = json.loads(subprocess.check_output(command, cwd=ROOT_DIRECTORY))
    outputs = {
        name: compute_probabilities(interpreter, samples, label_indices)
        for name, samples in inputs.items()
    }
    output_path = ROOT_DIRECTORY / "model/test/parityOutputs.json"
    output_path.write_text(json.dumps(outputs, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
