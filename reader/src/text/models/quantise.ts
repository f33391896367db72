/** Two thirds of the recogniser's time goes on wide 1x1 convolutions, which run nearly twice as fast on integers. */
import { intAttribute, intsAttribute, type Attribute, type Graph, type Node } from './graph.ts';

/** On a narrower layer, converting the values costs more than it saves. */
const FEWEST_WEIGHTS = 16_000;
/** Seven bits: with eight, processors that have only AVX2 overflow as they add up the products. */
const LARGEST_WEIGHT = 63;

/** Never zero, though a few filters are. */
function largestOf(weights: Float32Array): number {
  let largest = 1e-12;
  for (let index = 0; index < weights.length; index++) largest = Math.max(largest, Math.abs(weights[index]!));
  return largest;
}

/** Stores a kernel as whole numbers, by input channel, and a scale for each filter. What rounding loses stays in `kernel`. */
function storeRounded(graph: Graph, kernel: Float32Array, filters: number): [string, string] {
  const channels = kernel.length / filters;
  const [whole, scales] = [new Int8Array(kernel.length), new Float32Array(filters)];
  for (let filter = 0; filter < filters; filter++) {
    const weights = kernel.subarray(filter * channels, (filter + 1) * channels);
    const scale = largestOf(weights) / LARGEST_WEIGHT;
    scales[filter] = scale;
    for (let channel = 0; channel < channels; channel++) {
      const steps = Math.round(weights[channel]! / scale);
      whole[channel * filters + filter] = steps;
      weights[channel]! -= steps * scale;
    }
  }
  return [
    graph.store({ dims: [channels, filters], values: whole }),
    graph.store({ dims: [filters], values: scales }),
  ];
}

/** `activation` is the convolution's hard swish, which also runs with the channels last. */
function toIntegerProduct(graph: Graph, convolution: Node, activation: [Node, Node]): void {
  const [input, kernelName, biases] = convolution.inputs as [string, string, string];
  const { dims, values: kernel } = graph.weights(kernelName)!;
  const [rounded, remainder] = [storeRounded(graph, kernel, dims[0]!), storeRounded(graph, kernel, dims[0]!)];
  const nodes: Node[] = [];
  const add = (op: string, inputs: string[], attributes: Attribute[] = [], domain?: string): string => {
    const output = `${convolution.outputs[0]}-${nodes.length}`;
    nodes.push({ op, inputs, attributes, domain, outputs: [output] });
    return output;
  };
  const multiply = (values: string, weights: string[], bias: string): string =>
    add('DynamicQuantizeMatMul', [values, ...weights, '', bias], [], 'com.microsoft');

  const channelsLast = add('Transpose', [input], [intsAttribute('perm', [0, 2, 3, 1])]);
  // Rounding shifts a filter's whole output, which matters far more than its noise. The bias takes that shift back.
  const means = add(
    'ReduceMean',
    [channelsLast],
    [intsAttribute('axes', [0, 1, 2]), intAttribute('keepdims', 0)],
  );
  const product = multiply(channelsLast, rounded, multiply(means, remainder, biases));
  const [gate, gated] = activation;
  const activated = add('Mul', [product, add(gate.op, [product], gate.attributes)]);
  add('Transpose', [activated], [intsAttribute('perm', [0, 3, 1, 2])]);
  nodes.at(-1)!.outputs = gated.outputs;
  graph.replace([convolution, ...activation], nodes);
}

/** For a graph that has been streamlined. */
export function quantise(graph: Graph): void {
  for (const convolution of graph.nodes.filter(({ op }) => op === 'Conv')) {
    const [gate, gated] = graph.readersOf(convolution);
    const { dims, values } = graph.weights(convolution.inputs[1])!;
    if (gate && gated && dims[3] === 1 && values.length >= FEWEST_WEIGHTS)
      toIntegerProduct(graph, convolution, [gate, gated]);
  }
}
