"""Writes the development set's validation and test halves as manifests for `npm run evaluate`."""

import argparse
import csv
from pathlib import Path

from dataset import read_manifest, read_manifest_rows, split_clips
from labels import ROOT_DIRECTORY

OUTPUT_DIRECTORY = ROOT_DIRECTORY / ".cache/training"
VALIDATION_DIRECTORY = OUTPUT_DIRECTORY / "validation"
TEST_DIRECTORY = OUTPUT_DIRECTORY / "test"


def write_splits(development_directory: Path) -> None:
    source = development_directory.resolve()
    rows = {source / row["file"]: row for row in read_manifest_rows(source)}
    splits = split_clips(read_manifest(source))
    for directory, clips in zip((VALIDATION_DIRECTORY, TEST_DIRECTORY), splits, strict=True):
        directory.mkdir(parents=True, exist_ok=True)
        with (directory / "manifest.csv").open("w", encoding="utf-8", newline="") as manifest:
            writer = csv.DictWriter(manifest, list(rows[clips[0].path]))
            writer.writeheader()
            writer.writerows({**rows[clip.path], "file": clip.path} for clip in clips)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("development_directory", type=Path, help="holds manifest.csv")
    write_splits(parser.parse_args().development_directory)
    print(f"Wrote {VALIDATION_DIRECTORY} and {TEST_DIRECTORY}")


if __name__ == "__main__":
    main()
