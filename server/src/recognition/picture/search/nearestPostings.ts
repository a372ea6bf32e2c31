import { DESCRIPTOR_BITS, DESCRIPTOR_WORDS } from '../features/descriptor';
import type { ExtractedFeatures } from '../features/extractFeatures';
import { NeighborCollector, type Neighbor } from '../features/hamming';
import { POSTING_WORDS, type PictureIndex } from './pictureIndex';

const MAX_PROBE_COUNT = 64;
/** A shorter key has fewer bits to get wrong, so half the probes are enough. */
const MIN_LONG_KEY_BITS = 19;
const FLIPPABLE_BIT_COUNT = 10;
const MAX_DISTANCE = 22;
/** A larger bucket holds a shape too common to tell references apart. */
const MAX_BUCKET_SIZE = 400;

/**
 * The sets of key bits to flip, most likely first. Bits are given by rank, with
 * 0 for the least reliable, and a set costs the sum of its 1-based ranks.
 */
const PROBES = Array.from({ length: 2 ** FLIPPABLE_BIT_COUNT }, (_, subset) => {
  const ranks = [...Array(FLIPPABLE_BIT_COUNT).keys()].filter(
    rank => subset & (1 << rank),
  );
  return { ranks, cost: ranks.reduce((sum, rank) => sum + rank + 1, 0) };
})
  .sort((first, second) => first.cost - second.cost)
  .slice(0, MAX_PROBE_COUNT)
  .map(({ ranks }) => ranks);
const SHORT_KEY_PROBES = PROBES.slice(0, MAX_PROBE_COUNT / 2);

/** Least reliable first. An insertion sort beats Array#sort on so few items. */
function rankBitMasks(
  coefficients: Float32Array,
  keyBitCount: number,
): number[] {
  const bits: number[] = [];
  for (let bit = 0; bit < keyBitCount; bit++) {
    const magnitude = Math.abs(coefficients[bit]!);
    let rank = bit;
    for (
      ;
      rank > 0 && Math.abs(coefficients[bits[rank - 1]!]!) > magnitude;
      rank--
    ) {
      bits[rank] = bits[rank - 1]!;
    }
    bits[rank] = bit;
  }
  return bits.map(bit => 1 << (keyBitCount - 1 - bit));
}

/** The feature's own key, then the keys that another view most likely has. */
function listProbeKeys(
  features: ExtractedFeatures,
  featureIndex: number,
  keyBitCount: number,
): number[] {
  const { descriptors, coefficients } = features;
  const key =
    descriptors[featureIndex * DESCRIPTOR_WORDS]! >>> (32 - keyBitCount);
  const masks = rankBitMasks(
    coefficients.subarray(featureIndex * DESCRIPTOR_BITS),
    keyBitCount,
  );
  const probes = keyBitCount < MIN_LONG_KEY_BITS ? SHORT_KEY_PROBES : PROBES;
  return probes.map(ranks => {
    let probe = key;
    for (const rank of ranks) probe ^= masks[rank]!;
    return probe;
  });
}

/** The indexed features most similar to one feature of the photo, nearest first. */
export function findNearestPostings(
  { keyBitCount, bucketStarts, postings }: PictureIndex,
  features: ExtractedFeatures,
  featureIndex: number,
  maxCount: number,
): Neighbor[] {
  const descriptor = features.descriptors.subarray(
    featureIndex * DESCRIPTOR_WORDS,
  );
  const collector = new NeighborCollector(descriptor, maxCount, MAX_DISTANCE);
  const stride = POSTING_WORDS;
  for (const key of listProbeKeys(features, featureIndex, keyBitCount)) {
    const start = bucketStarts[key]!;
    const end = bucketStarts[key + 1]!;
    if (end - start > MAX_BUCKET_SIZE) continue;
    collector.scanRange(postings, start * stride, end * stride, stride);
  }
  return collector.neighbors;
}
