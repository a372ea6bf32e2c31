/** Lists stored end to end in shared memory, so that threads need no copy. */
export interface SharedLists<Values extends Uint8Array | Uint32Array> {
  offsets: Uint32Array;
  values: Values;
}

export function createSharedIntegers(length: number): Uint32Array {
  return new Uint32Array(
    new SharedArrayBuffer(length * Uint32Array.BYTES_PER_ELEMENT),
  );
}

function shareLists<Values extends Uint8Array | Uint32Array>(
  lists: ArrayLike<number>[],
  allocate: (length: number) => Values,
): SharedLists<Values> {
  const offsets = createSharedIntegers(lists.length + 1);
  const values = allocate(lists.reduce((sum, list) => sum + list.length, 0));
  lists.forEach((list, index) => {
    values.set(list, offsets[index]);
    offsets[index + 1] = offsets[index]! + list.length;
  });
  return { offsets, values };
}

export function shareIntegerLists(lists: number[][]): SharedLists<Uint32Array> {
  return shareLists(lists, createSharedIntegers);
}

export function shareStrings(strings: string[]): SharedLists<Uint8Array> {
  return shareLists(
    strings.map(string => Buffer.from(string)),
    length => new Uint8Array(new SharedArrayBuffer(length)),
  );
}

export function countLists({
  offsets,
}: SharedLists<Uint8Array | Uint32Array>): number {
  return offsets.length - 1;
}

export function getIntegers(
  { offsets, values }: SharedLists<Uint32Array>,
  index: number,
): Uint32Array {
  return values.subarray(offsets[index], offsets[index + 1]);
}

export function getString(
  { offsets, values }: SharedLists<Uint8Array>,
  index: number,
): string {
  return Buffer.from(values.buffer).toString(
    'utf8',
    offsets[index],
    offsets[index + 1],
  );
}
