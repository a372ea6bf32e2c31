import type {
  Description,
  Kind,
  PrintingType,
  Rarity,
} from '@foldline/contract';

/** The text that a poster or scan shows for its printing. */
export type PrintingLabels = Pick<
  Description,
  'year' | 'edition' | 'sizeLabel'
>;

/** What tells the printings of one work apart. */
export interface PrintingKeys {
  type: PrintingType;
  /** Empty for the regular edition, else such as "teaser" or "printing 2". */
  variantKey: string;
  year: number | null;
  /** Null when the size is unknown, and for the reproduction. */
  sizeKey: string | null;
}

/** An edition and year, in any size. */
export type Release = Omit<PrintingKeys, 'sizeKey'>;

/** An alias that is printed only on this release, and not on the original. */
export interface PrintingTitle extends Release {
  title: string;
}

export interface CatalogPrinting extends PrintingKeys {
  id: string;
  /** The only user who sees it, or null when everyone does. */
  ownerId: string | null;
  /** True when a catalog row names it, and not only a sale or a user. */
  isCatalogued: boolean;
  edition: string | null;
  sizeLabel: string | null;
  rarity: Rarity | null;
  howToTell: string | null;
  /** For a copy at grade C6. */
  guidePriceCents: number | null;
}

export interface CatalogWork {
  id: string;
  /** What described the work: a catalog row, a sale, or only a user. */
  source: 'catalog' | 'sale' | 'user';
  /** The only user who sees it, or null when everyone does. */
  ownerId: string | null;
  title: string;
  titleKey: string;
  /** Other release titles. */
  aliases: string[];
  printingTitles?: PrintingTitle[] | null;
  kind: Kind;
  /** The first release in any country. */
  year: number | null;
  /** The first US release, where it was later than `year`. */
  usYear: number | null;
  /** The kinds and years of the works that the operator merged into this one. */
  mergedReleases?: { kind: Kind; year: number | null }[] | null;
  credits: string[];
  /** The stored printings: public ones first, each in the order of adding. */
  printings: CatalogPrinting[];
}

/** What a poster, scan or sale is of. */
export interface Identity {
  work: CatalogWork;
  printing: CatalogPrinting;
}
