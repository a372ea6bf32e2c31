import type { Estimate, Grade, Identity, Kind } from '@foldline/contract';
import type { CatalogWork } from '../catalog/types';
import type { EpochDay } from './days';

/** A poster, or a scan's match, that is to be valued. */
export interface Subject extends Identity {
  workId: string | null;
  conditionGrade: Grade;
}

export type PrintingFields = Pick<Identity, 'year' | 'edition' | 'sizeLabel'>;

/** The normalized keys on which a subject and a sale are compared. */
export interface Item {
  titleKey: string;
  workId: string | null;
  kind: Kind | null;
  year: number | null;
  /** Null for a listing that gives no sign of its printing. */
  editionKey: string | null;
  sizeKey: string | null;
  creditKeys: string[];
  isSigned: boolean;
}

export interface SaleRecord {
  id: number;
  item: Item;
  isSample: boolean;
  isLot: boolean;
  /** True for a sale in the US that was paid in USD. */
  isUsSale: boolean;
  soldDay: EpochDay;
  priceCents: number;
  grade: Grade | null;
}

/** Every catalog work and sale that shares one title key. */
export interface TitleRecords {
  works: CatalogWork[];
  sales: SaleRecord[];
}

export type PriceRange = Pick<Estimate, 'lowCents' | 'fairCents' | 'highCents'>;

/** An estimate for one day, before it is given a timestamp. */
export type DayEstimate = Omit<Estimate, 'computedAt'>;
