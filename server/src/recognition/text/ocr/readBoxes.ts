import { cropQuad, getQuadSize, rotateQuad } from '../../sheet/quad';
import type { Quad } from '../../types';
import { getCoveredShare, isOverlapping } from '../boxes';
import { isLegible, scoreTranscript } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextBox, TextLine } from '../types';
import type { LineRecognizer } from './LineRecognizer';
import { splitBox } from './regroupBoxes';
import { getPhotoQuad, type View } from './view';

const MIN_PIXEL_HEIGHT = 9;
const MIN_LINE_CONFIDENCE = 0.55;
const CERTAIN_CONFIDENCE = 0.92;
/** In long edges of the sheet. */
const MIN_HEADLINE_HEIGHT = 0.04;
const MIN_STACK_HEIGHT = 0.09;
/** The width of a character in line heights, below which type is condensed. */
const MAX_CONDENSED_PITCH = 0.42;

/** Reads `box`, and again from other crops where those are known to help. */
async function readBox(
  recognizer: LineRecognizer,
  view: View,
  box: TextBox,
): Promise<TextLine> {
  const quad = getPhotoQuad(view, box);
  let best = { quad, transcript: await recognizer.readQuad(quad) };
  async function tryCrop(crop: Quad, widthFactor?: number): Promise<void> {
    const transcript = await recognizer.readQuad(crop, widthFactor);
    if (scoreTranscript(transcript) > scoreTranscript(best.transcript))
      best = { quad: crop, transcript };
  }

  const elongation = box.width / box.height;
  // Vertical text may run upward or downward.
  if (Math.abs(box.angle) > Math.PI / 3) await tryCrop(rotateQuad(quad, 2));
  // The detector often cuts off a large initial or a sequel's number.
  if (
    box.height >= MIN_HEADLINE_HEIGHT &&
    elongation < 9 &&
    best.transcript.text !== ''
  ) {
    const margin = 0.6 / elongation;
    await tryCrop(
      cropQuad(best.quad, {
        left: -margin,
        right: 1 + margin,
        top: -0.1,
        bottom: 1.1,
      }),
      1.2,
    );
  }
  // The recognizer emits at most one character per 8 columns.
  const { confidence, distributions } = best.transcript;
  const isDoubtful =
    confidence >= MIN_LINE_CONFIDENCE && confidence < CERTAIN_CONFIDENCE;
  if (
    isDoubtful &&
    elongation / distributions.length < MAX_CONDENSED_PITCH &&
    recognizer.hasBudget()
  ) {
    await tryCrop(cropQuad(best.quad, { top: 0.1, bottom: 0.9 }), 1.35);
  }
  return { ...best.transcript, box };
}

/** Small print is not worth a second reading, however doubtful the first. */
function isFinalReading({ confidence, box, distributions }: TextLine): boolean {
  const isSmallPrint =
    box.height < MIN_HEADLINE_HEIGHT && distributions.length > 20;
  return confidence >= CERTAIN_CONFIDENCE || isSmallPrint;
}

function isAlreadyRead(box: TextBox, lines: TextLine[]): boolean {
  // Passes disagree on a line's height, so only its middle must be covered.
  const middle = { ...box, height: box.height / 2 };
  const coveredShare = lines
    .filter(isFinalReading)
    .reduce((sum, line) => sum + getCoveredShare(middle, line.box), 0);
  return coveredShare > 0.85;
}

function containsLine(line: TextLine, part: TextLine): boolean {
  return (
    isOverlapping(line.box, part.box) &&
    toSearchKey(line.text).includes(toSearchKey(part.text))
  );
}

/** Keeps differing readings of one region, but no reading that another contains. */
function mergeLine(lines: TextLine[], line: TextLine): TextLine[] {
  if (lines.some(other => containsLine(other, line))) return lines;
  return [
    ...lines.filter(other => !isLegible(line) || !containsLine(line, other)),
    line,
  ];
}

/** The detector takes tightly stacked words for one illegible line. */
function mayBeStack(line: TextLine, lines: TextLine[]): boolean {
  const { box } = line;
  return (
    !isLegible(line) &&
    box.height >= MIN_STACK_HEIGHT &&
    box.width < 2.5 * box.height &&
    !lines.some(other => isOverlapping(other.box, box))
  );
}

async function readStack(
  recognizer: LineRecognizer,
  view: View,
  stack: TextBox,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const rowCount of [2, 3]) {
    const rows: TextLine[] = [];
    for (const box of splitBox(stack, rowCount)) {
      rows.push({
        ...(await recognizer.readQuad(getPhotoQuad(view, box))),
        box,
      });
    }
    if (rows.some(row => isLegible(row) && row.distributions.length >= 4))
      lines.push(...rows);
  }
  return lines;
}

/** Reads `boxes` in order, until the recognizer's budget is spent. */
export async function readBoxes(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
): Promise<TextLine[]> {
  let lines: TextLine[] = [];
  for (const box of boxes) {
    if (!recognizer.hasBudget()) break;
    const pixelHeight = getQuadSize(getPhotoQuad(view, box)).height;
    if (pixelHeight < MIN_PIXEL_HEIGHT || isAlreadyRead(box, lines)) continue;
    const line = await readBox(recognizer, view, box);
    const rows = mayBeStack(line, lines)
      ? await readStack(recognizer, view, box)
      : [];
    lines = [...rows, line]
      .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE)
      .reduce(mergeLine, lines);
  }
  return lines;
}
