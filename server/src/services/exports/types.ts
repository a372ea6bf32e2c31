import type { IsoDate, Poster } from '@foldline/contract';

export interface ExportSection {
  collectionName: string;
  posters: Poster[];
}

export interface ReportData {
  /** The collection's name, or null for a report of every collection. */
  collectionName: string | null;
  ownerEmail: string;
  date: IsoDate;
  sections: ExportSection[];
  /** JPEG bytes by image key. */
  photos: Map<string, Uint8Array | null>;
}
