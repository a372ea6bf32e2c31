import type { Description } from '@foldline/contract';
import type { ParsedDescription } from '../../catalog/description';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';

/** What a catalog states about one printing. `year` is that of the printing. */
export interface PrintingRow
  extends
    Description,
    Pick<CatalogWork, 'aliases' | 'printingTitles' | 'usYear'>,
    Pick<CatalogPrinting, 'rarity' | 'howToTell' | 'guidePriceCents'> {}

export interface CatalogRow extends PrintingRow {
  line: number;
  imagePath: string | null;
}

export interface ParsedRow<Row extends PrintingRow = PrintingRow> {
  row: Row;
  description: ParsedDescription;
}

/** What one import, the starter data or a merge states about one work. */
export interface CatalogEntry {
  rows: PrintingRow[];
  /** True when the rows described a work that was merged into this one. */
  isMerged?: boolean;
}

export interface StarterEntry extends CatalogEntry {
  /** Identifies the work across versions of the starter data. */
  starterKey: string;
  /** The work's own row, then those of its further printings. */
  rows: [PrintingRow, ...PrintingRow[]];
}
