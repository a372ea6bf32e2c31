import {
  createPosterChangesSchema,
  getFieldErrors,
  type IsoDate,
  type Poster,
} from '@foldline/contract';
import { pickBy } from 'es-toolkit';
import { FRAMED, RESTORED } from '../../utils/copyText';
import {
  formatPriceInput,
  parsePriceInput,
  parseYear,
} from '../../utils/formInput';

/** The fields that can be invalid. */
export const FIELD_LABELS = {
  title: 'Title',
  year: 'Year',
  edition: 'Edition',
  sizeLabel: 'Size',
  purchasePrice: 'Price',
  purchaseDate: 'Date',
  seller: 'Seller',
  restoration: 'Restoration',
  frame: 'Frame',
  signedBy: 'Signed by',
  copyNumber: 'Copy number',
  measuredSize: 'Measured size',
  location: 'Kept in',
  ownValue: 'Value',
  ownValueDate: 'Valued on',
  ownValueSource: 'Valued by',
  tags: 'Tags',
  notes: 'Notes',
};

export function toFormValues(poster: Poster) {
  const { restoration, frame } = poster;
  return {
    title: poster.title,
    kind: poster.kind,
    year: String(poster.year ?? ''),
    edition: poster.edition ?? '',
    sizeLabel: poster.sizeLabel ?? '',
    conditionGrade: poster.conditionGrade,
    /** Only a chosen grade is saved, because saving it confirms it. */
    isGradeChosen: false,
    purchasePrice: formatPriceInput(poster.purchasePriceCents),
    purchaseDate: poster.purchaseDate,
    seller: poster.seller ?? '',
    backing: poster.backing,
    isRestored: restoration !== null,
    restoration: restoration === RESTORED ? '' : (restoration ?? ''),
    isFramed: frame !== null,
    frame: frame === FRAMED ? '' : (frame ?? ''),
    isSigned: poster.isSigned,
    signedBy: poster.signedBy ?? '',
    copyNumber: poster.copyNumber ?? '',
    measuredSize: poster.measuredSize ?? '',
    location: poster.location ?? '',
    ownValue: formatPriceInput(poster.ownValueCents),
    ownValueDate: poster.ownValueDate,
    ownValueSource: poster.ownValueSource ?? '',
    tags: poster.tags,
    /** A tag that is typed but not yet a chip. Saving includes it. */
    tagDraft: '',
    notes: poster.notes,
  };
}

export type FormValues = ReturnType<typeof toFormValues>;

/** `changes` is undefined unless `errors` is empty. */
export function parseFormValues(
  {
    conditionGrade,
    isGradeChosen,
    purchasePrice,
    ownValue,
    isRestored,
    isFramed,
    tagDraft,
    ...values
  }: FormValues,
  today: IsoDate,
) {
  const parsedPrice = parsePriceInput(purchasePrice);
  const parsedOwnValue = parsePriceInput(ownValue);
  const result = createPosterChangesSchema(today).safeParse({
    ...values,
    ...(isGradeChosen && { conditionGrade }),
    year: parseYear(values.year),
    purchasePriceCents: parsedPrice.cents,
    ownValueCents: parsedOwnValue.cents,
    restoration: isRestored ? values.restoration.trim() || RESTORED : null,
    frame: isFramed ? values.frame.trim() || FRAMED : null,
    signedBy: values.isSigned ? values.signedBy : null,
    tags: tagDraft.trim() ? [...values.tags, tagDraft] : values.tags,
  });

  const { purchasePriceCents, ownValueCents, ...fieldErrors } = result.error
    ? getFieldErrors(result.error)
    : {};
  const errors = pickBy(
    {
      ...fieldErrors,
      purchasePrice: parsedPrice.error ?? purchasePriceCents,
      ownValue: parsedOwnValue.error ?? ownValueCents,
    },
    message => message !== undefined,
  );
  if (Object.keys(errors).length > 0) return { errors };
  return { errors, changes: result.data };
}
