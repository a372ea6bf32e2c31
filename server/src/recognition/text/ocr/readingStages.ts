import { partition } from 'es-toolkit';
import { CERTAINTY } from '../certainty';
import type { TextLine } from '../types';
import {
  isLongLine,
  runCondensedPasses,
  runHeadlinePasses,
  type MainPass,
} from './detectionPasses';
import type { LineRecognizer } from './LineRecognizer';
import type { OcrModels } from './models';
import { readAdjacentRows } from './readAdjacentRows';
import { readBoxes, readBoxesOnce, rereadBoxes } from './readBoxes';
import { MIN_HEADLINE_HEIGHT } from './readLine';
import {
  findDoubtfulBillingLines,
  findDoubtfulHeadlines,
  readStretched,
} from './readStretched';

const SMALL_PRINT_COLUMN_BUDGET = 1200;

export interface ReadingContext extends MainPass {
  models: OcrModels;
  recognizer: LineRecognizer;
}

interface ReadingStage {
  /** Returns `lines` with the stage's own. */
  readLines(context: ReadingContext, lines: TextLine[]): Promise<TextLine[]>;
  /** In pixel columns of the recognizer. What is left passes to the next stage. */
  columnBudget: number;
  /** The stage runs only while the text is less certain than this. */
  skippedFrom: number;
}

function groupBoxes({ boxes }: MainPass) {
  const [large, small] = partition(
    boxes,
    box => box.height >= MIN_HEADLINE_HEIGHT,
  );
  const [long, short] = partition(small, isLongLine);
  return { large, short, long };
}

/** One reading of each box of the main pass, except the long small ones. */
export async function readDetectedLines(
  context: ReadingContext,
): Promise<TextLine[]> {
  const { recognizer, view } = context;
  const { large, short } = groupBoxes(context);
  return [
    ...(await readBoxesOnce(recognizer, view, large)),
    ...(await readBoxes(recognizer, view, short)),
  ];
}

/** Finds a sequel's number and the other rows of a title. */
async function completeHeadlines(context: ReadingContext, lines: TextLine[]) {
  const { recognizer, view } = context;
  const { large } = groupBoxes(context);
  const reread = await rereadBoxes(recognizer, view, large, lines);
  return readAdjacentRows(recognizer, view, reread);
}

/** Spaced and very large lettering, then the small print that is left. */
async function readRemainingLines(context: ReadingContext, lines: TextLine[]) {
  const { models, recognizer, view } = context;
  const boxes = await runHeadlinePasses(models, context);
  const withHeadlines = await readBoxes(recognizer, view, boxes, lines);
  const withRows = await readAdjacentRows(recognizer, view, withHeadlines);
  recognizer.addBudget(SMALL_PRINT_COLUMN_BUDGET);
  const { short, long } = groupBoxes(context);
  return readBoxes(recognizer, view, [...short, ...long], withRows);
}

async function readCondensedHeadlines(
  context: ReadingContext,
  lines: TextLine[],
) {
  const { models, recognizer, view } = context;
  const doubtfulBoxes = findDoubtfulHeadlines(lines);
  const reread = await readStretched(recognizer, view, doubtfulBoxes, lines);
  const boxes = await runCondensedPasses(models, context);
  return readBoxes(recognizer, view, boxes, reread);
}

function readBillingBlock(
  { recognizer, view }: ReadingContext,
  lines: TextLine[],
) {
  return readStretched(
    recognizer,
    view,
    findDoubtfulBillingLines(lines),
    lines,
  );
}

/** What follows `readDetectedLines`, in order of the gain for the time taken. */
export const READING_STAGES: ReadingStage[] = [
  {
    readLines: completeHeadlines,
    columnBudget: 2000,
    skippedFrom: CERTAINTY.conclusive,
  },
  {
    readLines: readRemainingLines,
    columnBudget: 1500,
    skippedFrom: CERTAINTY.firm,
  },
  {
    readLines: readCondensedHeadlines,
    columnBudget: 1200,
    skippedFrom: CERTAINTY.likely,
  },
  {
    readLines: readBillingBlock,
    columnBudget: 1500,
    skippedFrom: CERTAINTY.likely,
  },
];
