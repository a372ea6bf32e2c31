import {
  ESTIMATE_DISCLAIMER,
  formatCount,
  formatDate,
  formatDollars,
  GRADE_DESCRIPTIONS,
  INSUFFICIENT_DATA_LABEL,
  isOpinionEstimate,
  KIND_LABELS,
  MODEL_ESTIMATE_LABEL,
  PRINTING_CONDITIONS,
  SAMPLE_DATA_LABEL,
  type CoverSubject,
  type Estimate,
  type GradeSource,
  type Printing,
  type Valuation,
} from '@foldline/contract';

/** All that a card takes from a user's record, apart from its photo. */
export interface CardSubject extends CoverSubject {
  gradeSource: GradeSource;
  isPrintingConfirmed: boolean;
  isMatchUncertain?: boolean;
}

type CardValuation = Pick<
  Valuation,
  | 'estimate'
  | 'conditionGrade'
  | 'printings'
  | 'printingId'
  | 'basis'
  | 'isUnsignedValue'
>;

export interface CardText {
  identification: string;
  valueLabel: string;
  /** "if original", while the printing is not confirmed. */
  condition: string | null;
  figure: string;
  range: string | null;
  notes: string[];
  badges: string[];
  disclaimer: string;
}

function selectPresent(
  ...parts: (string | number | false | null | undefined)[]
): string[] {
  return parts.filter(Boolean).map(String);
}

function describeFigures(
  estimate: Estimate | null,
): Pick<CardText, 'figure' | 'range'> {
  if (!estimate) return { figure: 'Unvalued', range: null };
  const fair = formatDollars(estimate.fairCents);
  const low = formatDollars(estimate.lowCents);
  const high = formatDollars(estimate.highCents);
  if (isOpinionEstimate(estimate)) {
    return { figure: `${low} to ${high}`, range: `About ${fair}` };
  }
  const prefix =
    estimate.method === 'comps' ? 'Middle half of sales:' : 'Likely';
  return { figure: fair, range: `${prefix} ${low} to ${high}` };
}

function describeSales({
  compCount,
  ownCompCount,
  computedAt,
}: Estimate): string {
  const ownSales =
    ownCompCount > 0 ? `, ${ownCompCount} added by the sender` : '';
  return `${formatCount(compCount, 'US sale')} in the year to ${formatDate(computedAt.slice(0, 10))}${ownSales}.`;
}

/** The reproduction's value beside an assumed original's, and the reverse. */
function describeAlternative(
  assumed: Printing,
  printings: Printing[],
): string | null {
  const type = assumed.type === 'reproduction' ? 'original' : 'reproduction';
  const estimate = printings.find(printing => printing.type === type)?.estimate;
  if (!estimate) return null;
  const source = estimate.method === 'model' ? ' (AI estimate)' : '';
  return `About ${formatDollars(estimate.fairCents)} ${PRINTING_CONDITIONS[type]}${source}.`;
}

export function describeCard(
  subject: CardSubject,
  valuation: CardValuation,
): CardText {
  const { kind, year, gradeSource, isPrintingConfirmed } = subject;
  const { estimate, conditionGrade, printings } = valuation;
  // Its labels, because the typed edition may hold a dedication or a copy number.
  const printing = printings.find(({ id }) => id === valuation.printingId);
  const assumed = isPrintingConfirmed ? undefined : printing;
  const grade = `${conditionGrade} ${GRADE_DESCRIPTIONS[conditionGrade].name}`;
  const shownEstimates = assumed
    ? printings.map(other => other.estimate)
    : [estimate];
  return {
    identification: selectPresent(
      KIND_LABELS[kind],
      year,
      printing?.name,
      printing?.sizeLabel?.replace(/(\d)x(\d)/, '$1×$2'),
      gradeSource === 'user' ? grade : `${grade} (${gradeSource})`,
    ).join(' · '),
    valueLabel:
      estimate?.method === 'comps'
        ? 'Fair market value'
        : INSUFFICIENT_DATA_LABEL,
    condition: assumed && estimate ? PRINTING_CONDITIONS[assumed.type] : null,
    ...describeFigures(estimate),
    notes: selectPresent(
      estimate && describeSales(estimate),
      valuation.basis,
      valuation.isUnsignedValue && 'Valued as an unsigned copy.',
      assumed && describeAlternative(assumed, printings),
    ),
    badges: selectPresent(
      estimate?.method === 'model' && MODEL_ESTIMATE_LABEL,
      subject.isMatchUncertain && 'Uncertain match',
      !isPrintingConfirmed && 'Printing not confirmed',
      shownEstimates.some(shown => shown?.isSample) && SAMPLE_DATA_LABEL,
    ),
    disclaimer: ESTIMATE_DISCLAIMER,
  };
}
