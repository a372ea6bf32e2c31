import { inRange, intersection } from 'es-toolkit';
import { FULLY_READ_SIMILARITY, isTitleRead } from './matchTitle';
import { hasTrailingNote } from './terms';
import type { TextEvidence } from './textEvidence';
import type { TitleEvidence } from './titleEvidence';

const ESTIMATED_YEAR_SPAN = 6;
const SIMILARITY_TOLERANCE = 0.05;
const ONE_WORD_SCORE = 6;
const LARGER_RIVAL = { minBlockShare: 0.8, minSizeRatio: 1.4 };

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

/** True when another title fits the same glyphs better, or fits more as well. */
export function hasBetterRival(
  { title }: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  const isBetter = (other: TitleEvidence) =>
    (other.score >= title.score - 2 &&
      other.similarity > title.similarity + SIMILARITY_TOLERANCE) ||
    (other.score > title.score + ONE_WORD_SCORE &&
      other.similarity >= title.similarity - SIMILARITY_TOLERANCE);
  return rivals.some(
    ({ title: other }) =>
      other.form !== 'part' &&
      !other.hasSequelSuffix &&
      isBetter(other) &&
      intersection(title.glyphs, other.glyphs).length > title.glyphs.length / 2,
  );
}

/** True when another title stands alone in larger type, as above a cited film. */
export function hasLargerRival(
  { title }: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  return rivals.some(
    ({ title: other }) =>
      other.similarity >= FULLY_READ_SIMILARITY &&
      other.blockShare >= LARGER_RIVAL.minBlockShare &&
      other.prominence >= LARGER_RIVAL.minSizeRatio * title.prominence &&
      intersection(title.glyphs, other.glyphs).length === 0,
  );
}

/**
 * Archives list copies of an undated poster under several estimated years. No
 * text tells such entries apart, so the earliest stands for them all.
 */
export function isRepeatedEntry(
  own: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  const isUndistinguished = ({ work, hasSameYear }: TextEvidence) =>
    work.kind === 'other' &&
    work.credits.length === 0 &&
    !hasTrailingNote(work.title) &&
    !hasSameYear;
  return (
    isUndistinguished(own) &&
    rivals.some(
      rival =>
        rival.title.key === own.title.key &&
        isUndistinguished(rival) &&
        inRange(
          (own.work.year ?? 0) - (rival.work.year ?? 0),
          1,
          ESTIMATED_YEAR_SPAN,
        ),
    )
  );
}
