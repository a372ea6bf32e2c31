import {
  countCharacters,
  MAX_LENGTH,
  MAX_TAG_COUNT,
  type PosterColumnField,
} from '@foldline/contract';
import { attempt, compact, uniq } from 'es-toolkit';
import { findCurrency, parsePrice } from '../values/price';
import {
  createDetailReader,
  parseAnswer,
  readBacking,
  readCopyNumber,
  readGrade,
  readGradeSource,
  readSignature,
} from './copyReaders';
import {
  readDecade,
  readEdition,
  readKind,
  readSize,
  readYear,
} from './identityReaders';
import type { CellReader, RowFields } from './types';

const HEADER_CURRENCY =
  /[£€¥]|\b(?:gbp|eur|cad|aud|jpy|chf)\b|(?<=\()[a-z]{3}(?=\))/i;

function createTextReader(field: keyof RowFields): CellReader {
  return ({ text }) => ({ fields: { [field]: text } });
}

function createDateReader(field: keyof RowFields): CellReader {
  return ({ text }, { findDate }) => {
    const date = findDate(text);
    return date ? { fields: { [field]: date } } : null;
  };
}

/** Reads US dollars only. The cell, its header or its row may name another currency. */
function createPriceReader(field: keyof RowFields): CellReader {
  return ({ header, text }, { decimalMark, currency: rowCurrency }) => {
    const [, price] = attempt(() => parsePrice(text, decimalMark));
    if (!price) return null;
    const headerCurrency = findCurrency(
      HEADER_CURRENCY.exec(header)?.[0] ?? '',
    );
    const currency = price.currency ?? headerCurrency ?? rowCurrency ?? 'USD';
    return currency === 'USD' ? { fields: { [field]: price.cents } } : null;
  };
}

function splitList(text: string, separator: RegExp): string[] {
  return uniq(compact(text.split(separator).map(item => item.trim())));
}

const readTags: CellReader = ({ text }, { isExport }) => {
  const allTags = splitList(text.toLowerCase(), isExport ? /; / : /[;,|]/);
  const tags = allTags
    .filter(tag => countCharacters(tag) <= MAX_LENGTH.tag)
    .slice(0, MAX_TAG_COUNT);
  return { fields: { tags }, isPartial: tags.length < allTags.length };
};

const readConfirmation: CellReader = ({ text }) => {
  const isPrintingConfirmed = parseAnswer(text);
  return isPrintingConfirmed === null
    ? null
    : { fields: { isPrintingConfirmed } };
};

export type CellField = Exclude<PosterColumnField, 'title' | 'notes'>;

export const CELL_READERS: Record<CellField, CellReader> = {
  collectionId: createTextReader('collectionName'),
  kind: readKind,
  year: readYear,
  decade: readDecade,
  edition: readEdition,
  isPrintingConfirmed: readConfirmation,
  sizeLabel: readSize,
  credits: ({ text }) => ({ fields: { credits: splitList(text, /;/) } }),
  conditionGrade: readGrade,
  gradeSource: readGradeSource,
  purchasePriceCents: createPriceReader('purchasePriceCents'),
  purchaseDate: createDateReader('purchaseDate'),
  seller: createTextReader('seller'),
  tags: readTags,
  createdAt: createDateReader('addedDate'),
  backing: readBacking,
  restoration: createDetailReader('restoration', 'Restored'),
  frame: createDetailReader('frame', 'Framed'),
  isSigned: readSignature,
  signedBy: createTextReader('signedBy'),
  copyNumber: readCopyNumber,
  measuredSize: createTextReader('measuredSize'),
  location: createTextReader('location'),
  ownValueCents: createPriceReader('ownValueCents'),
  ownValueSource: createTextReader('ownValueSource'),
  ownValueDate: createDateReader('ownValueDate'),
  soldPriceCents: createPriceReader('soldPriceCents'),
  soldDate: createDateReader('soldDate'),
};
