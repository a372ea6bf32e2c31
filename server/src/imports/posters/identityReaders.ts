import { countCharacters, KIND_LABELS, MAX_LENGTH } from '@foldline/contract';
import { uniq } from 'es-toolkit';
import { parseEdition } from '../../catalog/editions';
import { PRINTING_TYPE_LABELS } from '../../catalog/printingLabels';
import { findKind } from '../values/fields';
import { parseAnswer } from './copyReaders';
import type { CellReader } from './types';

export const COPY_NUMBER = /^#? ?\d+ ?(?:\/|of) ?\d+$/i;
const EDITION_SIZE = /^(?:(?:edition |ed\.? )?of |\/)?[\d,]+$/i;
const YEAR = /(?<!\d)(?:18|19|20)\d\d(?!\d)/g;
const DECADE = /(?<!\d)(18|19|20)?(\d0)['’]?s\b/i;
const LENGTHS = /^([\d.]+"?), ([\d.]+"?)$/;

export const readKind: CellReader = ({ text }) => {
  const kind = findKind(text);
  if (!kind) return null;
  // "Film" is another word for a movie, but "Travel" says more than "Other".
  const isPartial =
    kind === 'other' && text.toLowerCase() !== KIND_LABELS.other.toLowerCase();
  return { fields: { kind }, isPartial };
};

export const readDecade: CellReader = ({ text }) => {
  const [match, century, tens] = DECADE.exec(text) ?? [];
  // "20s" could be in either century.
  if (!match || (!century && Number(tens) < 30)) return null;
  const decade = Number(`${century ?? 19}${tens}`);
  return { fields: { decade }, isPartial: match !== text };
};

/** Reads a year, a decade, a date, or words around one year. */
export const readYear: CellReader = (cell, format) => {
  const { text } = cell;
  if (/^\d{4}(?:[.,]0+)?$/.test(text))
    return { fields: { year: parseInt(text) } };
  const [onlyYear, otherYear] = uniq(
    text.match(YEAR) ?? format.findDate(text)?.match(YEAR) ?? [],
  );
  const edition = /[a-z]/i.test(text) ? parseEdition(text) : null;
  if (edition?.type === 'rerelease' && edition.year && !otherYear) {
    return { fields: { year: edition.year, edition: text } };
  }
  if (DECADE.test(text)) return readDecade(cell, format);
  if (!onlyYear || otherYear) return null;
  return { fields: { year: Number(onlyYear) }, isPartial: true };
};

export const readEdition: CellReader = ({ header, text }, { isExport }) => {
  // An export writes "Original" for a blank edition, confirmed or not.
  if (isExport) {
    return {
      fields: text === PRINTING_TYPE_LABELS.original ? {} : { edition: text },
    };
  }
  if (COPY_NUMBER.test(text)) return { fields: { copyNumber: text } };

  // Under a header such as "Reprint?", the cell is only a yes or no.
  const answer = parseAnswer(text);
  const { type } = parseEdition(answer === null ? text : header);
  if (answer === false && type === 'original') {
    return {
      fields: {
        edition: PRINTING_TYPE_LABELS.reproduction,
        isPrintingConfirmed: false,
      },
      isPartial: true,
    };
  }
  if (answer && type)
    return { fields: { edition: PRINTING_TYPE_LABELS[type] } };
  if (answer !== null || EDITION_SIZE.test(text))
    return { fields: {}, isPartial: true };
  return type && countCharacters(text) > MAX_LENGTH.edition
    ? { fields: { edition: PRINTING_TYPE_LABELS[type] }, isPartial: true }
    : { fields: { edition: text } };
};

export const readSize: CellReader = ({ header, text }, { isExport }) => {
  if (isExport) return { fields: { sizeLabel: text } };
  if (/^[\d.]+$/.test(text)) return null;
  // A width and a height column arrive joined by a comma.
  const size = text.replace(LENGTHS, '$1 x $2');
  const needsUnit = /\bcm\b/i.test(header) && /\d$/.test(size);
  return { fields: { sizeLabel: needsUnit ? `${size} cm` : size } };
};
