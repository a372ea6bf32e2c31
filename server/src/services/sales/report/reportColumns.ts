import { COMP_WINDOW_DAYS } from '@foldline/contract';
import { getEditionLabel } from '../../../catalog/printingLabels';
import type { ReportedReason, ReportedSale } from './loadReportedSales';

const REASONS: Record<ReportedReason, string> = {
  zero_price: 'a price of 0 is no sale',
  unlinked: 'not a poster, or its title names no one work',
  excluded: 'excluded with sales:exclude',
  duplicate: 'another source reports the same lot',
  sample: 'a sample of a work that has real sales',
  too_old: `sold more than ${COMP_WINDOW_DAYS} days ago`,
  not_us: 'not a US sale in USD',
  lot: 'more than one copy',
  signed: 'autographed, so a comp only for autographed copies',
  unsigned: 'not autographed',
  reproduction: 'a reproduction',
  other_printing: 'another printing',
  other_size: 'another size',
  unknown_size: 'a film listing with no format',
  unverified_original:
    'no sign of being an original, or described or priced like a reprint',
};

type Cell = string | number | null | undefined;

export const SALE_COLUMNS: Record<string, (sale: ReportedSale) => Cell> = {
  sale_id: sale => sale.id,
  title: sale => sale.title,
  is_comp: sale => (sale.reason ? 'no' : 'yes'),
  reason: sale => sale.reason && REASONS[sale.reason],
  work: sale => sale.work?.title,
  work_year: sale => sale.work?.year,
  kind: sale => sale.work?.kind,
  printing: ({ printing }) =>
    printing && (getEditionLabel(printing) ?? 'Original'),
  printing_year: sale => sale.printing?.year,
  size: sale => sale.printing?.sizeLabel,
  grade: sale => sale.grade,
  sold_price: sale => (sale.soldPriceCents / 100).toFixed(2),
  currency: sale => sale.currency,
  country: sale => sale.country,
  sold_at: sale => sale.soldAt,
  source: sale => sale.source,
  source_item_id: sale => sale.sourceItemId,
  work_source: sale => sale.work?.source,
  work_id: sale => sale.workId,
  import_id: sale => sale.importId,
};
