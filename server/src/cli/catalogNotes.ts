import { formatCount } from '@foldline/contract';
import { formatWorkName } from '../services/catalog/findNamedWork';
import type { CatalogImportReport } from '../services/catalog/importCatalog';

const MAX_LISTED_COUNT = 200;

function formatSection(heading: string, items: string[]): string[] {
  if (items.length === 0) return [];
  const lines = items.slice(0, MAX_LISTED_COUNT);
  if (items.length > lines.length) {
    lines.push(`and ${items.length - lines.length} more`);
  }
  return [heading, ...lines.map(line => `  ${line}`)];
}

/** The lines that follow the row counts of a catalog import. */
export function formatCatalogNotes(report: CatalogImportReport): string[] {
  const { retitledRows, nearDuplicates, unreadColumnNames } = report;
  return [
    formatCount(report.addedWorkCount, 'new work'),
    formatCount(report.addedImageCount, 'new reference image'),
    `${formatCount(report.relinkedSaleCount, 'sale')} linked anew`,
    ...(unreadColumnNames.length > 0
      ? [`Columns not read: ${unreadColumnNames.join(', ')}`]
      : []),
    ...formatSection(
      `${formatCount(retitledRows.length, 'title')} taken as another name of a work (--exact-titles keeps them apart):`,
      retitledRows.map(
        ({ row, work }) =>
          `line ${row.line}: ${row.title} = ${formatWorkName(work)}`,
      ),
    ),
    ...formatSection(
      `${formatCount(nearDuplicates.length, 'possible duplicate')} (join a pair with npm run catalog:merge -- "NEW" --into "OTHER"):`,
      nearDuplicates.map(({ work, similarWork }) =>
        [work, similarWork]
          .map(each => `"${formatWorkName(each)}", ${each.kind}`)
          .join(', resembles '),
      ),
    ),
  ];
}
