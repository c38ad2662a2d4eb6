"""BirdNET V2.4 as differentiable PyTorch modules, read from the makers' TFLite file."""

from pathlib import Path
from typing import Any

import numpy as np
import torch
from ai_edge_litert import schema_py_generated as schema
from torch import Tensor, nn
from torch.nn import functional

from dataset import SAMPLE_RATE_HZ, SOURCE_SAMPLE_RATE_HZ

BAND_COUNT = 96
FRAME_COUNT = 511

# (frame length at 48 kHz, hop at 22.05 kHz, mel matrix tensor, exponent tensor)
SPECTROGRAMS = ((2048, 128, 166, 165), (1024, 129, 168, 167))
BACKBONE_OPERATORS = range(93, 375)
DENSE_OPERATOR = 375

Operator = schema.BuiltinOperator
SHAPE_OPERATORS = (Operator.SHAPE, Operator.STRIDED_SLICE, Operator.PACK)


class TfliteModel:
    def __init__(self, path: Path) -> None:
        self.model = schema.ModelT.InitFromPackedBuf(path.read_bytes(), 0)
        self.operators = self.model.subgraphs[0].operators

    def get_code(self, operator: Any) -> int:
        return int(self.model.operatorCodes[operator.opcodeIndex].builtinCode)

    def is_weight(self, tensor_index: int) -> bool:
        tensor = self.model.subgraphs[0].tensors[tensor_index]
        has_data = self.model.buffers[tensor.buffer].data is not None
        return has_data and tensor.type == schema.TensorType.FLOAT32

    def read_weight(self, tensor_index: int) -> Tensor:
        tensor = self.model.subgraphs[0].tensors[tensor_index]
        values = np.frombuffer(self.model.buffers[tensor.buffer].data, np.float32)
        return torch.tensor(values.reshape(tensor.shape if values.size > 1 else ()))


def fold_filters(mel_matrix: Tensor, frame_length: int) -> Tensor:
    """Folds window, real DFT and mel matrix into filters. Bins above Nyquist alias at half gain."""
    tap_count = round(frame_length * SAMPLE_RATE_HZ / SOURCE_SAMPLE_RATE_HZ)
    phase = torch.arange(tap_count, dtype=torch.float64) * (
        2 * torch.pi * SOURCE_SAMPLE_RATE_HZ / SAMPLE_RATE_HZ / frame_length
    )
    bins = torch.arange(mel_matrix.shape[1])
    gain = torch.where(bins * SOURCE_SAMPLE_RATE_HZ / frame_length > SAMPLE_RATE_HZ / 2, 0.5, 1.0)
    filters = (mel_matrix * gain).double() @ torch.cos(bins[:, None] * phase)
    hann_window = 0.5 - 0.5 * torch.cos(phase)
    return (filters * hann_window * SOURCE_SAMPLE_RATE_HZ / SAMPLE_RATE_HZ).flip(0).float()


def normalize_windows(windows: Tensor) -> Tensor:
    shifted = windows - windows.amin(1, keepdim=True)
    return shifted / (shifted.amax(1, keepdim=True) + 1e-6) * 2 - 1


class FrontEnd:
    def __init__(self, model: TfliteModel) -> None:
        self.spectrograms = [
            (fold_filters(model.read_weight(mel), length), hop, model.read_weight(exponent))
            for length, hop, mel, exponent in SPECTROGRAMS
        ]

    def __call__(self, normalized: Tensor) -> Tensor:
        """Maps normalized windows to [batch, 2, BAND_COUNT, FRAME_COUNT]."""
        channels = []
        for filters, hop, exponent in self.spectrograms:
            frames = functional.pad(normalized, (0, hop)).unfold(1, filters.shape[1], hop)
            bands = frames[:, :FRAME_COUNT].contiguous() @ filters.T
            channels.append((bands.square().clamp_min(1e-30).log() * exponent).exp().mT)
        return torch.stack(channels, 1)


class Backbone(nn.Module):
    """The frozen convolutional network, with low-rank adapters on its dense convolutions.

    Adapters are keyed by the TFLite index of the weight tensor that they are added to.
    """

    def __init__(self, model: TfliteModel, adapter_rank: int = 0) -> None:
        super().__init__()
        self.operators = [
            (model.get_code(operator), operator)
            for operator in (model.operators[index] for index in BACKBONE_OPERATORS)
            if model.get_code(operator) not in SHAPE_OPERATORS
        ]
        self.weights: dict[int, Tensor] = {}
        self.up = nn.ParameterDict()
        self.down = nn.ParameterDict()
        for code, operator in self.operators:
            for index in filter(model.is_weight, operator.inputs):
                self.weights[index] = convert_layout(code, model.read_weight(index))
            input_shape = model.model.subgraphs[0].tensors[operator.inputs[0]].shape
            if adapter_rank and code == Operator.CONV_2D and input_shape[1] > 1:
                self.add_adapter(operator.inputs[1], adapter_rank)

    def add_adapter(self, index: int, rank: int) -> None:
        weight = self.weights[index].flatten(1)
        self.up[str(index)] = torch.zeros(weight.shape[0], rank)
        self.down[str(index)] = torch.randn(rank, weight.shape[1]) / weight.shape[1] ** 0.5

    def get_adapter(self, key: str) -> tuple[Tensor, Tensor]:
        """Scales `up` by each filter's norm, so that one learning rate suits every layer."""
        norms = self.weights[int(key)].flatten(1).norm(dim=1, keepdim=True)
        return self.up[key] * norms, self.down[key]

    def forward(self, spectrograms: Tensor) -> Tensor:
        """Returns the 1,024-value embedding of each window."""
        return self.compute_tensors(spectrograms)[self.operators[-1][1].outputs[0]].flatten(1)

    def compute_tensors(self, spectrograms: Tensor) -> dict[int, Tensor]:
        """Returns the weights and activations by TFLite index, except the outputs of LOGISTIC."""
        values = {**self.weights, self.operators[0][1].inputs[0]: spectrograms}
        for key in self.up:
            up, down = self.get_adapter(key)
            values[int(key)] = values[int(key)] + (up @ down).view(values[int(key)].shape)
        logistic_inputs: dict[int, int] = {}
        for code, operator in self.operators:
            first, output = operator.inputs[0], operator.outputs[0]
            if code == Operator.LOGISTIC:
                # Deferred to the MUL that consumes it: the fused SiLU is much faster to train.
                logistic_inputs[output] = first
            elif code == Operator.MUL and logistic_inputs.get(operator.inputs[1]) == first:
                values[output] = functional.silu(values[first])
            elif code == Operator.MUL and operator.inputs[1] in logistic_inputs:
                gate = values[logistic_inputs[operator.inputs[1]]].sigmoid()
                values[output] = values[first] * gate
            else:
                inputs = [values[index] for index in operator.inputs if index in values]
                values[output] = run_operator(code, operator.builtinOptions, inputs)
        return values


def convert_layout(code: int, weight: Tensor) -> Tensor:
    if code in (Operator.ADD, Operator.MUL):
        return weight.view(-1, 1, 1)
    if weight.dim() == 1:
        return weight
    axes = (3, 0, 1, 2) if code == Operator.DEPTHWISE_CONV_2D else (0, 3, 1, 2)
    return weight.permute(axes).contiguous()


def run_convolution(options: Any, value: Tensor, weight: Tensor, bias: Tensor) -> Tensor:
    padding = (0, 0)
    if options.padding == schema.Padding.SAME:
        padding = ((weight.shape[2] - 1) // 2, (weight.shape[3] - 1) // 2)
        if value.shape[3] % options.strideW:
            value = functional.pad(value, (0, 1))
    return functional.conv2d(
        value.contiguous(memory_format=torch.channels_last),
        weight,
        bias,
        stride=(options.strideH, options.strideW),
        padding=padding,
        groups=value.shape[1] // weight.shape[1],
    )


def run_operator(code: int, options: Any, inputs: list[Tensor]) -> Tensor:
    match code:
        case Operator.CONV_2D | Operator.DEPTHWISE_CONV_2D:
            result = run_convolution(options, *inputs)
        case Operator.ADD:
            result = inputs[0] + inputs[1]
        case Operator.MUL:
            result = inputs[0] * inputs[1]
        case Operator.PAD:
            result = functional.pad(inputs[0], (1, 1, 1, 1))
        case Operator.MEAN:
            result = functional.adaptive_avg_pool2d(inputs[0], 1)
        case Operator.AVERAGE_POOL_2D:
            result = functional.avg_pool2d(inputs[0], (options.filterHeight, options.filterWidth))
        case Operator.MAX_POOL_2D:
            result = functional.max_pool2d(inputs[0], (options.filterHeight, options.filterWidth))
        case Operator.CONCATENATION:
            result = torch.cat(inputs, 1)
        case Operator.RESHAPE:
            result = inputs[0]
        case _:
            raise ValueError(f"Unsupported TFLite operator code {code}")
    activation = getattr(options, "fusedActivationFunction", None)
    return result.relu() if activation == schema.ActivationFunctionType.RELU else result
