import { cropBox, reverseBox } from '../boxes';
import { scoreTranscript } from '../layout';
import type { TextBox } from '../types';
import type { LineRecognizer } from './LineRecognizer';
import type { View } from './view';

const MAX_PROBE_COUNT = 5;
/** Only the start of a long line is read. In line heights. */
const MAX_PROBE_LENGTH = 4;
const MIN_ELONGATION = 1.8;
/** Votes are in legible characters. */
const MAX_VOTE = 6;
/** Most photos are upright, so that direction starts ahead. */
const UPRIGHT_VOTE = 4;
/** Upside-down text rarely reads this well, so the second reading is saved. */
const UNMISTAKABLE_CONFIDENCE = 0.96;
const MIN_UNMISTAKABLE_SCORE = 4.5;
const DECISIVE_SUPPORT = 8;

interface Vote {
  angle: number;
  weight: number;
}

async function probeBox(
  recognizer: LineRecognizer,
  view: View,
  box: TextBox,
): Promise<Vote> {
  const right = (MAX_PROBE_LENGTH * box.height) / box.width;
  // The recognizer keeps a reading of the whole box for the next step.
  const probe = right < 0.5 ? cropBox(box, { right }) : box;
  const forward = await recognizer.readBox(view, probe);
  const forwardScore = scoreTranscript(forward);
  if (
    forward.confidence >= UNMISTAKABLE_CONFIDENCE &&
    forwardScore >= MIN_UNMISTAKABLE_SCORE
  ) {
    return { angle: box.angle, weight: Math.min(MAX_VOTE, forwardScore) };
  }
  const backwardScore = scoreTranscript(
    await recognizer.readBox(view, reverseBox(probe)),
  );
  return {
    angle: forwardScore >= backwardScore ? box.angle : box.angle + Math.PI,
    weight: Math.min(MAX_VOTE, Math.abs(forwardScore - backwardScore)),
  };
}

/**
 * The quarter turns that make the view upright. The largest lines are read both
 * ways, and each votes for the way in which it is more legible.
 */
export async function findQuarterTurnCount(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
): Promise<number> {
  const probes = boxes
    .filter(box => box.width >= MIN_ELONGATION * box.height)
    .sort((a, b) => b.width * b.height ** 2 - a.width * a.height ** 2)
    .slice(0, MAX_PROBE_COUNT);
  let supports = [UPRIGHT_VOTE, 0, 0, 0];
  for (const box of probes) {
    const { angle, weight } = await probeBox(recognizer, view, box);
    supports = supports.map(
      (support, turnCount) =>
        support + weight * Math.cos(angle - (turnCount * Math.PI) / 2),
    );
    if (Math.max(...supports) >= DECISIVE_SUPPORT) break;
  }
  return supports.indexOf(Math.max(...supports));
}
