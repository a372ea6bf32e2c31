import { FULLY_READ_SIMILARITY, isTitleRead } from './matchTitle';
import type { TextEvidence } from './textEvidence';
import type { TitleEvidence } from './titleEvidence';

/** Posters of earlier films are too scarce to be the likelier version. */
const FIRST_SOUND_YEAR = 1930;

function extendsTitle(longer: TitleEvidence, shorter: TitleEvidence): boolean {
  return longer.key !== shorter.key && longer.key.includes(shorter.key);
}

/** True when another work's title contains this one, and more of it was read. */
export function isPartOfLongerTitle(
  { title }: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  return rivals.some(
    ({ title: other }) =>
      other.score > title.score + 1 &&
      // A few words of a subtitle turn up in taglines by chance.
      (other.form === 'phrases'
        ? other.similarity >= FULLY_READ_SIMILARITY
        : isTitleRead(other)) &&
      extendsTitle(other, title),
  );
}

/** True when all that was read of this title is another work's whole title. */
export function hasShorterReading(
  { title }: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  return rivals.some(
    ({ title: other }) =>
      other.score >= title.score &&
      isTitleRead(other) &&
      extendsTitle(title, other),
  );
}

export function isRemake(
  { work, title }: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  return rivals.some(
    ({ work: { kind, year }, title: { key } }) =>
      key === title.key &&
      kind === 'movie' &&
      year !== null &&
      year >= FIRST_SOUND_YEAR &&
      year < (work.year ?? 0),
  );
}
