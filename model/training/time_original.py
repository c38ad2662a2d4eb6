"""Times the unmodified model for scripts/bench/classifier.ts, which interleaves it with ours.

Each input line holds base64 FP32 PCM at 22.05 kHz. Each output line is the time to rank it, in ms.
"""

import argparse
import base64
import sys
import time
from pathlib import Path

import numpy as np

from original_model import OriginalModel


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_directory", type=Path, help="the makers' unpacked archive")
    parser.add_argument("thread_count", type=int)
    arguments = parser.parse_args()

    model = OriginalModel(arguments.weights_directory, arguments.thread_count)
    for line in sys.stdin:
        samples = np.frombuffer(base64.b64decode(line), np.float32)
        start_sec = time.perf_counter()
        model.rank_labels(samples)
        print((time.perf_counter() - start_sec) * 1000, flush=True)


if __name__ == "__main__":
    main()
