import { FULL_TURN } from '../angles';
import { DESCRIPTOR_WORDS } from './descriptor';
import type { Features, Keypoint } from './extractFeatures';

/** A stored feature is its descriptor followed by one packed keypoint. */
export const RECORD_WORDS = DESCRIPTOR_WORDS + 1;
export const RECORD_BYTES = RECORD_WORDS * Int32Array.BYTES_PER_ELEMENT;

const STEPS_PER_PIXEL = 2;
const STEPS_PER_OCTAVE = 8;
const STEPS_PER_TURN = 64;
const SCALES = Float64Array.from(
  { length: 64 },
  (_, step) => 2 ** (step / STEPS_PER_OCTAVE),
);

/** 10 bits each for x and y (under 512 px), 6 bits each for scale and angle. */
function packKeypoint({ x, y, scale, angle }: Keypoint): number {
  return (
    (Math.round(x * STEPS_PER_PIXEL) << 22) |
    (Math.round(y * STEPS_PER_PIXEL) << 12) |
    (Math.round(Math.log2(scale) * STEPS_PER_OCTAVE) << 6) |
    (Math.round((angle / FULL_TURN) * STEPS_PER_TURN) & 0x3f)
  );
}

export function unpackKeypoint(word: number): Keypoint {
  return {
    x: (word >>> 22) / STEPS_PER_PIXEL,
    y: ((word >>> 12) & 0x3ff) / STEPS_PER_PIXEL,
    scale: SCALES[(word >>> 6) & 0x3f]!,
    angle: ((word & 0x3f) / STEPS_PER_TURN) * FULL_TURN,
  };
}

export function encodeFeatures({
  keypoints,
  descriptors,
}: Features): Uint8Array {
  const records = new Int32Array(keypoints.length * RECORD_WORDS);
  keypoints.forEach((keypoint, index) => {
    const start = index * DESCRIPTOR_WORDS;
    records.set(
      descriptors.subarray(start, start + DESCRIPTOR_WORDS),
      index * RECORD_WORDS,
    );
    records[index * RECORD_WORDS + DESCRIPTOR_WORDS] = packKeypoint(keypoint);
  });
  return new Uint8Array(records.buffer);
}

/** Copies `bytes`, since they may not start on a word boundary. */
export function readRecords(bytes: Uint8Array): Int32Array {
  return new Int32Array(new Uint8Array(bytes).buffer);
}

export function decodeFeatures(bytes: Uint8Array): Features {
  const records = readRecords(bytes);
  const count = records.length / RECORD_WORDS;
  const keypoints: Keypoint[] = [];
  const descriptors = new Int32Array(count * DESCRIPTOR_WORDS);
  let wordCount = 0;
  for (let offset = 0; offset < records.length; offset++) {
    if ((offset + 1) % RECORD_WORDS === 0)
      keypoints.push(unpackKeypoint(records[offset]!));
    else descriptors[wordCount++] = records[offset]!;
  }
  return { keypoints, descriptors };
}
