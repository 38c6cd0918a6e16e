import protobuf from 'protobufjs';

// The few fields of the ONNX format that a small graph needs, under their published numbers.
const Model = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
    message Opset { optional int64 version = 2; }
    message Graph {
      repeated Node nodes = 1; optional string name = 2; repeated Tensor weights = 5;
      repeated Value inputs = 11; repeated Value outputs = 12;
    }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string op = 4; }
    message Tensor {
      repeated int64 dims = 1; optional int32 type = 2; optional string name = 8;
      repeated float floats = 4 [packed = true]; repeated int64 integers = 7 [packed = true];
    }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional TensorType tensor = 1; }
    message TensorType { optional int32 type = 1; optional Shape shape = 2; }
    message Shape { repeated Dimension dims = 1; }
    message Dimension { optional int64 size = 1; optional string name = 2; }`,
  )
  .root.lookupType('Model');

const TYPES = { float32: 1, int64: 7 };

const toValue = ({ name, type = 'float32', dims }) => {
  const shape = {
    dims: dims.map((dim) => (Number.isInteger(dim) ? { size: dim } : { name: dim })),
  };
  return { name, type: { tensor: { type: TYPES[type], shape } } };
};

/**
 * The bytes of an .onnx file.
 *
 * @param {object} graph
 * @param {{ name: string, type?: string, dims: (number | string)[] }} graph.input
 * @param {{ name: string, dims: (number | string)[] }} graph.output
 * @param {{ name: string, dims: number[], floats?: number[], integers?: number[] }[]} graph.weights
 * @param {string[][]} graph.steps - each is `[result, operator, ...operands]`
 */
export const encodeOnnx = ({ input, output, weights, steps }) =>
  Model.encode({
    irVersion: 8,
    opsets: [{ version: 14 }],
    graph: {
      name: 'tiny',
      inputs: [toValue(input)],
      outputs: [toValue(output)],
      weights: weights.map((weight) => ({
        ...weight,
        type: weight.floats ? TYPES.float32 : TYPES.int64,
      })),
      nodes: steps.map(([result, op, ...inputs]) => ({ op, inputs, outputs: [result] })),
    },
  }).finish();
