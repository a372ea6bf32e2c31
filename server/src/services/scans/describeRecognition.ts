import {
  ASSUMED_GRADE,
  createYearSchema,
  MAX_ALTERNATIVE_COUNT,
  MIN_CONFIDENCE,
  type Estimate,
} from '@foldline/contract';
import type { StoredCandidate } from '../../db/models/Scan';
import { Work } from '../../db/models/Work';
import type { Recognition, WorkMatch } from '../../recognition/types';
import { findWorkIdsWithReferences } from '../recognition';
import { applyPrinting, preselectPrinting } from '../valuation';

interface RecognitionDescription {
  /** Best first. Empty when the best match is below MIN_CONFIDENCE. */
  candidates: StoredCandidate[];
  /** The value of the best candidate's preselected printing. */
  estimate: Estimate | null;
}

/** Returns null for a year that the poster form would refuse. */
export function toAcceptedYear(year: number | null, now: Date): number | null {
  return createYearSchema(now.getUTCFullYear()).safeParse(year).data ?? null;
}

async function describeMatch(
  match: WorkMatch,
  recognition: Recognition,
  now: Date,
) {
  const { title, kind, year, credits } = await Work.findByPk(match.workId, {
    rejectOnEmpty: true,
  });
  const identity = {
    title,
    kind,
    year: toAcceptedYear(year, now),
    edition: null,
    sizeLabel: null,
    credits,
  };
  const conditionGrade = recognition.condition.grade ?? ASSUMED_GRADE;
  const { printing, evidence } = await preselectPrinting(
    { ...identity, workId: match.workId, conditionGrade },
    recognition.printingHints,
    now,
  );
  return {
    candidate: {
      ...applyPrinting(identity, printing),
      ...match,
      printingEvidence: evidence,
    },
    estimate: printing.estimate,
  };
}

/** Adds each match's catalog facts and preselected printing. */
export async function describeRecognition(
  recognition: Recognition,
  now: Date,
): Promise<RecognitionDescription> {
  const matches = recognition.matches.slice(0, 1 + MAX_ALTERNATIVE_COUNT);
  if ((matches[0]?.confidence ?? 0) < MIN_CONFIDENCE) {
    return { candidates: [], estimate: null };
  }

  const workIdsWithReferences = await findWorkIdsWithReferences(
    matches.map(match => match.workId),
  );
  const descriptions = await Promise.all(
    matches.map(match => describeMatch(match, recognition, now)),
  );
  return {
    candidates: descriptions.map(({ candidate }) => ({
      ...candidate,
      hasThumbnail: workIdsWithReferences.has(candidate.workId),
    })),
    estimate: descriptions[0]?.estimate ?? null,
  };
}
