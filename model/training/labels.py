"""Maps the catalog and the non-bird sounds in data/ to the lines of BirdNET's label file."""

import csv
from dataclasses import dataclass
from pathlib import Path

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]


@dataclass(frozen=True)
class Labels:
    """Both dictionaries are keyed by species id, in catalog order."""

    species_indices: dict[str, list[int]]
    frequencies: dict[str, float]
    non_bird_indices: list[int]


def read_lines(path: Path) -> list[str]:
    return path.read_text(encoding="utf-8").splitlines()


def read_labels(weights_directory: Path) -> Labels:
    lines = read_lines(weights_directory / "labels/en_us.txt")
    rows = list(csv.DictReader(read_lines(ROOT_DIRECTORY / "data/species.csv")))
    return Labels(
        {row["species_id"]: [*map(lines.index, row["birdnet_labels"].split(";"))] for row in rows},
        {row["species_id"]: float(row["us_mean_frequency"]) for row in rows},
        [*map(lines.index, read_lines(ROOT_DIRECTORY / "data/non_bird_labels.txt"))],
    )
