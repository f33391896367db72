/**
 * PP-OCR's layers were exported as chains of scalar arithmetic, each step a pass over a whole feature map,
 * and each one forcing onnxruntime out of its blocked memory layout. These rewrites compute the same values
 * with convolutions and activations alone.
 */
import { sum } from '../../pages/statistics.ts';
import { floatAttribute, intAttribute, type Graph, type Node, type Weights } from './graph.ts';

/** y = scale * x + shift */
interface Affine {
  input: string;
  scale: number;
  shift: number;
  nodes: [Node, Node];
}

function scalarIn(graph: Graph, node: Node | undefined, op: string): number | undefined {
  if (node?.op !== op) return undefined;
  const constant = node.inputs.map((name) => graph.weights(name)).find(Boolean);
  return constant?.values.length === 1 ? constant.values[0] : undefined;
}

function affineAfter(graph: Graph, node: Node): Affine | undefined {
  const [multiply, ...others] = graph.readersOf(node);
  const scale = scalarIn(graph, multiply, 'Mul');
  if (!multiply || others.length || scale === undefined) return undefined;
  const [add] = graph.readersOf(multiply);
  const shift = scalarIn(graph, add, 'Add');
  return add && shift !== undefined
    ? { input: node.outputs[0]!, scale, shift, nodes: [multiply, add] }
    : undefined;
}

function editConvolution(
  graph: Graph,
  convolution: Node,
  edit: (filter: Float32Array, bias: number) => number,
): void {
  const [kernel, biases] = convolution.inputs.slice(1).map((name) => graph.weights(name)) as [
    Weights,
    Weights,
  ];
  const size = kernel.values.length / biases.values.length;
  biases.values = biases.values.map((bias, index) =>
    edit(kernel.values.subarray(index * size, (index + 1) * size), bias),
  );
  convolution.inputs = [convolution.inputs[0]!, graph.store(kernel), graph.store(biases)];
}

function scaleInPlace(values: Float32Array, scale: number): void {
  for (let index = 0; index < values.length; index++) values[index]! *= scale;
}

function foldIntoEarlier(graph: Graph, convolution: Node, { scale, shift, nodes }: Affine): void {
  editConvolution(graph, convolution, (filter, bias) => {
    scaleInPlace(filter, scale);
    return bias * scale + shift;
  });
  convolution.outputs = nodes[1].outputs;
  graph.replace(nodes, []);
}

/** Exact only for a 1x1 convolution, which has no padding for the shift to miss. */
function foldIntoLater(graph: Graph, convolution: Node, { input, scale, shift, nodes }: Affine): void {
  editConvolution(graph, convolution, (filter, bias) => {
    const shifted = bias + shift * sum(filter);
    scaleInPlace(filter, scale);
    return shifted;
  });
  convolution.inputs[0] = input;
  graph.replace(nodes, []);
}

function toConvolution(graph: Graph, channels: number, { input, scale, shift, nodes }: Affine): void {
  const filled = (dims: number[], value: number): string =>
    graph.store({ dims, values: new Float32Array(channels).fill(value) });
  const inputs = [input, filled([channels, 1, 1, 1], scale), filled([channels], shift)];
  graph.replace(nodes, [
    { op: 'Conv', inputs, outputs: nodes[1].outputs, attributes: [intAttribute('group', channels)] },
  ]);
}

/** x * clip(x + 3, 0, 6) / 6 becomes x * hardSigmoid(x). Returns the node that gives the result. */
function shortenHardSwish(graph: Graph, convolution: Node): Node | undefined {
  const add = graph.readersOf(convolution).find((node) => scalarIn(graph, node, 'Add') === 3);
  if (!add) return undefined;
  const [clip] = graph.readersOf(add) as [Node];
  const [multiply] = graph.readersOf(clip) as [Node];
  const [divide] = graph.readersOf(multiply) as [Node];
  const attributes = [floatAttribute('alpha', 1 / 6), floatAttribute('beta', 0.5)];
  multiply.outputs = divide.outputs;
  graph.replace(
    [add, clip, divide],
    [{ op: 'HardSigmoid', inputs: convolution.outputs, outputs: clip.outputs, attributes }],
  );
  return multiply;
}

export function streamline(graph: Graph): void {
  const dimsOf = (convolution: Node): number[] => graph.weights(convolution.inputs[1])!.dims;
  for (const convolution of graph.nodes.filter(({ op }) => op === 'Conv')) {
    const before = affineAfter(graph, convolution);
    if (before) foldIntoEarlier(graph, convolution, before);
    const activation = shortenHardSwish(graph, convolution);
    const after = activation && affineAfter(graph, activation);
    if (!after) continue;
    const [next, ...others] = graph.readersOf(after.nodes[1]);
    if (next?.op === 'Conv' && !others.length && dimsOf(next)[3] === 1) foldIntoLater(graph, next, after);
    else toConvolution(graph, dimsOf(convolution)[0]!, after);
  }
}

/** Makes the first layer take one grey channel in place of three equal ones. */
export function takeGrey(graph: Graph): void {
  const first = graph.nodes.find(({ op }) => op === 'Conv')!;
  const { dims, values } = graph.weights(first.inputs[1])!;
  const area = dims[2]! * dims[3]!;
  const merged = Float32Array.from({ length: values.length / 3 }, (_, index) => {
    const start = Math.floor(index / area) * 3 * area + (index % area);
    return values[start]! + values[start + area]! + values[start + 2 * area]!;
  });
  first.inputs[1] = graph.store({ dims: dims.with(1, 1), values: merged });
}

/** Cuts the recogniser's last layer down to the given classes, in that order. */
export function keepClasses(graph: Graph, classes: number[]): void {
  const product = graph.nodes.findLast(({ op }) => op === 'MatMul')!;
  for (const node of [product, ...graph.readersOf(product)]) {
    const { dims, values } = graph.weights(node.inputs[1])!;
    const all = dims.at(-1)!;
    const kept = Float32Array.from(
      { length: (values.length / all) * classes.length },
      (_, index) => values[Math.floor(index / classes.length) * all + classes[index % classes.length]!]!,
    );
    node.inputs[1] = graph.store({ dims: dims.with(-1, classes.length), values: kept });
  }
}
