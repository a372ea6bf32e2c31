import { clamp, maxBy, sumBy } from 'es-toolkit';
import { cropBox, getCoveredShare, reverseBox } from '../boxes';
import type { TextBox, Transcript } from '../types';
import type { BoxReading } from './LineRecognizer';

export type BoxReader = (
  box: TextBox,
  widthFactor?: number,
) => Promise<BoxReading>;

interface Surroundings {
  isHeadline: boolean;
  /** The other lines that were read with certainty. */
  obstacles: TextBox[];
}

/** In long edges of the sheet. */
export const MIN_HEADLINE_HEIGHT = 0.042;
export const CERTAIN_CONFIDENCE = 0.92;
/** From this on, no other crop is likely to read better. */
export const UNRIVALED_CONFIDENCE = 0.96;
/** Below this, a first reading is of artwork, and no other crop will help. */
const MIN_RETRY_CONFIDENCE = 0.4;
/** A character less probable than this counts against its reading. */
const BREAK_EVEN_PROBABILITY = 0.6;
const MAX_EXTENSION_COUNT = 3;
/** Widths are in line heights. */
const EXTENSION_WIDTH = 0.8;
/** The recognizer reads best near this width of a character. */
const IDEAL_PITCH = 0.45;
const MAX_CONDENSED_PITCH = 0.36;
const MAX_RETRIED_WIDTH = 12;
const MIN_WIDTH_FACTOR = 0.7;
const MAX_WIDTH_FACTOR = 1.8;
const LOOSE_CROP = { top: -0.06, bottom: 1.06 };
const TIGHT_CROP = { top: 0.1, bottom: 0.9 };

/** Grows with each clear character, and falls with each doubtful one. */
export function scoreReading({ distributions }: Transcript): number {
  return sumBy(
    distributions,
    distribution =>
      Math.max(...Object.values(distribution)) - BREAK_EVEN_PROBABILITY,
  );
}

/** The distance between characters, as a share of the crop's width. */
function getSpacing({ positions }: BoxReading): number {
  return positions.length < 2
    ? 1
    : (positions.at(-1)! - positions[0]!) / (positions.length - 1);
}

export function getPitch(reading: BoxReading): number {
  return (getSpacing(reading) * reading.box.width) / reading.box.height;
}

function getIdealWidthFactor(reading: BoxReading): number {
  return reading.positions.length < 3
    ? 1.3
    : clamp(
        IDEAL_PITCH / getPitch(reading),
        MIN_WIDTH_FACTOR,
        MAX_WIDTH_FACTOR,
      );
}

/** The box without the margins in which no character was read. */
export function trimBox(reading: BoxReading): TextBox {
  const { box, positions } = reading;
  if (positions.length < 2) return box;
  const margin = 0.8 * getSpacing(reading);
  return cropBox(box, {
    left: Math.max(0, positions[0]! - margin),
    right: Math.min(1, positions.at(-1)! + margin),
  });
}

/** The detector often cuts off large initials and a sequel's number. */
async function readExtensions(
  readBox: BoxReader,
  first: BoxReading,
  obstacles: TextBox[],
): Promise<BoxReading[]> {
  const isFree = (margin: TextBox) =>
    obstacles.every(obstacle => getCoveredShare(margin, obstacle) < 0.5);
  const readings = [];
  let [previous, box] = [first, cropBox(first.box, LOOSE_CROP)];
  while (readings.length < MAX_EXTENSION_COUNT) {
    const margin = (EXTENSION_WIDTH * box.height) / box.width;
    const left = isFree(cropBox(box, { left: -margin, right: 0 }))
      ? -margin
      : 0;
    const right = isFree(cropBox(box, { left: 1, right: 1 + margin }))
      ? 1 + margin
      : 1;
    if (left === 0 && right === 1) break;
    const reading = await readBox(
      cropBox(box, { left, right }),
      getIdealWidthFactor(previous),
    );
    readings.push(reading);
    const hasGrown =
      reading.positions.length > previous.positions.length &&
      scoreReading(reading) > scoreReading(previous);
    if (!hasGrown) break;
    [previous, box] = [reading, trimBox(reading)];
  }
  return readings;
}

/** Reads `box`, and again from other crops where those are known to help. */
export async function readLine(
  readBox: BoxReader,
  box: TextBox,
  { isHeadline, obstacles }: Surroundings,
): Promise<BoxReading[]> {
  const readings = [await readBox(box)];
  const getBest = () => maxBy(readings, scoreReading)!;
  // Vertical text may run upward or downward.
  if (Math.abs(box.angle) > Math.PI / 3)
    readings.push(await readBox(reverseBox(box)));
  if (getBest().confidence < MIN_RETRY_CONFIDENCE) return readings;
  if (isHeadline)
    readings.push(...(await readExtensions(readBox, getBest(), obstacles)));

  const best = getBest();
  const isCondensed =
    getPitch(best) < MAX_CONDENSED_PITCH &&
    box.width < MAX_RETRIED_WIDTH * box.height;
  const needsTightCrop = isHeadline
    ? best.confidence < UNRIVALED_CONFIDENCE
    : isCondensed && best.confidence < CERTAIN_CONFIDENCE;
  if (needsTightCrop && best.positions.length > 1) {
    const tightBox = cropBox(trimBox(best), TIGHT_CROP);
    readings.push(await readBox(tightBox, getIdealWidthFactor(best)));
  }
  return readings;
}
