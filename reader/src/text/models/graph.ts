import protobuf from 'protobufjs';

/** The part of ONNX's schema that the PP-OCR models use. Fields left out are dropped on the way through. */
const SCHEMA = `syntax = "proto2";
message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
message Opset { optional string domain = 1; optional int64 version = 2; }
message Graph {
  repeated Node nodes = 1; optional string name = 2; repeated Tensor initializers = 5;
  repeated Port inputs = 11; repeated Port outputs = 12;
}
message Node {
  repeated string inputs = 1; repeated string outputs = 2; optional string op = 4; repeated Attribute attributes = 5;
  optional string domain = 7;
}
message Attribute {
  optional string name = 1; optional float float = 2; optional int64 int = 3; optional bytes text = 4;
  optional Tensor tensor = 5; repeated float floats = 7; repeated int64 ints = 8; optional int32 type = 20;
}
message Tensor {
  repeated int64 dims = 1; optional int32 type = 2; optional bytes floats = 4;
  repeated int32 int32s = 5 [packed = true]; repeated int64 int64s = 7 [packed = true];
  optional string name = 8; optional bytes raw = 9;
}
message Port { optional string name = 1; optional PortType type = 2; }
message PortType { optional TensorType tensor = 1; }
message TensorType { optional int32 elementType = 1; }`;

const ModelMessage = protobuf.parse(SCHEMA).root.lookupType('Model');
const [FLOAT_TENSOR, INT8_TENSOR] = [1, 3];

interface Tensor {
  name?: string;
  dims: number[];
  type: number;
  /** A packed list of floats, which has the same bytes as `raw` would. */
  floats?: Uint8Array;
  raw?: Uint8Array;
}

export interface Attribute {
  name: string;
  type: number;
  float?: number;
  int?: number;
  ints?: number[];
  tensor?: Tensor;
}

export interface Node {
  op: string;
  inputs: string[];
  outputs: string[];
  attributes: Attribute[];
  domain?: string;
}

export interface Weights {
  dims: number[];
  values: Float32Array;
}

export const floatAttribute = (name: string, float: number): Attribute => ({ name, type: 1, float });
export const intAttribute = (name: string, int: number): Attribute => ({ name, type: 2, int });
export const intsAttribute = (name: string, ints: number[]): Attribute => ({ name, type: 7, ints });

/** An ONNX model, open for editing. */
export class Graph {
  nodes: Node[];
  private readonly model: { graph: { nodes: Node[]; initializers: Tensor[] } };
  private readonly constants = new Map<string, Tensor>();

  constructor(file: Uint8Array) {
    this.model = ModelMessage.decode(file) as unknown as Graph['model'];
    const { nodes } = this.model.graph;
    for (const { op, outputs, attributes } of nodes)
      if (op === 'Constant') this.constants.set(outputs[0]!, attributes[0]!.tensor!);
    this.nodes = nodes.filter(({ op }) => op !== 'Constant');
  }

  /** A copy of a constant's values; undefined for a computed value. */
  weights(name: string | undefined): Weights | undefined {
    const tensor = this.constants.get(name ?? '');
    if (tensor?.type !== FLOAT_TENSOR) return undefined;
    const bytes = new Uint8Array(tensor.raw?.length ? tensor.raw : (tensor.floats ?? []));
    return { dims: tensor.dims.map(Number), values: new Float32Array(bytes.buffer) };
  }

  /** Returns the new constant's name. */
  store({ dims, values }: { dims: number[]; values: Float32Array | Int8Array }): string {
    const name = `constant-${this.constants.size}`;
    const type = values instanceof Int8Array ? INT8_TENSOR : FLOAT_TENSOR;
    this.constants.set(name, { dims, type, raw: new Uint8Array(values.buffer) });
    return name;
  }

  readersOf(node: Node): Node[] {
    return this.nodes.filter(({ inputs }) => inputs.includes(node.outputs[0]!));
  }

  /** Puts `replacements` where the first of `old` stood. */
  replace(old: Node[], replacements: Node[]): void {
    this.nodes = this.nodes.flatMap((node) =>
      node === old[0] ? replacements : old.includes(node) ? [] : [node],
    );
  }

  toFile(): Uint8Array {
    const used = new Set(this.nodes.flatMap(({ inputs }) => inputs));
    this.model.graph.nodes = this.nodes;
    this.model.graph.initializers = [...this.constants]
      .filter(([name]) => used.has(name))
      .map(([name, tensor]) => ({ ...tensor, name }));
    return ModelMessage.encode(this.model).finish();
  }
}
