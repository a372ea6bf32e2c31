/**
 * Hands out the same arrays again after each `reset`. Fresh memory for every
 * scale space costs more in page faults than the blurring itself.
 */
export class ScratchMemory {
  private readonly arrays: Float32Array[] = [];
  private usedCount = 0;

  /** The contents of the result are undefined. */
  allocate(length: number): Float32Array {
    let array = this.arrays[this.usedCount];
    if (!array || array.length < length) array = new Float32Array(length);
    this.arrays[this.usedCount++] = array;
    return array.subarray(0, length);
  }

  reset(): void {
    this.usedCount = 0;
  }
}
