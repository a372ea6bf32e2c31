import {
  createManualEntrySchema,
  getFieldErrors,
  type Kind,
  type ManualEntry,
  type Scan,
} from '@foldline/contract';
import { useFormik } from 'formik';
import { parseYear } from '../../utils/formInput';
import { getSelectedPrinting } from '../../utils/printings';

interface FormValues {
  title: string;
  year: string;
  /** Undefined until it is chosen, so that the catalog can supply it. */
  kind?: Kind;
  edition: string;
  sizeLabel: string;
  workId?: string;
}

export type ManualEntryForm = ReturnType<typeof useManualEntryForm>;

function parseValues(values: FormValues) {
  return createManualEntrySchema(new Date().getFullYear()).safeParse({
    ...values,
    year: parseYear(values.year),
  });
}

/** A rejected catalog match fills in nothing. An earlier entry or a reading does. */
export function getInitialEntry(scan: Scan | undefined): Partial<ManualEntry> {
  if (!scan) return {};
  const { identity, valuation, prefill, chosenIndex } = scan;
  if (!identity || !valuation) {
    return {
      title: prefill?.title ?? undefined,
      year: prefill?.year,
      kind: prefill?.kind ?? undefined,
    };
  }
  if (chosenIndex !== null && scan.candidates[chosenIndex]?.workId) return {};

  const entry = { ...identity, workId: valuation.workId };
  if (scan.isPrintingConfirmed) return entry;
  // What the server inferred must not come back as if the user had typed it.
  const printing = getSelectedPrinting(valuation);
  const { edition, sizeLabel } = identity;
  // A printing that the photo or the user chose must not become an original.
  const isEditionInferred =
    chosenIndex === null &&
    printing?.type !== 'reproduction' &&
    edition === printing?.edition;
  return {
    ...entry,
    edition: isEditionInferred ? null : edition,
    sizeLabel: sizeLabel === printing?.sizeLabel ? null : sizeLabel,
  };
}

export function useManualEntryForm(
  initialEntry: Partial<ManualEntry>,
  onSubmit: (entry: ManualEntry) => void,
) {
  return useFormik<FormValues>({
    initialValues: {
      title: initialEntry.title ?? '',
      year: String(initialEntry.year ?? ''),
      kind: initialEntry.kind,
      edition: initialEntry.edition ?? '',
      sizeLabel: initialEntry.sizeLabel ?? '',
      workId: initialEntry.workId,
    },
    validate(values) {
      const { error } = parseValues(values);
      return error && getFieldErrors(error);
    },
    onSubmit(values) {
      const { data } = parseValues(values);
      if (data) onSubmit(data);
    },
  });
}
