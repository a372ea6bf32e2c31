import {
  computeTotals,
  formatCents,
  formatCount,
  formatDate,
  formatDollars,
  GRADE_DESCRIPTIONS,
  KIND_LABELS,
  type Poster,
} from '@foldline/contract';
import { getBasisLabels, getPrintingLabel, getRarityLabel } from '../labels';
import type { ExportSection, ReportData } from '../types';
import type { PageFlow, Row } from './PageFlow';
import type { Paragraph, Pdf } from './text';
import { CONTENT, STYLES } from './theme';

const MAX_CREDIT_COUNT = 3;
const PHOTO_HEIGHT = 78;
const COLUMNS = {
  number: { x: CONTENT.x, width: 26 },
  photo: { x: CONTENT.x + 26, width: 58 },
  identity: { x: CONTENT.x + 96, width: 186 },
  purchase: { x: CONTENT.x + 294, width: 100 },
  value: { x: CONTENT.x + 400, width: 116, isRightAligned: true },
};

function describeIdentity(poster: Poster): Paragraph[] {
  const { title, credits, kind, year, sizeLabel, conditionGrade } = poster;
  const facts = [KIND_LABELS[kind], year, getPrintingLabel(poster), sizeLabel];
  return [
    [title, STYLES.strong],
    [credits.slice(0, MAX_CREDIT_COUNT).join(', '), STYLES.caption],
    [facts.filter(Boolean).join(' · '), STYLES.body],
    [
      `Condition: ${conditionGrade} ${GRADE_DESCRIPTIONS[conditionGrade].name}`,
      STYLES.body,
    ],
    [`Rarity: ${getRarityLabel(poster)}`, STYLES.caption],
  ];
}

function describePurchase({
  purchasePriceCents,
  purchaseDate,
  seller,
}: Poster): Paragraph[] {
  return [
    purchasePriceCents === null
      ? ['No price recorded', STYLES.caption]
      : [formatCents(purchasePriceCents), STYLES.body],
    [purchaseDate && formatDate(purchaseDate), STYLES.caption],
    [seller, STYLES.caption],
  ];
}

function describeValue(poster: Poster): Paragraph[] {
  const { estimate } = poster;
  const basisStyle =
    estimate?.method === 'model' ? STYLES.caution : STYLES.caption;
  const basis = getBasisLabels(poster).map((label): Paragraph => [
    label,
    basisStyle,
  ]);
  if (!estimate) return [['Unvalued', STYLES.body], ...basis];
  return [
    [formatCents(estimate.fairCents), STYLES.strong],
    [
      `${formatDollars(estimate.lowCents)} to ${formatDollars(estimate.highCents)}`,
      STYLES.body,
    ],
    ...basis,
    [`As of ${formatDate(estimate.computedAt.slice(0, 10))}`, STYLES.caption],
  ];
}

function layOutPosterRow(
  flow: PageFlow,
  poster: Poster,
  itemNumber: number,
  hasPhoto: boolean,
): Row {
  return flow.layOutRow(
    [
      [COLUMNS.number, [String(itemNumber), STYLES.caption]],
      [COLUMNS.photo, [hasPhoto ? null : 'No photo', STYLES.caption]],
      [COLUMNS.identity, ...describeIdentity(poster)],
      [COLUMNS.purchase, ...describePurchase(poster)],
      [COLUMNS.value, ...describeValue(poster)],
    ],
    { padding: 6, minContentHeight: PHOTO_HEIGHT, hasDivider: true },
  );
}

function layOutHeader(
  flow: PageFlow,
  { collectionName, posters }: ExportSection,
): Row[] {
  const { posterCount, totalCents } = computeTotals(posters);
  return [
    flow.layOutRow([
      [{ x: CONTENT.x, width: 300 }, [collectionName, STYLES.heading]],
      [
        { ...CONTENT, isRightAligned: true },
        [
          `${formatCount(posterCount, 'poster')} · ${formatCents(totalCents)}`,
          STYLES.subheading,
        ],
      ],
    ]),
    flow.layOutRow(
      [
        [COLUMNS.number, ['No.', STYLES.caption]],
        [COLUMNS.photo, ['Photo', STYLES.caption]],
        [COLUMNS.identity, ['Identification', STYLES.caption]],
        [COLUMNS.purchase, ['Purchase', STYLES.caption]],
        [COLUMNS.value, ['Estimated value and range', STYLES.caption]],
      ],
      { padding: 4, hasDivider: true },
    ),
  ];
}

function drawPhoto(pdf: Pdf, photo: Uint8Array, top: number): void {
  pdf.image(Buffer.from(photo), COLUMNS.photo.x, top, {
    fit: [COLUMNS.photo.width, PHOTO_HEIGHT],
  });
}

/** One table per collection, with its header repeated on every page. */
export function drawPosterTables(
  flow: PageFlow,
  { sections, photos }: ReportData,
): void {
  let itemNumber = 0;
  for (const section of sections) {
    const headerRows = layOutHeader(flow, section);
    flow.addSpace(22);
    for (const [index, poster] of section.posters.entries()) {
      itemNumber += 1;
      const photo =
        poster.displayImageKey && photos.get(poster.displayImageKey);
      const row = layOutPosterRow(flow, poster, itemNumber, Boolean(photo));
      if (index === 0) flow.breakPageUnlessFits(...headerRows, row);
      if (index === 0 || flow.breakPageUnlessFits(row)) {
        for (const headerRow of headerRows) flow.drawRow(headerRow);
      }
      const top = flow.drawRow(row);
      if (photo) drawPhoto(flow.pdf, photo, top);
    }
  }
}
