import {
  EXCLUSION_LABELS,
  formatCents,
  formatCount,
  formatDollars,
  SAMPLE_DATA_LABEL,
  type Estimate,
  type Sale,
} from '@foldline/contract';
import { compact } from 'es-toolkit';
import { formatWorkName } from '../services/catalog/findNamedWork';
import type { WorkDetails } from '../services/catalog/workDetails';
import { formatTable } from './formatTable';

const MODEL_BASIS_LABELS: Record<Estimate['source'], string> = {
  sales: 'AI estimate from sales',
  guide: 'AI estimate from a guide price, no sales',
  typical: 'AI estimate from typical prices, no sales',
};

function formatSummary(details: WorkDetails): string {
  const { work, origins, imageCount, posterCount } = details;
  return compact([
    `${formatWorkName(work)}, ${work.kind}`,
    `Id: ${work.id}`,
    work.usYear !== null && `First US release: ${work.usYear}`,
    work.credits.length > 0 && `Credits: ${work.credits.join('; ')}`,
    work.aliases.length > 0 && `Aliases: ${work.aliases.join('; ')}`,
    `Listed by: ${origins.join(', ') || 'sales only'}`,
    `${formatCount(imageCount, 'reference image')}, ${formatCount(posterCount, 'saved poster')}`,
  ]).join('\n');
}

function formatEstimateCells(estimate: Estimate | null): string[] {
  if (!estimate) return ['-', '-', 'Unvalued'];
  const { fairCents, lowCents, highCents, method, source, isSample } = estimate;
  const basis =
    method === 'comps'
      ? formatCount(estimate.compCount, 'comp')
      : MODEL_BASIS_LABELS[source];
  return [
    formatDollars(fairCents),
    `${formatDollars(lowCents)} to ${formatDollars(highCents)}`,
    isSample ? `${basis} (${SAMPLE_DATA_LABEL})` : basis,
  ];
}

function formatPrintings({ work, valuation }: WorkDetails): string {
  const valueHeader = `Value at ${valuation.conditionGrade}`;
  return formatTable(
    ['#', 'Printing', 'Rarity', 'Guide', valueHeader, 'Range', 'Basis'],
    valuation.printings.map(({ id, label, estimate }, index) => {
      const stored = work.printings.find(printing => printing.id === id);
      return [
        `${index + 1}${id === valuation.printingId ? '*' : ''}`,
        label,
        stored?.rarity ?? '-',
        stored?.guidePriceCents ? formatDollars(stored.guidePriceCents) : '-',
        ...formatEstimateCells(estimate),
      ];
    }),
  );
}

function formatPrice({ soldPriceCents, currency }: Sale): string {
  const price = formatCents(soldPriceCents);
  return currency === 'USD' ? price : `${price.slice(1)} ${currency}`;
}

function formatSales({ sales, valuation }: WorkDetails, rowLimit: number) {
  if (sales.length === 0) return 'No sales.';
  const printingIds = valuation.printings.map(printing => printing.id);
  const table = formatTable(
    ['Sale', 'Date', 'Price', 'Grade', '#', 'For *', 'Source', 'Listed as'],
    sales
      .slice(0, rowLimit)
      .map(sale => [
        sale.id,
        sale.soldAt,
        formatPrice(sale),
        sale.grade ?? '-',
        String(printingIds.indexOf(sale.printingId ?? '') + 1 || '-'),
        sale.reason ? EXCLUSION_LABELS[sale.reason] : 'Comp',
        sale.source,
        sale.title,
      ]),
  );
  const hiddenCount = sales.length - rowLimit;
  return hiddenCount > 0
    ? `${table}\n${formatCount(hiddenCount, 'older sale')} not shown; raise --limit.`
    : table;
}

export function formatWorkReport(
  details: WorkDetails,
  saleRowLimit: number,
): string {
  const { basis } = details.valuation;
  return compact([
    formatSummary(details),
    formatPrintings(details),
    basis && `* ${basis}`,
    formatSales(details, saleRowLimit),
  ]).join('\n\n');
}
