"""The baseline: unmodified BirdNET on LiteRT, with all its bird labels and the app's pooling."""

from pathlib import Path

import av
import numpy as np
from ai_edge_litert.interpreter import Interpreter

from dataset import (
    SAMPLE_RATE_HZ,
    SOURCE_SAMPLE_RATE_HZ,
    Samples,
    resample_frames,
    split_into_windows,
)
from labels import read_labels

POOLED_WINDOW_COUNT = 3
MAX_MATCH_COUNT = 5
MIN_LISTED_SCORE = 0.05
MIN_CONFIDENT_SCORE = 0.2


class OriginalModel:
    def __init__(self, directory: Path, thread_count: int = 1) -> None:
        model_path = str(directory / "audio-model.tflite")
        self.interpreter = Interpreter(model_path, num_threads=thread_count)
        self.interpreter.allocate_tensors()
        self.labels = read_labels(directory)

    def compute_probabilities(self, window: Samples) -> Samples:
        """Maps 3 s at 48 kHz to the probability of every label."""
        self.interpreter.set_tensor(self.interpreter.get_input_details()[0]["index"], window[None])
        self.interpreter.invoke()
        logits = self.interpreter.get_tensor(self.interpreter.get_output_details()[0]["index"])
        return np.asarray(1 / (1 + np.exp(-logits[0])))

    def rank_labels(self, samples: Samples) -> list[tuple[int, float]]:
        """Maps PCM at 22.05 kHz to the (label index, score) of each listed match."""
        frame = av.AudioFrame.from_ndarray(samples[None], format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE_HZ
        resampled = resample_frames([frame], SOURCE_SAMPLE_RATE_HZ)
        windows = split_into_windows(resampled, SOURCE_SAMPLE_RATE_HZ)
        probabilities = np.sort([self.compute_probabilities(window) for window in windows], axis=0)
        scores = probabilities[-POOLED_WINDOW_COUNT:].mean(0)
        scores[self.labels.non_bird_indices] = 0
        listed = [(int(i), float(scores[i])) for i in np.flatnonzero(scores >= MIN_LISTED_SCORE)]
        return sorted(listed, key=lambda match: -match[1])[:MAX_MATCH_COUNT]
