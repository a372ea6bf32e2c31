import {
  createPosterChangesSchema,
  formatCents,
  getFieldErrors,
  parseMoney,
  type IsoDate,
  type Poster,
} from '@foldline/contract';
import { getPriceError, parseYear } from '../../utils/formInput';

/** The fields that can be invalid. */
export const FIELD_LABELS = {
  title: 'Title',
  year: 'Year',
  edition: 'Edition',
  sizeLabel: 'Size',
  purchasePrice: 'Price',
  purchaseDate: 'Date',
  seller: 'Seller',
  tags: 'Tags',
  notes: 'Notes',
};

export function toFormValues(poster: Poster) {
  return {
    title: poster.title,
    kind: poster.kind,
    year: String(poster.year ?? ''),
    edition: poster.edition ?? '',
    sizeLabel: poster.sizeLabel ?? '',
    conditionGrade: poster.conditionGrade,
    purchasePrice:
      poster.purchasePriceCents === null
        ? ''
        : formatCents(poster.purchasePriceCents),
    purchaseDate: poster.purchaseDate,
    seller: poster.seller ?? '',
    tags: poster.tags,
    /** A tag that is typed but not yet a chip. Saving includes it. */
    tagDraft: '',
    notes: poster.notes,
  };
}

export type FormValues = ReturnType<typeof toFormValues>;

/** `changes` is undefined unless `errors` is empty. */
export function parseFormValues(
  { purchasePrice, tagDraft, ...values }: FormValues,
  today: IsoDate,
) {
  const price = parseMoney(purchasePrice);
  const result = createPosterChangesSchema(today).safeParse({
    ...values,
    year: parseYear(values.year),
    purchasePriceCents: price.status === 'valid' ? price.cents : null,
    tags: tagDraft.trim() ? [...values.tags, tagDraft] : values.tags,
  });

  const { purchasePriceCents: rangeError, ...errors } = result.error
    ? getFieldErrors(result.error)
    : {};
  const priceError = getPriceError(price) ?? rangeError;
  if (priceError) return { errors: { ...errors, purchasePrice: priceError } };
  return { errors, changes: result.data };
}
