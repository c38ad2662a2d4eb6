import { ByteBuffer } from 'flatbuffers';

import type { FloatTensor } from './graphBuilder';

export type TfliteOperator = {
  /** A value of the schema's BuiltinOperator enum. */
  code: number;
  inputIndices: number[];
  outputIndex: number;
  /** Read a field of the operator's options table by its index in the schema. The default is 0. */
  readEnumOption: (fieldIndex: number) => number;
  readIntegerOption: (fieldIndex: number) => number;
};

export type TfliteModel = {
  operators: TfliteOperator[];
  readFloatTensor: (tensorIndex: number) => FloatTensor;
  readIntegerTensor: (tensorIndex: number) => number[];
};

// Field indices in TensorFlow Lite's schema.fbs.
const MODEL_FIELDS = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH_FIELDS = { tensors: 0, operators: 3 };
const TENSOR_FIELDS = { shape: 0, buffer: 2 };
const OPERATOR_FIELDS = { opcodeIndex: 0, inputs: 1, outputs: 2, builtinOptions: 4 };
const OPERATOR_CODE_FIELDS = { deprecatedBuiltinCode: 0 };
const BUFFER_FIELDS = { data: 0 };

/** Reads the parts of a TFLite flatbuffer that the converter needs. A table is its byte position. */
export function parseTfliteModel(bytes: Uint8Array): TfliteModel {
  const buffer = new ByteBuffer(bytes);

  /** Returns 0 when the table omits the field. */
  function findField(table: number, fieldIndex: number): number {
    const offset = buffer.__offset(table, 4 + 2 * fieldIndex);
    return offset && table + offset;
  }

  function readEnum(table: number, fieldIndex: number): number {
    const position = findField(table, fieldIndex);
    return position && buffer.readInt8(position);
  }

  function readInteger(table: number, fieldIndex: number): number {
    const position = findField(table, fieldIndex);
    return position && buffer.readInt32(position);
  }

  /** Returns the position of each 4-byte element of a vector. */
  function findElements(table: number, fieldIndex: number): number[] {
    const position = findField(table, fieldIndex);
    const length = buffer.__vector_len(position);
    return Array.from({ length }, (_, index) => buffer.__vector(position) + 4 * index);
  }

  function readTables(table: number, fieldIndex: number): number[] {
    return findElements(table, fieldIndex).map((position) => buffer.__indirect(position));
  }

  function readIntegers(table: number, fieldIndex: number): number[] {
    return findElements(table, fieldIndex).map((position) => buffer.readInt32(position));
  }

  const model = buffer.__indirect(0);
  const [subgraph] = readTables(model, MODEL_FIELDS.subgraphs);
  const operatorCodes = readTables(model, MODEL_FIELDS.operatorCodes);
  const dataBuffers = readTables(model, MODEL_FIELDS.buffers);
  const tensors = readTables(subgraph, SUBGRAPH_FIELDS.tensors);

  /** Copies, because a typed array needs an aligned offset. */
  function readTensorData(tensorIndex: number): ArrayBuffer {
    const dataBuffer = dataBuffers[readInteger(tensors[tensorIndex], TENSOR_FIELDS.buffer)];
    const position = findField(dataBuffer, BUFFER_FIELDS.data);
    const start = buffer.__vector(position);
    return new Uint8Array(bytes.subarray(start, start + buffer.__vector_len(position))).buffer;
  }

  function readOperator(operator: number): TfliteOperator {
    const operatorCode = operatorCodes[readInteger(operator, OPERATOR_FIELDS.opcodeIndex)];
    const optionsField = findField(operator, OPERATOR_FIELDS.builtinOptions);
    return {
      code: readEnum(operatorCode, OPERATOR_CODE_FIELDS.deprecatedBuiltinCode),
      inputIndices: readIntegers(operator, OPERATOR_FIELDS.inputs),
      outputIndex: readIntegers(operator, OPERATOR_FIELDS.outputs)[0],
      readEnumOption: (fieldIndex) => readEnum(buffer.__indirect(optionsField), fieldIndex),
      readIntegerOption: (fieldIndex) => readInteger(buffer.__indirect(optionsField), fieldIndex),
    };
  }

  return {
    operators: readTables(subgraph, SUBGRAPH_FIELDS.operators).map(readOperator),
    readFloatTensor: (tensorIndex) => ({
      shape: readIntegers(tensors[tensorIndex], TENSOR_FIELDS.shape),
      values: new Float32Array(readTensorData(tensorIndex)),
    }),
    readIntegerTensor: (tensorIndex) => [...new Int32Array(readTensorData(tensorIndex))],
  };
}
