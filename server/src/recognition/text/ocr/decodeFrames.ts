import type { Transcript } from '../types';
import type { Alphabet, CharacterClass } from './alphabet';

const MIN_PLAUSIBLE_PROBABILITY = 0.002;

interface Emission {
  best: CharacterClass;
  /** The frame of the run in which `best` is most probable. */
  frame: Float32Array;
}

/** Greedy CTC decoding: merges runs of one class and drops the blanks. */
function findEmissions(output: Float32Array, alphabet: Alphabet): Emission[] {
  const runs: Emission[] = [];
  for (let start = 0; start < output.length; start += alphabet.frameLength) {
    const frame = output.subarray(start, start + alphabet.frameLength);
    const best = alphabet.classes.reduce((a, b) =>
      frame[b.index]! > frame[a.index]! ? b : a,
    );
    const run = runs.at(-1);
    if (run?.best !== best) runs.push({ best, frame });
    else if (frame[best.index]! > run.frame[best.index]!) run.frame = frame;
  }
  return runs.filter(({ best }) => best.character !== '');
}

function getDistributions(
  { best, frame }: Emission,
  alphabet: Alphabet,
): Record<string, number>[] {
  // Punctuation has no key, and "&" has the key "and".
  if (best.searchKey.length !== 1) {
    return Array.from(best.searchKey, key => ({ [key]: frame[best.index]! }));
  }
  const distribution: Record<string, number> = {};
  for (const { index, searchKey } of alphabet.classes) {
    const probability = frame[index]!;
    const isPlausible =
      index === best.index || probability >= MIN_PLAUSIBLE_PROBABILITY;
    if (searchKey.length === 1 && isPlausible) {
      distribution[searchKey] = (distribution[searchKey] ?? 0) + probability;
    }
  }
  return [distribution];
}

/** `output` holds the class probabilities of each frame, left to right. */
export function decodeFrames(
  output: Float32Array,
  alphabet: Alphabet,
): Transcript {
  const emissions = findEmissions(output, alphabet);
  const distributions = emissions.flatMap(emission =>
    getDistributions(emission, alphabet),
  );
  const probabilitySum = distributions.reduce(
    (sum, distribution) => sum + Math.max(...Object.values(distribution)),
    0,
  );
  return {
    text: emissions
      .map(({ best }) => best.character)
      .join('')
      .trim(),
    confidence: probabilitySum / Math.max(1, distributions.length),
    distributions,
  };
}
