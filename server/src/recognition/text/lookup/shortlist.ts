import { toSearchKey } from '../searchKey';
import type { TextLine } from '../types';
import type { Glyph } from './glyphs';
import { countLists, getIntegers } from './sharedLists';
import { getTrigrams, type TermIndex } from './textIndex';

const MIN_TRIGRAM_SHARE = 0.3;
const MIN_ALTERNATIVE_PROBABILITY = 0.1;

/** A line with the ends of the lines that lead into it and follow it. */
interface Passage {
  trigrams: Set<number>;
  lineTrigramCount: number;
  weight: number;
}

/** The line's key with each doubtful letter replaced by the next likeliest. */
function getAlternativeKey({ distributions }: TextLine): string {
  return distributions
    .map(distribution => {
      const [best, second] = Object.entries(distribution).sort(
        (a, b) => b[1] - a[1],
      );
      return second && second[1] >= MIN_ALTERNATIVE_PROBABILITY
        ? second[0]
        : best![0];
    })
    .join('');
}

export function createPassages(glyphs: Glyph[]): Passage[] {
  return glyphs
    .filter(glyph => glyph.position === 0)
    .map(({ line, predecessors, prominence }) => {
      const key = toSearchKey(line.text);
      const joinedKeys = predecessors.map(
        index =>
          toSearchKey(glyphs[index]!.line.text).slice(-16) + key.slice(0, 2),
      );
      // One misread letter leaves a short title without a right trigram.
      const keys = [key, getAlternativeKey(line), ...joinedKeys];
      return {
        trigrams: new Set(keys.flatMap(getTrigrams)),
        lineTrigramCount: getTrigrams(key).length,
        weight: line.confidence * (0.5 + prominence),
      };
    });
}

export function findTrigrams(glyphs: Glyph[]): Set<number> {
  return new Set(
    createPassages(glyphs).flatMap(({ trigrams }) => [...trigrams]),
  );
}

/** The terms that share the most trigrams with any one passage. */
export function shortlistTerms(
  index: TermIndex,
  passages: Passage[],
  limit: number,
): number[] {
  const keyOffsets = index.keys.offsets;
  const scores = new Float32Array(countLists(index.keys));
  const hitCounts = new Uint16Array(scores.length);
  const scoredTerms: number[] = [];
  for (const { trigrams, lineTrigramCount, weight } of passages) {
    const hitTerms: number[] = [];
    for (const trigram of trigrams) {
      const terms = getIntegers(index.termsByTrigram, trigram);
      for (let posting = 0; posting < terms.length; posting++) {
        const term = terms[posting]!;
        if (hitCounts[term]!++ === 0) hitTerms.push(term);
      }
    }
    for (const term of hitTerms) {
      const hitCount = hitCounts[term]!;
      hitCounts[term] = 0;
      const keyLength = keyOffsets[term + 1]! - keyOffsets[term]!;
      const share = hitCount / Math.max(1, keyLength - 2);
      if (share < MIN_TRIGRAM_SHARE) continue;
      // A short title has few trigrams, but fills its line.
      const lineShare = Math.min(1, hitCount / lineTrigramCount);
      if (scores[term] === 0) scoredTerms.push(term);
      scores[term] = Math.max(
        scores[term]!,
        weight * share * (hitCount + 4 * lineShare),
      );
    }
  }
  return scoredTerms.sort((a, b) => scores[b]! - scores[a]!).slice(0, limit);
}
