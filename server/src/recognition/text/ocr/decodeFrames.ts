import type { Transcript } from '../types';
import type { Alphabet, CharacterClass } from './alphabet';

const MIN_PLAUSIBLE_PROBABILITY = 0.002;
/**
 * The recognizer was trained on Chinese and rarely ranks a space first, but it
 * gives one some probability between words and almost none within them.
 */
const MIN_SPACE_PROBABILITY = 0.018;
const MIN_SHARE_OF_CLEAREST_SPACE = 0.13;

export interface CropTranscript extends Transcript {
  /** The center of each letter or digit, as a share of the crop's width. */
  positions: number[];
}

interface Run {
  best: CharacterClass;
  /** The frame of the run in which `best` is most probable. */
  frame: Float32Array;
  probability: number;
  /** Where the run starts, as a share of the crop's width. */
  position: number;
  spaceProbability: number;
}

/** Greedy CTC decoding: consecutive frames of one class are one character. */
function findRuns(output: Float32Array, alphabet: Alphabet): Run[] {
  const runs: Run[] = [];
  for (let start = 0; start < output.length; start += alphabet.length) {
    const frame = output.subarray(start, start + alphabet.length);
    const probability = frame.reduce((a, b) => Math.max(a, b));
    const best = alphabet[frame.indexOf(probability)]!;
    if (runs.at(-1)?.best !== best) {
      const position = (start + alphabet.length / 2) / output.length;
      runs.push({ best, frame, probability, position, spaceProbability: 0 });
    }
    const run = runs.at(-1)!;
    if (probability > run.probability)
      Object.assign(run, { frame, probability });
    run.spaceProbability = Math.max(run.spaceProbability, frame.at(-1)!);
  }
  return runs;
}

function getText(runs: Run[]): string {
  const spaceThreshold = Math.max(
    MIN_SPACE_PROBABILITY,
    ...runs.map(run => run.spaceProbability * MIN_SHARE_OF_CLEAREST_SPACE),
  );
  return runs
    .map(
      run =>
        run.best.character ||
        (run.spaceProbability >= spaceThreshold ? ' ' : ''),
    )
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}

function getDistributions(
  { best, frame, probability }: Run,
  alphabet: Alphabet,
): Record<string, number>[] {
  // Blanks and punctuation have no key, and "&" has the key "and".
  if (best.searchKey.length !== 1) {
    return Array.from(best.searchKey, key => ({ [key]: probability }));
  }
  const minProbability = Math.min(probability, MIN_PLAUSIBLE_PROBABILITY);
  const distribution: Record<string, number> = {};
  alphabet.forEach(({ searchKey }, index) => {
    if (searchKey.length === 1 && frame[index]! >= minProbability)
      distribution[searchKey] = (distribution[searchKey] ?? 0) + frame[index]!;
  });
  return [distribution];
}

/** `output` holds the class probabilities of each frame, left to right. */
export function decodeFrames(
  output: Float32Array,
  alphabet: Alphabet,
): CropTranscript {
  const runs = findRuns(output, alphabet);
  const distributions = runs.flatMap(run => getDistributions(run, alphabet));
  const probabilitySum = distributions.reduce(
    (sum, distribution) => sum + Math.max(...Object.values(distribution)),
    0,
  );
  return {
    text: getText(runs),
    confidence: probabilitySum / Math.max(1, distributions.length),
    distributions,
    positions: runs
      .filter(run => run.best.searchKey !== '')
      .map(run => run.position),
  };
}
