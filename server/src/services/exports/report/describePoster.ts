import {
  BACKING_LABELS,
  formatCents,
  formatDate,
  formatDollars,
  GRADE_DESCRIPTIONS,
  KIND_LABELS,
  type GradeSource,
  type Poster,
} from '@foldline/contract';
import { getBasisLabels, getPrintingLabel, getRarityLabel } from '../labels';
import type { ExportPoster } from '../types';
import type { Paragraph } from './text';
import { STYLES } from './theme';

const MAX_CREDIT_COUNT = 3;

const GRADE_CAVEATS: Record<GradeSource, string | null> = {
  user: null,
  suggested: 'Grade suggested from a photo',
  assumed: 'Grade assumed',
};

function joinDetails(...parts: (string | number | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeFact(label: string, text: string | null): Paragraph {
  return [text && `${label}: ${text}`, STYLES.body];
}

function describeCopy(poster: Poster): string {
  const { backing, restoration, frame, signedBy, copyNumber } = poster;
  return joinDetails(
    backing && BACKING_LABELS[backing],
    restoration,
    frame,
    signedBy ? `Signed by ${signedBy}` : poster.isSigned && 'Signed',
    copyNumber && `Copy ${copyNumber}`,
    poster.measuredSize && `Measures ${poster.measuredSize}`,
  );
}

function describePurchase({
  purchasePriceCents,
  purchaseDate,
  seller,
}: Poster) {
  return joinDetails(
    purchasePriceCents !== null && formatCents(purchasePriceCents),
    purchaseDate && formatDate(purchaseDate),
    seller,
  );
}

export function describeRecord(poster: Poster): Paragraph[] {
  const { title, credits, kind, year, decade, sizeLabel, conditionGrade } =
    poster;
  return [
    [title, STYLES.strong],
    [credits.slice(0, MAX_CREDIT_COUNT).join(', '), STYLES.caption],
    [
      joinDetails(
        KIND_LABELS[kind],
        year ?? (decade && `${decade}s`),
        getPrintingLabel(poster),
        sizeLabel,
      ),
      STYLES.body,
    ],
    describeFact(
      'Condition',
      `${conditionGrade} ${GRADE_DESCRIPTIONS[conditionGrade].name}`,
    ),
    [
      joinDetails(
        !poster.isPrintingConfirmed && 'Printing not confirmed',
        GRADE_CAVEATS[poster.gradeSource],
      ),
      STYLES.caution,
    ],
    describeFact('Rarity', getRarityLabel(poster)),
    describeFact('This copy', describeCopy(poster)),
    describeFact('Kept in', poster.location),
    describeFact('Bought', describePurchase(poster)),
  ];
}

function describeMarketValue(poster: ExportPoster): Paragraph[] {
  const { estimate, valuedDate } = poster;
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
    [valuedDate && `As of ${formatDate(valuedDate)}`, STYLES.caption],
  ];
}

export function describeValues(poster: ExportPoster): Paragraph[] {
  const { ownValueCents, ownValueSource, ownValueDate } = poster;
  if (ownValueCents === null) return describeMarketValue(poster);
  return [
    ...describeMarketValue(poster),
    [' ', STYLES.caption],
    ['Owner’s value', STYLES.caption],
    [formatCents(ownValueCents), STYLES.strong],
    [ownValueSource && `Set by ${ownValueSource}`, STYLES.caption],
    [ownValueDate && formatDate(ownValueDate), STYLES.caption],
  ];
}
