"""BirdNET with the parameters that Yardsong adds. model/graph builds the same function in ONNX."""

from pathlib import Path

import torch
from torch import Tensor, nn

from birdnet import DENSE_OPERATOR, Backbone, FrontEnd, TfliteModel, normalize_windows
from denoiser import Denoiser
from labels import read_labels

ADAPTER_RANK = 8
# PyTorch selects its fast 1x1 convolution on one thread from this batch size.
BATCH_SIZE = 16


class Birdnet:
    """The frozen original, with its dense layer sliced to the catalog and the non-bird labels."""

    def __init__(self, directory: Path) -> None:
        self.tflite = TfliteModel(directory / "audio-model.tflite")
        self.front_end = FrontEnd(self.tflite)
        self.backbone = Backbone(self.tflite)
        _, weight_index, bias_index = self.tflite.operators[DENSE_OPERATOR].inputs
        weight, bias = self.tflite.read_weight(weight_index), self.tflite.read_weight(bias_index)

        labels = read_labels(directory)
        self.species_ids = list(labels.species_indices)
        self.frequencies = torch.tensor(list(labels.frequencies.values()))
        # A species has one or two labels, so its first and last cover them.
        indices = [group[end] for end in (0, -1) for group in labels.species_indices.values()]
        indices += labels.non_bird_indices
        self.dense_weight, self.dense_bias = weight[indices], bias[indices]

    @torch.no_grad()
    def embed_windows(self, windows: Tensor) -> Tensor:
        batches = (normalize_windows(batch.float()) for batch in windows.split(BATCH_SIZE))
        return torch.cat([self.backbone(self.front_end(batch)) for batch in batches])

    def compute_logits(self, embeddings: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the logits of the catalog species and of the non-bird labels."""
        logits = embeddings @ self.dense_weight.T + self.dense_bias
        count = len(self.species_ids)
        return logits[:, :count].maximum(logits[:, count : 2 * count]), logits[:, 2 * count :]


class Recognizer(nn.Module):
    """Its state dict holds only added parameters: BirdNET's tensors are plain attributes."""

    def __init__(self, birdnet: Birdnet) -> None:
        super().__init__()
        self.birdnet = birdnet
        self.denoiser = Denoiser(birdnet.front_end)
        self.adapters = Backbone(birdnet.tflite, ADAPTER_RANK)

    def forward(self, windows: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the embedding and the logit of speech for each window."""
        normalized = normalize_windows(windows)
        denoised, speech_logits = self.denoiser(normalized, self.birdnet.front_end(normalized))
        return self.adapters(denoised), speech_logits
