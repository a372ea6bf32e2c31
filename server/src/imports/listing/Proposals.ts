import { sortBy } from 'es-toolkit';
import { isLaterPrinting } from '../../catalog/description';
import { getNameKey } from '../../catalog/nameKeys';
import type { SaleDescription, SaleMatch } from './readSale';
import { hasMixedCase } from './spellName';

interface Proposal {
  key: string;
  sale: SaleDescription;
  saleCount: number;
  nameLength: number;
  /** The lower, the more the sale states about the work's first printing. */
  vagueness: number;
  year: number;
  isSizeUnknown: boolean;
}

/** Mixed case is the author's own. Alphabetical order only breaks ties. */
function isBetterSpelling(name: string, otherName: string): boolean {
  return hasMixedCase(name) === hasMixedCase(otherName)
    ? name > otherName
    : hasMixedCase(name);
}

/** The distinct works and printings that sales describe, one sale for each. */
export class Proposals {
  private readonly proposalsByKey = new Map<string, Proposal>();
  private readonly spellingsByTitleKey = new Map<string, string>();

  add(sale: SaleDescription, { work, description }: SaleMatch): void {
    const spelling = this.spellingsByTitleKey.get(work.titleKey);
    if (spelling === undefined || isBetterSpelling(work.title, spelling)) {
      this.spellingsByTitleKey.set(work.titleKey, work.title);
    }

    const key = JSON.stringify([work.titleKey, work.kind, description]);
    const known = this.proposalsByKey.get(key);
    if (known) {
      known.saleCount += 1;
      if (sale.title < known.sale.title) known.sale = sale;
      return;
    }
    const { year, credits, variantKey, sizeKey } = description;
    const gaps = [
      isLaterPrinting(description) || variantKey !== '',
      year === null,
      credits.length === 0,
      work.kind === 'other',
    ];
    this.proposalsByKey.set(key, {
      key,
      sale,
      saleCount: 1,
      nameLength: getNameKey(work.title).length,
      vagueness: gaps.reduce((sum, hasGap) => 2 * sum + Number(hasGap), 0),
      year: year ?? 0,
      isSizeUnknown: sizeKey === null,
    });
  }

  getBestSpelling(titleKey: string): string | undefined {
    return this.spellingsByTitleKey.get(titleKey);
  }

  /**
   * The order does not depend on the order of adding. A short name is first,
   * since a longer title may be a listing of it. The fullest description of a
   * name defines its work, and the size sold most often becomes the default.
   */
  listSales(): SaleDescription[] {
    return sortBy(
      [...this.proposalsByKey.values()],
      [
        'nameLength',
        'vagueness',
        'year',
        'isSizeUnknown',
        proposal => -proposal.saleCount,
        'key',
      ],
    ).map(proposal => proposal.sale);
  }
}
