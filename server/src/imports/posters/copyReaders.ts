import {
  BACKING_LABELS,
  BACKINGS,
  GRADE_DESCRIPTIONS,
  GRADE_SOURCE_CELLS,
  GRADES,
} from '@foldline/contract';
import { findKey } from 'es-toolkit';
import { parseCopyDetails } from '../../catalog/copyDetails';
import { normalizeText } from '../../catalog/normalizeTitle';
import { parseGrade } from '../listing/grades';
import type { CellReader } from './types';

const YES = /^(?:y|yes|true|x|1|[✓✔✅☑]\uFE0F?)$/iu;
const NO = /^(?:n|no|false|0|(?:un|not )(?:framed|restored|signed|backed))$/i;
const DOUBT = /^(?:no|not|maybe)\b|\?|\b(?:plate|stone|printed|facsimile)\b/i;

/** Null when `text` is neither a yes nor a no. */
export function parseAnswer(text: string): boolean | null {
  if (YES.test(text)) return true;
  return NO.test(text) ? false : null;
}

/** Foldline's own grade names come first, so that "Mint" still reads "Mint". */
export const readGrade: CellReader = ({ text }) => {
  const namedGrade = GRADES.find(grade => {
    const { name } = GRADE_DESCRIPTIONS[grade];
    return [grade, grade.slice(1), name, `${grade} ${name}`].some(
      label => label.toLowerCase() === text.toLowerCase(),
    );
  });
  const conditionGrade =
    namedGrade ?? parseGrade(text.replace(/^(10|\d)(?:\.\d|\/10)$/, 'C$1'), '');
  return (
    conditionGrade && { fields: { conditionGrade }, isPartial: !namedGrade }
  );
};

export const readGradeSource: CellReader = ({ text }) => {
  const gradeSource = findKey(GRADE_SOURCE_CELLS, label => label === text);
  return gradeSource ? { fields: { gradeSource } } : null;
};

export const readBacking: CellReader = ({ header, text }) => {
  const answer = parseAnswer(text);
  if (answer === false) return { fields: {} };
  const namedBacking = BACKINGS.find(name =>
    [name, normalizeText(BACKING_LABELS[name])].includes(normalizeText(text)),
  );
  const backing =
    namedBacking ?? parseCopyDetails(answer ? header : text, 'other').backing;
  return backing
    ? { fields: { backing }, isPartial: !namedBacking && !answer }
    : null;
};

/** For a column that holds either a yes or no, or a description. */
export function createDetailReader(
  field: 'frame' | 'restoration',
  yesText: string,
): CellReader {
  return ({ text }, { isExport }) => {
    const answer = isExport ? null : parseAnswer(text);
    if (answer === false) return { fields: {} };
    return { fields: { [field]: answer ? yesText : text } };
  };
}

export const readSignature: CellReader = ({ text }) => {
  const isSigned = /^signed$/i.test(text) || parseAnswer(text);
  if (isSigned !== null) return { fields: { isSigned } };
  if (DOUBT.test(text)) return null;
  const details = parseCopyDetails(text, 'other');
  const signedBy = details.isSigned
    ? details.signedBy
    : text.replace(/^(?:yes\b[-,:; ]*)?(?:by )?/i, '');
  return {
    fields: { isSigned: true, ...(signedBy && { signedBy }) },
    isPartial: signedBy !== text,
  };
};

export const readCopyNumber: CellReader = ({ text }, { isExport }) => {
  const answer = isExport || text === '1' ? null : parseAnswer(text);
  return answer === null
    ? { fields: { copyNumber: text } }
    : { fields: {}, isPartial: answer };
};
