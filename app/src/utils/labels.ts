import {
  formatCents,
  formatDollars,
  isOpinionEstimate,
  GRADE_DESCRIPTIONS,
  KIND_LABELS,
  RARITY_LABELS,
  type Grade,
  type Description,
  type Estimate,
  type Rarity,
  type Sale,
} from '@foldline/contract';
import { format } from 'date-fns/format';

/** Joins the parts that are present: "Movie · 1929". */
export function joinDetails(
  ...parts: (string | number | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "One sheet 27x41" becomes "One sheet 27×41". */
export function formatSize(sizeLabel: string): string {
  return sizeLabel.replace(/(\d) ?x ?(\d)/gi, '$1×$2');
}

export function describeIdentity({
  kind,
  year,
  edition,
  sizeLabel,
}: Description): string {
  return joinDetails(
    KIND_LABELS[kind],
    year,
    edition,
    sizeLabel && formatSize(sizeLabel),
  );
}

/** "C7 Fine". */
export function formatGrade(grade: Grade): string {
  return `${grade} ${GRADE_DESCRIPTIONS[grade].name}`;
}

/** "Jan 31, 4:00 PM" in the phone's time zone. */
export function formatResetTime(timestamp: string): string {
  return format(timestamp, 'MMM d, h:mm a');
}

export function formatValue(cents: number | null): string {
  return cents === null ? 'Unvalued' : formatDollars(cents);
}

/** "$80", or "≈ $80" when `estimate` does not come from three comps. */
export function formatEstimatedValue(
  cents: number,
  estimate: Estimate | null,
): string {
  const amount = formatDollars(cents);
  return estimate?.method === 'comps' ? amount : `≈ ${amount}`;
}

export function formatRange({ lowCents, highCents }: Estimate): string {
  return `${formatDollars(lowCents)} to ${formatDollars(highCents)}`;
}

/** An estimate that rests on no sale leads with its range. */
export function formatMainFigure(estimate: Estimate | null): string {
  return estimate && isOpinionEstimate(estimate)
    ? formatRange(estimate)
    : formatValue(estimate?.fairCents ?? null);
}

/** "$95" or "$12.99". */
export function formatPrice(cents: number): string {
  return cents % 100 === 0 ? formatDollars(cents) : formatCents(cents);
}

/** "$95", "$12.99" or "GBP 400". */
export function formatSoldPrice({ soldPriceCents, currency }: Sale): string {
  const amount = formatPrice(soldPriceCents);
  return currency === 'USD' ? amount : amount.replace('$', `${currency} `);
}

/** "+12.4%", "−4.8%" or "0.0%". */
export function formatPercentChange(percent: number): string {
  const magnitude = Math.abs(percent).toFixed(1);
  if (magnitude === '0.0') return '0.0%';
  return `${percent < 0 ? '−' : '+'}${magnitude}%`;
}

/** "Jan 7, 2027" in the phone's time zone. */
export function formatLocalDate(timestamp: string): string {
  return format(timestamp, 'MMM d, yyyy');
}

export function describeWork({
  kind,
  year,
  credits,
}: Pick<Description, 'kind' | 'year' | 'credits'>): string {
  return joinDetails(KIND_LABELS[kind], year, credits.slice(0, 2).join(', '));
}

export function formatRarity(rarity: Rarity, isEstimated: boolean): string {
  return RARITY_LABELS[rarity] + (isEstimated ? ' (estimated)' : '');
}
