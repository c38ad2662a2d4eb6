import { Float16Array } from '@petamoriken/float16';
import { onnx } from 'onnx-proto';

const IR_VERSION = 8;
const OPSET_VERSION = 17;

const { FLOAT, FLOAT16, INT8, UINT8, INT32, INT64 } = onnx.TensorProto.DataType;
const { INT, INTS, STRING } = onnx.AttributeProto.AttributeType;

/** The name of a tensor in the graph. */
export type ValueName = string;

/** A string names a dimension whose size is set at run time. */
export type Shape = (number | string)[];

/** Numbers are integers. */
export type Attributes = Record<string, number | number[] | string>;

export type FloatTensor = { shape: number[]; values: Float32Array };

/** Quantised values. */
type Levels = Int8Array | Uint8Array | Int32Array;

export type GraphBuilder = {
  addInput: (name: string, shape: Shape) => ValueName;
  addOutput: (name: string, value: ValueName, shape: Shape) => void;
  addNode: (opType: string, inputs: ValueName[], attributes?: Attributes) => ValueName;
  addCastToFloat: (value: ValueName) => ValueName;
  addScalar: (value: number) => ValueName;
  addFloats: (values: ArrayLike<number>, shape: number[]) => ValueName;
  /** Stores `values` as FP16. The runtime converts them to FP32 once, when it loads the graph. */
  addHalfFloats: (values: ArrayLike<number>, shape: number[]) => ValueName;
  addIntegers: (values: number[], shape?: number[]) => ValueName;
  addLevels: (levels: Levels, shape: number[]) => ValueName;
  /** One size may be -1, which stands for the remainder. */
  addReshape: (value: ValueName, shape: number[]) => ValueName;
  addSlice: (value: ValueName, range: { axis: number; start: number; end?: number }) => ValueName;
  serialiseGraph: () => Uint8Array;
};

function getDataType(levels: Levels): number {
  if (levels instanceof Int32Array) {
    return INT32;
  }
  return levels instanceof Int8Array ? INT8 : UINT8;
}

function createAttribute(name: string, value: Attributes[string]): onnx.IAttributeProto {
  if (typeof value === 'string') {
    return { name, type: STRING, s: Buffer.from(value) };
  }
  return Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value };
}

function createValueInfo(name: string, shape: Shape): onnx.IValueInfoProto {
  const dim = shape.map((size) =>
    typeof size === 'string' ? { dimParam: size } : { dimValue: size },
  );
  return { name, type: { tensorType: { elemType: FLOAT, shape: { dim } } } };
}

/** Inputs and outputs are FP32. */
export function createGraphBuilder(graphName: string): GraphBuilder {
  const input: onnx.IValueInfoProto[] = [];
  const output: onnx.IValueInfoProto[] = [];
  const node: onnx.INodeProto[] = [];
  const initializer: onnx.ITensorProto[] = [];

  function addNode(opType: string, inputs: ValueName[], attributes: Attributes = {}): ValueName {
    const name = `${opType}_${node.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => createAttribute(key, value));
    node.push({ name, opType, input: inputs, output: [name], attribute });
    return name;
  }

  function addConstant(dataType: number, dims: number[], buffer: ArrayBufferLike): ValueName {
    const name = `constant_${initializer.length}`;
    initializer.push({ name, dataType, dims, rawData: new Uint8Array(buffer) });
    return name;
  }

  function addCastToFloat(value: ValueName): ValueName {
    return addNode('Cast', [value], { to: FLOAT });
  }

  function addIntegers(values: number[], shape = [values.length]): ValueName {
    return addConstant(INT64, shape, BigInt64Array.from(values, BigInt).buffer);
  }

  return {
    addNode,
    addIntegers,
    addCastToFloat,
    addInput: (name, shape) => {
      input.push(createValueInfo(name, shape));
      return name;
    },
    addOutput: (name, value, shape) => {
      node.push({ opType: 'Identity', input: [value], output: [name] });
      output.push(createValueInfo(name, shape));
    },
    addScalar: (value) => addConstant(FLOAT, [], Float32Array.of(value).buffer),
    addFloats: (values, shape) => addConstant(FLOAT, shape, new Float32Array(values).buffer),
    addHalfFloats: (values, shape) =>
      addCastToFloat(addConstant(FLOAT16, shape, new Float16Array(values).buffer)),
    addLevels: (levels, shape) => addConstant(getDataType(levels), shape, levels.buffer),
    addReshape: (value, shape) => addNode('Reshape', [value, addIntegers(shape)]),
    addSlice: (value, { axis, start, end = Number.MAX_SAFE_INTEGER }) =>
      addNode('Slice', [value, addIntegers([start]), addIntegers([end]), addIntegers([axis])]),
    serialiseGraph: () =>
      onnx.ModelProto.encode({
        irVersion: IR_VERSION,
        opsetImport: [{ version: OPSET_VERSION }],
        producerName: 'yardsong',
        graph: { name: graphName, input, output, node, initializer },
      }).finish(),
  };
}
