import {
  readRecords,
  RECORD_BYTES,
  RECORD_WORDS,
} from '../features/featureRecords';

/** Only a reference's most prominent features are indexed. */
const INDEXED_FEATURE_COUNT = 400;
export const INDEXED_BYTE_COUNT = INDEXED_FEATURE_COUNT * RECORD_BYTES;

/** A posting is a feature record followed by the id of its reference. */
export const POSTING_WORDS = RECORD_WORDS + 1;

const POSTINGS_PER_BUCKET = 4;
const MIN_KEY_BITS = 12;
const MAX_KEY_BITS = 24;

/**
 * An inverted index keyed by the leading bits of the descriptor. Its arrays are
 * shared memory, so posting it to a worker thread copies nothing.
 */
export interface PictureIndex {
  keyBitCount: number;
  /** Bucket `key` holds postings bucketStarts[key] to bucketStarts[key + 1]. */
  bucketStarts: Int32Array;
  postings: Int32Array;
}

export interface IndexedReference {
  id: number;
  /** The first INDEXED_BYTE_COUNT bytes of its features. */
  features: Uint8Array;
}

function createSharedWords(length: number): Int32Array {
  return new Int32Array(
    new SharedArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT),
  );
}

function chooseKeyBitCount(referenceCount: number): number {
  const bucketCount =
    (referenceCount * INDEXED_FEATURE_COUNT) / POSTINGS_PER_BUCKET;
  return Math.min(
    MAX_KEY_BITS,
    Math.max(MIN_KEY_BITS, Math.round(Math.log2(bucketCount))),
  );
}

function listKeys(records: Int32Array, keyBitCount: number): Int32Array {
  const stride = RECORD_WORDS;
  const keys = new Int32Array(records.length / stride);
  for (let feature = 0; feature < keys.length; feature++) {
    keys[feature] = records[feature * stride]! >>> (32 - keyBitCount);
  }
  return keys;
}

function countPostings(
  bucketSizes: Int32Array,
  keyBitCount: number,
  { features }: IndexedReference,
): void {
  for (const key of listKeys(readRecords(features), keyBitCount))
    bucketSizes[key]!++;
}

/** Fills each bucket from its end, which leaves `bucketStarts` at its start. */
function insertPostings(
  index: PictureIndex,
  { id, features }: IndexedReference,
): void {
  const { keyBitCount, bucketStarts, postings } = index;
  const records = readRecords(features);
  // In a loop of its own, the processor overlaps these cache misses.
  const slots = listKeys(records, keyBitCount).map(key => --bucketStarts[key]!);
  let readOffset = 0;
  for (const slot of slots) {
    const idOffset = (slot + 1) * POSTING_WORDS - 1;
    for (let offset = slot * POSTING_WORDS; offset < idOffset; offset++) {
      postings[offset] = records[readOffset++]!;
    }
    postings[idOffset] = id;
  }
}

/**
 * A counting sort in two passes, which needs no memory beyond the index itself.
 * `readReferences` must yield the same references both times.
 */
export async function buildPictureIndex(
  referenceCount: number,
  readReferences: () =>
    AsyncIterable<IndexedReference> | Iterable<IndexedReference>,
): Promise<PictureIndex> {
  const keyBitCount = chooseKeyBitCount(referenceCount);
  const bucketStarts = createSharedWords(2 ** keyBitCount + 1);
  for await (const reference of readReferences()) {
    countPostings(bucketStarts, keyBitCount, reference);
  }
  for (let key = 1; key < bucketStarts.length; key++) {
    bucketStarts[key]! += bucketStarts[key - 1]!;
  }
  const postings = createSharedWords(bucketStarts.at(-1)! * POSTING_WORDS);
  const index = { keyBitCount, bucketStarts, postings };
  for await (const reference of readReferences()) {
    insertPostings(index, reference);
  }
  return index;
}
