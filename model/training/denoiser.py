"""Rewrites BirdNET's two spectrograms with masks from the mask network."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from birdnet import BAND_COUNT, FRAME_COUNT, FrontEnd
from dataset import WINDOW_SAMPLE_COUNT
from mask_network import ANALYSIS_FILTERS, MaskNetwork, compute_power

# Close to BirdNET's own exponents, 0.23 and 0.19.
POWER_EXPONENT = 0.2
LEVEL_FLOOR = 0.05
INITIAL_MAX_GAIN = 2.0
# A hard mask removes weak notes with the noise, so the gain follows its logit gently.
GAIN_MASK_SLOPE = 0.2


def compute_band_overlap(front_end: FrontEnd) -> Tensor:
    """Returns [2 * BAND_COUNT, BIN_COUNT]: the share of each BirdNET band in each mask bin."""

    def compute_response(filters: Tensor) -> Tensor:
        return torch.abs(torch.fft.rfft(filters, 4096)).square()

    bands = torch.cat([compute_response(filters) for filters, _, _ in front_end.spectrograms])
    cosines, sines = compute_response(ANALYSIS_FILTERS).chunk(2)
    return functional.normalize(bands @ (cosines + sines).T, p=1)


class Denoiser(nn.Module):
    """One mask scales BirdNET's spectrograms; the other adds detail from the power spectrogram."""

    analysis_filters: Tensor
    overlap: Tensor

    def __init__(self, front_end: FrontEnd) -> None:
        super().__init__()
        self.network = MaskNetwork()
        # Buffers are saved with the parameters, so the graph builder need not derive them.
        self.register_buffer("analysis_filters", ANALYSIS_FILTERS.clone())
        self.register_buffer("overlap", compute_band_overlap(front_end))
        noise = 0.1 * torch.randn(4, WINDOW_SAMPLE_COUNT)
        band_levels = front_end(noise).mean((0, 3)).view(-1, 1)
        detail_scale = band_levels / compute_power(noise).pow(POWER_EXPONENT).mean()
        self.log_detail = nn.Parameter((0.2 * detail_scale).log())
        self.log_gain = nn.Parameter(torch.full_like(band_levels, INITIAL_MAX_GAIN).log())
        self.level_exponent = nn.Parameter(torch.full_like(band_levels, -0.2))

    def forward(self, normalized: Tensor, spectrograms: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the denoised spectrograms and the logit of speech."""
        power = compute_power(normalized)
        mask_logits, speech_logits = self.network(power)
        gain_mask = (GAIN_MASK_SLOPE * mask_logits[:, 0]).sigmoid()
        detail_mask = mask_logits[:, 1].sigmoid()
        bands = spectrograms.flatten(1, 2)
        log_level = (bands.mean(2, keepdim=True) + LEVEL_FLOOR).log()
        gain = self.overlap @ gain_mask * (self.log_gain + self.level_exponent * log_level).exp()
        detail_matrix = self.overlap * self.log_detail.exp()
        detail = detail_matrix @ (detail_mask * (POWER_EXPONENT * power[:, 0].log()).exp())
        denoised = bands * repeat_frames(gain) + repeat_frames(detail)
        return denoised.view(-1, 2, BAND_COUNT, FRAME_COUNT), speech_logits


def repeat_frames(value: Tensor) -> Tensor:
    return torch.stack([value, value], 3).flatten(2)[..., :FRAME_COUNT]
