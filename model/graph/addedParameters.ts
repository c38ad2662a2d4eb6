import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FloatTensor } from './graphBuilder';

/** Written by model/training/train.py. The names are those of its PyTorch state dict. */
const PARAMETERS_PATH = path.join(__dirname, 'parameters/yardsong.safetensors');
const HEADER_OFFSET = 8;

export type AddedParameters = {
  hasTensor: (name: string) => boolean;
  readTensor: (name: string) => FloatTensor;
};

type SafetensorsHeader = Partial<Record<string, { shape: number[]; data_offsets: number[] }>>;

/** Reads a safetensors file of FP32 tensors: a header length, a JSON header, then the values. */
export function readAddedParameters(filePath: string = PARAMETERS_PATH): AddedParameters {
  const bytes = readFileSync(filePath);
  const dataOffset = HEADER_OFFSET + Number(bytes.readBigUInt64LE());
  const header = JSON.parse(bytes.toString('utf8', HEADER_OFFSET, dataOffset)) as SafetensorsHeader;

  return {
    hasTensor: (name) => name in header,
    readTensor: (name) => {
      const entry = header[name];
      if (!entry) {
        throw new Error(`${filePath} has no tensor named "${name}"`);
      }
      const [start, end] = entry.data_offsets.map((offset) => dataOffset + offset);
      const alignedCopy = new Uint8Array(bytes.subarray(start, end));
      return { shape: entry.shape, values: new Float32Array(alignedCopy.buffer) };
    },
  };
}
