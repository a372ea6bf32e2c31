import type { Kind, Rarity } from '@foldline/contract';

export interface CatalogPrinting {
  id: string;
  year: number | null;
  edition: string | null;
  editionKey: string;
  sizeLabel: string | null;
  sizeKey: string | null;
  rarity: Rarity | null;
  howToTell: string | null;
}

export interface CatalogWork {
  id: string;
  title: string;
  titleKey: string;
  kind: Kind;
  year: number | null;
  credits: string[];
  printings: CatalogPrinting[];
}
