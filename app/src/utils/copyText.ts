import {
  BACKING_LABELS,
  formatCents,
  formatDate,
  type CopyDetails,
  type Poster,
} from '@foldline/contract';
import { compact } from 'es-toolkit';
import { formatSize, joinDetails } from './labels';

/** The values of `frame` and `restoration` that say nothing more than yes. */
export const FRAMED = 'Framed';
export const RESTORED = 'Restored';

export function listCopyBadges(copy: CopyDetails): string[] {
  return compact([
    copy.backing && BACKING_LABELS[copy.backing],
    copy.restoration && RESTORED,
    copy.frame && FRAMED,
    copy.isSigned && (copy.signedBy ? `Signed by ${copy.signedBy}` : 'Signed'),
  ]);
}

/** Only the facts that are recorded. */
export function listCopyRows(poster: Poster) {
  const { purchasePriceCents, purchaseDate, ownValueCents, ownValueDate } =
    poster;
  const valuesByLabel = {
    Restoration: poster.restoration !== RESTORED && poster.restoration,
    Frame: poster.frame !== FRAMED && poster.frame,
    'Copy number': poster.copyNumber,
    Measures: poster.measuredSize && formatSize(poster.measuredSize),
    'Kept in': poster.location,
    'Your value': joinDetails(
      ownValueCents !== null && formatCents(ownValueCents),
      poster.ownValueSource,
      ownValueDate && formatDate(ownValueDate),
    ),
    Bought: joinDetails(
      purchasePriceCents !== null && formatCents(purchasePriceCents),
      purchaseDate && formatDate(purchaseDate),
    ),
    Seller: poster.seller,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? { label, value } : [],
  );
}
