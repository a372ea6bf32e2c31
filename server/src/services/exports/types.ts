import type { Account, IsoDate, Poster } from '@foldline/contract';

/** A poster with its timestamps as dates in the user's time zone. */
export interface ExportPoster extends Poster {
  addedDate: IsoDate;
  valuedDate: IsoDate | null;
}

export interface ExportSection {
  collectionName: string;
  posters: ExportPoster[];
}

export interface ReportData {
  /** The collection's name, or null for a report of every collection. */
  collectionName: string | null;
  owner: Pick<Account, 'email' | 'ownerName' | 'ownerAddress'>;
  date: IsoDate;
  includeNotes: boolean;
  sections: ExportSection[];
  /** JPEG bytes by image key. */
  photos: Map<string, Uint8Array | null>;
}
