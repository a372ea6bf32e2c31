import type { ExclusionReason } from '@foldline/contract';
import { partition } from 'es-toolkit';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import { parseDescription } from '../../catalog/description';
import { isPlainOriginal } from '../../catalog/printings';
import { resolveWork } from '../../catalog/resolveWork';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import { Proposals } from './Proposals';
import {
  readSale,
  type SaleDescription,
  type SaleFacts,
  type SaleReading,
} from './readSale';
import { spellName } from './spellName';

export interface LinkableSale extends SaleDescription {
  soldPriceCents: number;
  isExcluded?: boolean;
}

/** The fields of a sale that decide which posters it is a comp for. */
export interface SaleLink {
  facts: SaleFacts;
  /** Null for an unclear listing and for an item that is not a poster. */
  work: CatalogWork | null;
  printing: CatalogPrinting | null;
  /** Why a sale of `work` has no printing. */
  doubt: ExclusionReason | null;
}

/** No sale can change the year or the default format of such a work. */
function isCataloguedFilm({ source, kind, year }: CatalogWork): boolean {
  return source === 'catalog' && kind === 'movie' && year !== null;
}

/**
 * Links sales so that their order does not matter. Pass every sale to
 * `linkOrDefer`, call `createWorks`, then pass those without a work to `link`.
 */
export class SaleLinker {
  /** The catalog, and after `createWorks` the works that sales describe. */
  readonly catalog: CatalogIndex;
  /** Works of earlier imports, which last only while a sale describes them. */
  private readonly storedSaleWorks: CatalogIndex;
  private readonly proposals = new Proposals();

  constructor(publicWorks: readonly CatalogWork[]) {
    const [saleWorks, catalogWorks] = partition(
      publicWorks,
      work => work.source === 'sale',
    );
    this.catalog = new CatalogIndex(catalogWorks);
    this.storedSaleWorks = new CatalogIndex(saleWorks);
  }

  /** Links a sale of a catalogued film. Any other may depend on other sales. */
  linkOrDefer(sale: LinkableSale, reading?: SaleReading): SaleLink {
    const { match, facts } = this.read(sale, reading);
    if (match && isCataloguedFilm(match.work)) {
      return this.toLink({ match, facts });
    }
    if (match && !match.doubt && !facts.isLot) this.proposals.add(sale, match);
    return this.toLink({ match: null, facts });
  }

  /** Adds the works and printings that the deferred sales describe. */
  createWorks(): void {
    for (const sale of this.proposals.listSales()) {
      const { match } = readSale(sale, this.catalog);
      if (!match || match.doubt) continue;
      const work = this.catalog.hasWork(match.work)
        ? match.work
        : this.adoptWork(match.work);
      this.catalog.mergeDescription(work, {
        ...match.description,
        kind: match.description.kind ?? match.work.kind,
      });
    }
  }

  link(sale: LinkableSale): SaleLink {
    return this.toLink(this.read(sale));
  }

  private read(
    sale: LinkableSale,
    { match, facts } = readSale(sale, this.catalog),
  ): SaleReading {
    // Release 1.0 stored passed lots at a price of 0.
    if (!match || sale.soldPriceCents === 0) return { match: null, facts };
    return {
      match: sale.isExcluded ? { ...match, doubt: 'excluded' } : match,
      facts,
    };
  }

  private toLink({ match, facts }: SaleReading): SaleLink {
    if (!match || !this.catalog.hasWork(match.work)) {
      return { work: null, printing: null, doubt: null, facts };
    }
    const { work, description, doubt } = match;
    const printing = doubt
      ? null
      : this.catalog.mergeDescription(work, description);
    return { work, printing, doubt, facts };
  }

  /** Users' posters refer to a stored work, so it takes the place of `newWork`. */
  private adoptWork(newWork: CatalogWork): CatalogWork {
    const { titleKey, year } = newWork;
    const title = spellName(
      this.proposals.getBestSpelling(titleKey) ?? newWork.title,
    );
    const resolution = resolveWork(
      parseDescription({ ...newWork, definesWork: true }),
      this.storedSaleWorks
        .findNamesakes(title)
        .filter(stored => !this.catalog.hasWork(stored)),
    );
    if (resolution.status !== 'found') return { ...newWork, title };

    const { work } = resolution;
    if (work.title !== title || work.year !== year) {
      Object.assign(work, { title, titleKey, year });
      for (const printing of work.printings.filter(isPlainOriginal)) {
        printing.year = year;
      }
      this.catalog.markChanged(work);
    }
    return work;
  }
}

/** Links sales that are all in memory. Adds printings to `publicWorks`. */
export function linkSales<Sale extends LinkableSale>(
  sales: readonly Sale[],
  publicWorks: readonly CatalogWork[],
): { sale: Sale; link: SaleLink }[] {
  const linker = new SaleLinker(publicWorks);
  for (const sale of sales) linker.linkOrDefer(sale);
  linker.createWorks();
  return sales.map(sale => ({ sale, link: linker.link(sale) }));
}
