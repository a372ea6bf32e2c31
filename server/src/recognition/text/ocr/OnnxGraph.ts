import { onnx } from 'onnx-proto';

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

export type GraphNode = onnx.NodeProto;

interface Weights<Values = Float32Array> {
  shape: number[];
  values: Values;
}

/** An ONNX model whose weights are Constant nodes, opened for rewriting. */
export class OnnxGraph {
  private readonly model: onnx.ModelProto;
  /** In topological order. */
  private readonly nodes: GraphNode[];
  private addedValueCount = 0;

  constructor(bytes: Uint8Array) {
    this.model = onnx.ModelProto.decode(bytes);
    this.nodes = (this.model.graph?.node ?? []) as GraphNode[];
  }

  findNodes(opType: string): GraphNode[] {
    return this.nodes.filter(node => node.opType === opType);
  }

  findConsumers({ output }: GraphNode): GraphNode[] {
    return this.nodes.filter(node => node.input.includes(output[0]!));
  }

  /**
   * The nodes that follow `node`, if their operators are `opTypes` and each is
   * the only consumer of the previous one. Otherwise empty.
   */
  findChain(node: GraphNode, opTypes: string[]): GraphNode[] {
    const chain: GraphNode[] = [];
    for (const opType of opTypes) {
      const [next, ...others] = this.findConsumers(chain.at(-1) ?? node);
      if (next?.opType !== opType || others.length > 0) return [];
      chain.push(next);
    }
    return chain;
  }

  /** The inputs of `node` that are 32-bit float constants, in input order. */
  getWeights(node: GraphNode): Weights[] {
    return node.input.flatMap(name => {
      const tensor = this.nodes.find(
        ({ opType, output }) => opType === 'Constant' && output[0] === name,
      )?.attribute[0]?.t;
      if (tensor?.dataType !== DataType.FLOAT) return [];
      return {
        shape: tensor.dims!.map(Number),
        // The copy aligns the bytes, which Float32Array requires.
        values: tensor.rawData?.length
          ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
          : new Float32Array(tensor.floatData!),
      };
    });
  }

  /** Returns the name under which other nodes take the weights as input. */
  addWeights({ shape, values }: Weights<Float32Array | Int32Array>): string {
    const name = `weights_${this.addedValueCount++}`;
    const tensor = {
      dims: shape,
      dataType: values instanceof Int32Array ? DataType.INT32 : DataType.FLOAT,
      rawData: new Uint8Array(values.buffer),
    };
    this.nodes.unshift(
      onnx.NodeProto.create({
        opType: 'Constant',
        output: [name],
        attribute: [{ name: 'value', type: AttributeType.TENSOR, t: tensor }],
      }),
    );
    return name;
  }

  /** Puts one node, with the output of the last of `chain`, in their place. */
  replaceChain(chain: GraphNode[], replacement: onnx.INodeProto): GraphNode {
    const last = chain.at(-1)!;
    const node = onnx.NodeProto.create({ ...replacement, output: last.output });
    this.nodes[this.nodes.indexOf(last)] = node;
    for (const removed of chain.slice(0, -1))
      this.nodes.splice(this.nodes.indexOf(removed), 1);
    return node;
  }

  /** Narrows the model's output to `indexes` along `axis`. */
  selectOutputs(axis: number, indexes: number[]): void {
    const output = this.model.graph!.output![0]!;
    const values = Int32Array.from(indexes);
    const selection = onnx.NodeProto.create({
      opType: 'Gather',
      input: [
        output.name!,
        this.addWeights({ shape: [values.length], values }),
      ],
      output: ['selected_outputs'],
      attribute: [{ name: 'axis', type: AttributeType.INT, i: axis }],
    });
    this.nodes.push(selection);
    output.name = selection.output[0];
    output.type = { tensorType: { elemType: DataType.FLOAT } };
  }

  /** Leaves out the weights that no node uses any more. */
  encodeModel(): Uint8Array {
    const usedNames = new Set(this.nodes.flatMap(({ input }) => input));
    const node = this.nodes.filter(
      ({ opType, output }) =>
        opType !== 'Constant' || usedNames.has(output[0]!),
    );
    return onnx.ModelProto.encode({
      ...this.model,
      graph: { ...this.model.graph, node },
    }).finish();
  }
}
