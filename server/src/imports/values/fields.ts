import {
  countCharacters,
  KINDS,
  MAX_LENGTH,
  RARITIES,
  type Kind,
  type Rarity,
} from '@foldline/contract';
import { normalizeText } from '../../catalog/normalizeTitle';
import { CellError, RowError } from '../report';

const MAX_CREDIT_LENGTH = 500;
const PLACEHOLDER =
  /^(?:|[-–—?]+|n\/?a|n\.? ?d\.?|none|null|unknown|undated)$/i;
const YEAR =
  /^(?:(?:c|ca|circa)\.? ?)?(1[5-9]\d\d|20\d\d)(?:\.0+|\?| ?[-–/] ?\d{2,4}(?:-\d\d)?)?$/i;
const DECADE = /^(?:(?:c|ca|circa)\.? ?)?\d{3}0'?s$/i;

const KIND_NAMES: Record<Kind, RegExp> = {
  movie: /^(?:movie|film|cinema)s?(?: posters?)?$/,
  music: /^(?:music|concert|gig)s?(?: posters?)?$/,
  sports: /^sports?(?: posters?)?$/,
  art: /^(?:(?:fine )?art|exhibition)s?(?: posters?| prints?)?$/,
  other:
    /^(?:other|misc|travel|advertising|propaganda|circus|magic|theat(?:er|re))(?: posters?)?$/,
};

/** The header names of the columns that catalog and sales files share. */
export const IDENTITY_ALIASES = {
  kind: ['kind', 'poster kind', 'poster type'],
  year: ['year', 'release year', 'print year', 'poster year'],
  edition: ['edition', 'printing'],
  size: ['size', 'size label', 'poster size', 'dimensions'],
  credits: [
    'credits',
    'artist',
    'artists',
    'artist name',
    'designer',
    'cast',
    'starring',
  ],
};

interface IdentityFields {
  kind: Kind | null;
  year: number | null;
  edition: string | null;
  size: string | null;
  credits: string[];
}

/** True for a blank cell and for text such as "n/a" that stands for one. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

export function parseRequiredText(
  field: string,
  text: string,
  maxLength: number,
): string {
  if (text === '') throw new RowError(`${field} is blank`);
  if (text.length > maxLength && countCharacters(text) > maxLength) {
    throw new RowError(`${field} is longer than ${maxLength} characters`);
  }
  return text;
}

export function parseOptionalText(
  field: string,
  text: string,
  maxLength: number,
): string | null {
  return isPlaceholder(text) ? null : parseRequiredText(field, text, maxLength);
}

export function findKind(text: string): Kind | null {
  const name = normalizeText(text);
  return KINDS.find(kind => KIND_NAMES[kind].test(name)) ?? null;
}

function parseKind(text: string): Kind | null {
  if (isPlaceholder(text)) return null;
  const kind = findKind(text);
  if (kind) return kind;
  throw new CellError('kind', text, `is not one of ${KINDS.join(', ')}`);
}

export function parseRarity(text: string): Rarity | null {
  if (isPlaceholder(text)) return null;
  const name = normalizeText(text).replace(' ', '_');
  const rarity = RARITIES.find(candidate => candidate === name);
  if (rarity) return rarity;
  throw new CellError('rarity', text, `is not one of ${RARITIES.join(', ')}`);
}

/** "c. 1968" and "1968-69" give 1968. A decade gives no year. */
export function parseYear(field: string, text: string): number | null {
  if (isPlaceholder(text) || DECADE.test(text)) return null;
  const match = YEAR.exec(text.normalize('NFKC'));
  if (match) return Number(match[1]);
  throw new CellError(field, text, 'is not a four-digit year');
}

/** Splits `text` on semicolons. */
export function parseTextList(
  field: string,
  text: string,
  maxLength: number,
): string[] {
  const names = text
    .split(';')
    .map(name => name.trim())
    .filter(name => /[\p{L}\p{N}]/u.test(name) && !isPlaceholder(name))
    .map(name => parseRequiredText(field, name, maxLength));
  return [...new Set(names)];
}

export function parseIdentityFields(
  values: Record<keyof IdentityFields, string>,
): IdentityFields {
  const edition = parseOptionalText(
    'edition',
    values.edition,
    MAX_LENGTH.edition,
  );
  return {
    kind: parseKind(values.kind),
    year: parseYear('year', values.year),
    edition,
    size: parseOptionalText('size', values.size, MAX_LENGTH.sizeLabel),
    credits: parseTextList(
      'a name in credits',
      values.credits,
      MAX_CREDIT_LENGTH,
    ),
  };
}
