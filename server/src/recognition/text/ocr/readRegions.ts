import { cropQuad, getQuadSize, rotateQuad } from '../../sheet/quad';
import type { Quad } from '../../types';
import { getCoveredShare, isOverlapping } from '../boxes';
import { isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextBox, TextLine } from '../types';
import { splitRegion, type TextRegion } from './detectRegions';
import { scoreTranscript, type LineRecognizer } from './LineRecognizer';

const MIN_PIXEL_HEIGHT = 9;
const MIN_LINE_CONFIDENCE = 0.55;
const CERTAIN_CONFIDENCE = 0.92;
/** In long edges of the sheet. */
const MIN_HEADLINE_HEIGHT = 0.04;
const MIN_STACK_HEIGHT = 0.09;
/** The width of a character in line heights, below which type is condensed. */
const MAX_CONDENSED_PITCH = 0.42;

/** Reads `region`, and again from other crops where those are known to help. */
async function readRegion(
  recognizer: LineRecognizer,
  { box, quad }: TextRegion,
): Promise<TextLine> {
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

function isAlreadyRead(box: TextBox, lines: TextLine[]): boolean {
  // Passes disagree on a line's height, so only its middle must be covered.
  const middle = { ...box, height: box.height / 2 };
  const coveredShare = lines
    .filter(
      line =>
        line.confidence >= CERTAIN_CONFIDENCE ||
        (line.box.height < MIN_HEADLINE_HEIGHT &&
          line.distributions.length > 20),
    )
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
async function readStack(
  recognizer: LineRecognizer,
  region: TextRegion,
): Promise<TextLine[]> {
  const rows: TextLine[] = [];
  for (const { box, quad } of [2, 3].flatMap(rowCount =>
    splitRegion(region, rowCount),
  )) {
    rows.push({ ...(await recognizer.readQuad(quad)), box });
  }
  return rows.filter(row => isLegible(row) && row.distributions.length >= 3);
}

/** Reads `regions` in order, until the recognizer's budget is spent. */
export async function readRegions(
  recognizer: LineRecognizer,
  regions: TextRegion[],
): Promise<TextLine[]> {
  let lines: TextLine[] = [];
  for (const region of regions) {
    const { box, quad } = region;
    if (!recognizer.hasBudget()) break;
    if (
      getQuadSize(quad).height < MIN_PIXEL_HEIGHT ||
      isAlreadyRead(box, lines)
    )
      continue;
    const line = await readRegion(recognizer, region);
    const mayBeStack =
      !isLegible(line) &&
      box.height >= MIN_STACK_HEIGHT &&
      box.width < 2.5 * box.height &&
      !lines.some(other => isOverlapping(other.box, box));
    if (mayBeStack)
      lines = (await readStack(recognizer, region)).reduce(mergeLine, lines);
    if (line.confidence >= MIN_LINE_CONFIDENCE) lines = mergeLine(lines, line);
  }
  return lines;
}
