import type { Description } from '@foldline/contract';
import { parseDescription } from '../../server/src/catalog/description';
import type {
  CatalogPrinting,
  CatalogWork,
} from '../../server/src/catalog/types';
import { createWork } from '../../server/src/catalog/works';
import { mergeCatalogPrinting } from '../../server/src/imports/catalog/applyRows';

export interface WorkFields extends Partial<
  Pick<CatalogWork, 'kind' | 'year' | 'usYear' | 'credits' | 'aliases'>
> {
  title: Description['title'];
  /** Defaults to one original printing of the work's year. */
  printings?: Partial<CatalogPrinting>[];
}

const NO_DETAILS = {
  edition: null,
  sizeLabel: null,
  rarity: null,
  howToTell: null,
  guidePriceCents: null,
};

/** A work as a catalog import would make it, by default a film of 1975. */
export function buildWork({
  printings = [{}],
  ...fields
}: WorkFields): CatalogWork {
  const description = { kind: 'movie' as const, year: 1975, ...fields };
  const work = {
    ...createWork(parseDescription(description), 'catalog'),
    ...fields,
  };
  for (const printing of printings) {
    mergeCatalogPrinting(
      work,
      parseDescription({ ...description, ...printing }),
      {
        ...NO_DETAILS,
        ...printing,
      },
    );
  }
  return work;
}
