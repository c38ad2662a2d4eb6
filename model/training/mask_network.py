"""A small U-Net that estimates which time-frequency cells hold an animal's voice."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from dataset import SAMPLE_RATE_HZ

BIN_COUNT = 128
FILTER_LENGTH = 416
# These centre mask frame k on BirdNET's frames 2k and 2k + 1.
FILTER_HOP = 257
FILTER_OFFSET = 199
POWER_FLOOR = 1e-8


def get_bin_frequencies_hz() -> Tensor:
    """Bins are 40 Hz apart at 100 Hz, for doves and owls, and 115 Hz apart near 10 kHz."""
    return 60 + torch.linspace(40, 115, BIN_COUNT).cumsum(0)


def create_analysis_filters() -> Tensor:
    """Returns BIN_COUNT windowed cosines followed by BIN_COUNT windowed sines."""
    times_sec = torch.arange(FILTER_LENGTH) / SAMPLE_RATE_HZ
    phase = 2 * torch.pi * get_bin_frequencies_hz()[:, None] * times_sec
    window = torch.kaiser_window(FILTER_LENGTH, periodic=False, beta=4.5)
    window = window - window[0]
    filters = torch.cat([phase.cos(), phase.sin()]) * window
    # Zero-sum filters ignore the DC offset that min-max normalization adds.
    return filters - window * filters.sum(1, keepdim=True) / window.sum()


ANALYSIS_FILTERS = create_analysis_filters()


def compute_power(windows: Tensor) -> Tensor:
    """Returns the power spectrogram, [batch, 1, BIN_COUNT, 256].

    BirdNET's own spectrograms keep only the real part of the STFT, which hides weak signals.
    """
    frames = windows[:, FILTER_OFFSET:].unfold(1, FILTER_LENGTH, FILTER_HOP)
    real, imaginary = (ANALYSIS_FILTERS @ frames.contiguous().mT).square().chunk(2, 1)
    return (real + imaginary + POWER_FLOOR)[:, None]


class MaskNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Conv2d(2, 16, 4, stride=2, padding=1)
        self.frequency_bias = nn.Parameter(torch.zeros(16, BIN_COUNT // 2, 1))
        self.encoders = nn.ModuleList(
            nn.Conv2d(inputs, outputs, 3, stride=2, padding=1)
            for inputs, outputs in ((16, 32), (32, 48), (48, 64))
        )
        self.context = nn.Conv2d(64, 64, 1)
        self.bottleneck = nn.Conv2d(64, 64, 3, padding=2, dilation=2)
        self.decoders = nn.ModuleList(
            nn.Conv2d(inputs, outputs, 3, padding=1)
            for inputs, outputs in ((64, 48), (48, 32), (32, 16))
        )
        self.refine = nn.Conv2d(16, 16, 3, padding=1)
        self.head = nn.Conv2d(16, 8, 1)
        self.speech_hidden = nn.Conv2d(64, 32, 1)
        self.speech_head = nn.Conv2d(32, 1, 1)
        for layer in (self.stem, *self.encoders, *self.decoders, self.refine):
            nn.init.kaiming_normal_(layer.get_parameter("weight"), a=0.7)
        # Most cells hold noise. From a neutral start, the first steps saturate every mask at zero.
        nn.init.constant_(self.head.get_parameter("bias"), -2)

    def forward(self, power: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the logits of two masks of the size of `power`, and the logit of speech.

        Speech is detected here because BirdNET receives spectrograms in which it is suppressed.
        """
        log_power = power.log()
        contrast = functional.softplus(log_power - log_power.mean(3, keepdim=True))
        inputs = torch.cat([contrast - 1, 0.2 * log_power], 1)
        inputs = inputs.contiguous(memory_format=torch.channels_last)
        hidden: Tensor = (self.stem(inputs) + self.frequency_bias).relu()
        skips = []
        for encoder in self.encoders:
            skips.append(hidden)
            hidden = encoder(hidden).relu()
        hidden = hidden + self.context(hidden.mean((2, 3), keepdim=True))
        hidden = hidden + self.bottleneck(hidden).relu()
        speech_features = self.speech_hidden(hidden).relu().mean((2, 3), keepdim=True)
        for decoder in self.decoders:
            hidden = functional.interpolate(decoder(hidden).relu(), scale_factor=2) + skips.pop()
        mask_logits = functional.pixel_shuffle(self.head(self.refine(hidden).relu()), 2)
        return mask_logits.contiguous(), self.speech_head(speech_features).flatten()
