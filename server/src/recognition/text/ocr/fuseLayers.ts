import { onnx } from 'onnx-proto';
import type { GraphNode, OnnxGraph } from './OnnxGraph';

/** `scale * x + offset`, exported as a Mul and an Add with scalar weights. */
interface AffineLayer {
  nodes: GraphNode[];
  scale: number;
  offset: number;
}

/** The scalar inputs and float attributes of `node`. Opsets differ in which. */
function getScalars(graph: OnnxGraph, node: GraphNode): number[] {
  const inputs = graph
    .getWeights(node)
    .flatMap(({ values }) => (values.length === 1 ? values[0]! : []));
  return [...inputs, ...node.attribute.map(({ f }) => f!)];
}

function createFloatAttribute(name: string, value: number) {
  return { name, type: onnx.AttributeProto.AttributeType.FLOAT, f: value };
}

function findAffineLayer(
  graph: OnnxGraph,
  previous: GraphNode,
): AffineLayer | null {
  const nodes = graph.findChain(previous, ['Mul', 'Add']);
  const [scale, offset] = nodes.flatMap(node => getScalars(graph, node));
  return scale === undefined || offset === undefined
    ? null
    : { nodes, scale, offset };
}

/** Replaces `chain` with `convolution`, its kernel scaled and its bias mapped. */
function rescaleConvolution(
  graph: OnnxGraph,
  chain: GraphNode[],
  convolution: GraphNode,
  scale: number,
  mapBias: (bias: number, kernel: Float32Array) => number,
): GraphNode {
  const [kernels, biases] = graph.getWeights(convolution);
  const kernelLength = kernels!.values.length / biases!.values.length;
  const getKernel = (channel: number) =>
    kernels!.values.subarray(
      channel * kernelLength,
      (channel + 1) * kernelLength,
    );
  return graph.replaceChain(chain, {
    ...convolution,
    input: [
      convolution.input[0]!,
      graph.addWeights({
        shape: kernels!.shape,
        values: kernels!.values.map(weight => weight * scale),
      }),
      graph.addWeights({
        shape: biases!.shape,
        values: biases!.values.map((bias, channel) =>
          mapBias(bias, getKernel(channel)),
        ),
      }),
    ],
  });
}

function hasBias(graph: OnnxGraph, convolution: GraphNode): boolean {
  return graph.getWeights(convolution).length === 2;
}

function foldOutputAffine(graph: OnnxGraph, convolution: GraphNode): GraphNode {
  const affine = findAffineLayer(graph, convolution);
  if (!affine) return convolution;
  return rescaleConvolution(
    graph,
    [convolution, ...affine.nodes],
    convolution,
    affine.scale,
    bias => bias * affine.scale + affine.offset,
  );
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` as `x * hardSigmoid(x)`. */
function fuseHardSwish(
  graph: OnnxGraph,
  convolution: GraphNode,
): GraphNode | null {
  const [add] = graph.findConsumers(convolution);
  if (add?.opType !== 'Add') return null;
  const chain = [add, ...graph.findChain(add, ['Clip', 'Mul', 'Div'])];
  const scalars = chain.flatMap(node => getScalars(graph, node).sort());
  const [input] = convolution.output;
  if (scalars.join() !== '3,0,6,6' || !chain[2]!.input.includes(input!))
    return null;
  const gate = graph.replaceChain(chain.slice(0, 2), {
    opType: 'HardSigmoid',
    input: [input!],
    attribute: [
      createFloatAttribute('alpha', 1 / 6),
      createFloatAttribute('beta', 0.5),
    ],
  });
  return graph.replaceChain(chain.slice(2), {
    opType: 'Mul',
    input: [input!, ...gate.output],
  });
}

function isPadded({ attribute }: GraphNode): boolean {
  return attribute.some(
    ({ name, ints }) =>
      name === 'auto_pad' || (name === 'pads' && ints!.some(Number)),
  );
}

function foldActivationAffine(
  graph: OnnxGraph,
  activation: GraphNode,
  channelCount: number,
): void {
  const affine = findAffineLayer(graph, activation);
  if (!affine) return;
  const { nodes, scale, offset } = affine;
  const [next] = graph.findChain(nodes.at(-1)!, ['Conv']);
  // Padding is added after the offset, so a padded kernel cannot absorb it.
  if (next && hasBias(graph, next) && !isPadded(next)) {
    next.input[0] = activation.output[0]!;
    rescaleConvolution(graph, [...nodes, next], next, scale, (bias, kernel) =>
      kernel.reduce((sum, weight) => sum + weight * offset, bias),
    );
    return;
  }
  const addVector = (value: number) =>
    graph.addWeights({
      shape: [channelCount],
      values: new Float32Array(channelCount).fill(value),
    });
  graph.replaceChain(nodes, {
    opType: 'BatchNormalization',
    input: [...activation.output, ...[scale, offset, 0, 1].map(addVector)],
    attribute: [createFloatAttribute('epsilon', 0)],
  });
}

/**
 * Makes `graph` compute the same function in fewer steps. PP-OCRv4 was
 * exported with eight element-wise nodes after each convolution, for which
 * onnxruntime leaves its blocked memory layout. They cost as much time as the
 * convolutions do.
 */
export function fuseLayers(graph: OnnxGraph): void {
  // In reverse, since each step may replace the convolution that follows it.
  for (const convolution of graph.findNodes('Conv').reverse()) {
    const [, biases] = graph.getWeights(convolution);
    if (!biases) continue;
    const activation = fuseHardSwish(
      graph,
      foldOutputAffine(graph, convolution),
    );
    if (activation)
      foldActivationAffine(graph, activation, biases.values.length);
  }
}
