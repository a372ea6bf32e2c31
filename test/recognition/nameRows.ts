import { namePoster } from '../../server/src/recognition/naming';
import { buildTextIndex } from '../../server/src/recognition/text/lookup/textIndex';
import { createLines } from './textLines';

export const CURRENT_YEAR = 2027;

const EMPTY_INDEX = buildTextIndex([]);

/** Names an upright sheet with these centered rows, from top to bottom. */
export function nameRows(rows, { index = EMPTY_INDEX, ...input } = {}) {
  return namePoster(
    {
      lines: createLines(...rows),
      matches: [],
      aspectRatio: 2 / 3,
      hasSheet: true,
      ...input,
    },
    index,
    CURRENT_YEAR,
  );
}

/** The candidate for these rows, with an empty catalog. */
export function readName(...rows) {
  return nameRows(rows).name;
}
