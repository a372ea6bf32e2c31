import {
  COMP_WINDOW_DAYS,
  computeTotals,
  formatCents,
  formatCount,
  formatDate,
  formatSignedDollars,
  MIN_COMP_COUNT,
  SAMPLE_DATA_LABEL,
  type Totals,
} from '@foldline/contract';
import type { ExportSection, ReportData } from '../types';
import type { Cell, PageFlow } from './PageFlow';
import { COLORS, CONTENT, PAGE, STYLES, type TextStyle } from './theme';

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
  `With fewer than ${MIN_COMP_COUNT} sales, a price model gives the value and range.`,
  "Printing, condition and purchase details are the owner's records; Foldline has not inspected the posters.",
  'All amounts are in US dollars.',
].join(' ');

function drawTitle(
  flow: PageFlow,
  { collectionName, ownerEmail, date }: ReportData,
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
        `${collectionName ?? 'All collections'} · Prepared for ${ownerEmail}`,
        STYLES.body,
      ],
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
  const createFigure = (
    offset: number,
    width: number,
    label: string,
    figure: string,
    note: string,
  ): Cell => [
    { x: PANEL.x + offset, width },
    [label, STYLES.caption],
    [figure, STYLES.figure],
    [note, STYLES.caption],
  ];
  const describeShare = (count: number) =>
    `on ${count.toLocaleString('en-US')} of ${formatCount(totals.posterCount, 'poster')}`;
  flow.addRow(
    [
      createFigure(
        0,
        185,
        'Estimated fair market value',
        formatCents(totals.totalCents),
        describeValueCoverage(totals),
      ),
      createFigure(
        195,
        155,
        'Purchase cost',
        formatCents(totals.costCents),
        describeShare(totals.purchaseCount),
      ),
      createFigure(
        355,
        140,
        'Gain or loss',
        formatSignedDollars(totals.gainCents),
        describeShare(totals.gainCount),
      ),
    ],
    { padding: 14, background: COLORS.panel },
  );
  if (totals.isSample) {
    flow.addSpace(6);
    flow.addRow(
      [
        [
          PANEL,
          [
            `${SAMPLE_DATA_LABEL}: values with this label, and the totals that include them, rest on invented sales.`,
            STYLES.caution,
          ],
        ],
      ],
      { padding: 7, background: COLORS.cautionTint },
    );
  }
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
  flow.addSpace(16);
  drawTotals(
    flow,
    computeTotals(data.sections.flatMap(section => section.posters)),
  );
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
