import {
  COMP_WINDOW_DAYS,
  computeTotals,
  formatCents,
  formatCount,
  formatDate,
  formatSignedCents,
  MIN_COMP_COUNT,
  SAMPLE_DATA_LABEL,
  type Totals,
} from '@foldline/contract';
import { chunk, compact } from 'es-toolkit';
import type { ExportSection, ReportData } from '../types';
import type { PageFlow } from './PageFlow';
import type { Paragraph } from './text';
import { COLORS, CONTENT, PAGE, STYLES, type TextStyle } from './theme';

const FIGURES_PER_ROW = 2;
const PANEL_PADDING = 16;
const PANEL = {
  x: CONTENT.x + PANEL_PADDING,
  width: CONTENT.width - 2 * PANEL_PADDING,
};
const TABLE_COLUMNS = [
  { x: CONTENT.x, width: 220 },
  { x: CONTENT.x + 226, width: 60, isRightAligned: true },
  { x: CONTENT.x + 296, width: 105, isRightAligned: true },
  { x: CONTENT.x + 411, width: 105, isRightAligned: true },
];

const METHOD_NOTE = [
  `Fair market value is the median of comparable US sales in the ${COMP_WINDOW_DAYS} days before the date shown, each adjusted to the poster's condition (C10 mint to C1 poor).`,
  'The range is the middle half of those sales, not a limit.',
  `With fewer than ${MIN_COMP_COUNT} sales, a price model gives the value and range; without any sale it starts from a guide or typical price, which is an opinion.`,
  "Printing, condition and purchase details are the owner's records; Foldline has not inspected the posters.",
  'The insured total takes the owner’s value where there is one.',
  'All amounts are in US dollars.',
].join(' ');

function drawTitle(
  flow: PageFlow,
  { collectionName, owner, date }: ReportData,
): void {
  const gradient = flow.pdf.linearGradient(0, 0, PAGE.width, 0);
  COLORS.gradient.forEach((color, index) =>
    gradient.stop(index / (COLORS.gradient.length - 1), color),
  );
  flow.pdf.rect(0, 0, PAGE.width, 14).fill(gradient);

  flow.addRow([
    [CONTENT, ['Foldline', STYLES.heading]],
    [
      { ...CONTENT, isRightAligned: true },
      [formatDate(date), STYLES.subheading],
    ],
  ]);
  flow.addSpace(14);
  flow.addRow([
    [
      CONTENT,
      ['Poster inventory and values', STYLES.title],
      [
        `${collectionName ?? 'All collections'} · Prepared for ${owner.ownerName ?? owner.email}`,
        STYLES.body,
      ],
      [owner.ownerAddress?.split(/\s*\n\s*/).join(', ') ?? null, STYLES.body],
      [owner.ownerName && owner.email, STYLES.caption],
    ],
  ]);
}

function describeValueCoverage({
  posterCount,
  unvaluedCount,
  modelEstimateCount,
}: Totals): string {
  return [
    formatCount(posterCount, 'poster'),
    modelEstimateCount > 0 && formatCount(modelEstimateCount, 'AI estimate'),
    unvaluedCount > 0 && formatCount(unvaluedCount, 'unvalued', 'unvalued'),
  ]
    .filter(Boolean)
    .join(', ');
}

function drawTotals(flow: PageFlow, totals: Totals): void {
  const describeShare = (count: number) =>
    `on ${count.toLocaleString('en-US')} of ${formatCount(totals.posterCount, 'poster')}`;
  const figures = [
    [
      'Estimated fair market value',
      formatCents(totals.totalCents),
      describeValueCoverage(totals),
    ],
    [
      'Insured total',
      formatCents(totals.insuredCents),
      `with the owner’s value ${describeShare(totals.ownValueCount)}`,
    ],
    [
      'Purchase cost',
      formatCents(totals.costCents),
      describeShare(totals.purchaseCount),
    ],
    [
      'Gain or loss',
      formatSignedCents(totals.gainCents),
      describeShare(totals.gainCount),
    ],
  ] as const;
  const width = PANEL.width / FIGURES_PER_ROW;
  for (const rowFigures of chunk(figures, FIGURES_PER_ROW)) {
    flow.addSpace(6);
    flow.addRow(
      rowFigures.map(([label, figure, note], index) => [
        { x: PANEL.x + index * width, width },
        [label, STYLES.caption],
        [figure, STYLES.figure],
        [note, STYLES.caption],
      ]),
      { padding: 10, background: COLORS.panel },
    );
  }
}

/** Says how much of the market total is less than firm. */
function drawCaveats(flow: PageFlow, totals: Totals): void {
  const describePart = (cents: number, count: number) =>
    `${formatCents(cents)} of the market value (${formatCount(count, 'poster')})`;
  const caveats = compact([
    totals.opinionCount > 0 &&
      `${describePart(totals.opinionCents, totals.opinionCount)} rests on guide or typical prices, not on sales.`,
    totals.unconfirmedCount > 0 &&
      `${describePart(totals.unconfirmedCents, totals.unconfirmedCount)} assumes a printing that the owner has not confirmed.`,
    totals.isSample &&
      `${SAMPLE_DATA_LABEL}: values with this label, and the totals that include them, rest on invented sales.`,
  ]);
  if (caveats.length === 0) return;
  flow.addSpace(6);
  flow.addRow(
    [[PANEL, ...caveats.map((text): Paragraph => [text, STYLES.caution])]],
    { padding: 7, background: COLORS.cautionTint },
  );
}

function drawCollectionTable(flow: PageFlow, sections: ExportSection[]): void {
  const addTableRow = (texts: string[], style: TextStyle) =>
    flow.addRow(
      TABLE_COLUMNS.map((column, index) => [
        column,
        [texts[index] ?? null, style],
      ]),
      { padding: 4, hasDivider: true },
    );
  addTableRow(
    ['Collection', 'Posters', 'Purchase cost', 'Estimated value'],
    STYLES.caption,
  );
  for (const { collectionName, posters } of sections) {
    const { posterCount, costCents, totalCents } = computeTotals(posters);
    addTableRow(
      [
        collectionName,
        posterCount.toLocaleString('en-US'),
        formatCents(costCents),
        formatCents(totalCents),
      ],
      STYLES.body,
    );
  }
}

export function drawSummary(flow: PageFlow, data: ReportData): void {
  drawTitle(flow, data);
  flow.addSpace(10);
  const totals = computeTotals(
    data.sections.flatMap(section => section.posters),
  );
  drawTotals(flow, totals);
  drawCaveats(flow, totals);
  if (data.sections.length > 1) {
    flow.addSpace(12);
    drawCollectionTable(flow, data.sections);
  }
  flow.addSpace(16);
  flow.addRow([
    [
      CONTENT,
      ['How the values are estimated', STYLES.strong],
      [METHOD_NOTE, STYLES.caption],
    ],
  ]);
}
