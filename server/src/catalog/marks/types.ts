import type { PrintingDescription } from '../description';
import type { CatalogPrinting } from '../types';

type MarkDetails =
  /** A National Screen Service number with an R, or without a slash. */
  | { type: 'nss_number'; year: number; isRerelease: boolean }
  /** "48/200": an NSS number on a film poster, else a copy number. */
  | { type: 'fraction'; numerator: number; denominator: number }
  | { type: 'series_number'; code: string; printingNumber: number | null }
  | { type: 'printing_number'; printingNumber: number }
  | { type: 'style'; letter: string }
  | { type: 'reproduction_word' | 'rerelease_word' | 'publisher' }
  /** `year` is the earliest in which the mark can have been printed. */
  | {
      type: 'copyright' | 'barcode' | 'web_address' | 'postal_code';
      year: number;
    };

/** Small print that bears on the printing. `text` quotes what was read. */
export type Mark = MarkDetails & { text: string };

export type MarkOfType<Type extends Mark['type']> = Mark & { type: Type };

/** What a mark says about the printings of one work. */
export interface Interpretation {
  /** Written for the app's user, to follow "We read R63/214." */
  meaning: string;
  /** Omitted when the mark rules nothing out. Never asked of a reproduction. */
  allowsPrinting?(printing: CatalogPrinting): boolean;
  /** What the mark states about its printing. */
  description?: Partial<PrintingDescription>;
  copyNumber?: string;
}

export type Finding = Interpretation & Pick<Mark, 'text'>;
