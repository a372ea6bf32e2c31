import { z } from 'zod';
import {
  createDecadeSchema,
  createYearSchema,
  descriptionSchema,
  kindSchema,
  raritySchema,
  titleSchema,
} from './catalog';
import { copyChangesSchema } from './copyDetails';
import { timestampSchema } from './dates';
import { gradeSchema, gradeSourceSchema } from './grades';
import { MATCH_CONFIDENCE, MAX_ALTERNATIVE_COUNT, MAX_LENGTH } from './limits';
import { createNewPrintingSchema } from './printingCheck';
import { createNullableTextSchema } from './text';
import { estimateSchema, printingIdSchema, valuationSchema } from './valuation';

export const imageUploadSchema = z.object({ imageKey: z.uuid() });

export const imageQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).default('full'),
});
export type ImageSize = z.infer<typeof imageQuerySchema>['size'];

const scanStatusSchema = z.enum([
  'pending_upload',
  'uploading',
  'identifying',
  'identified',
  'failed',
  'saved',
  'discarded',
]);
export type ScanStatus = z.infer<typeof scanStatusSchema>;

const photoProblemSchema = z.enum(['blurred', 'dark', 'glare']);
export type PhotoProblem = z.infer<typeof photoProblemSchema>;

const scanErrorCodeSchema = z.enum([
  'blurred',
  'dark',
  'no_match',
  'scan_limit',
  'recognition_failed',
]);
export type ScanErrorCode = z.infer<typeof scanErrorCodeSchema>;

const conditionFindingSchema = z.object({
  type: z.enum([
    'crease',
    'tear',
    'stain',
    'fading',
    'missing_corner',
    'factory_fold',
  ]),
  /** Written for the app's user: "A stain near the top left". */
  description: z.string(),
});
export type ConditionFinding = z.infer<typeof conditionFindingSchema>;

const matchEvidenceSchema = z.object({
  isArtworkMatch: z.boolean(),
  /** The title and credited names that were read on the poster. */
  matchedText: z.array(z.string()),
});
export type MatchEvidence = z.infer<typeof matchEvidenceSchema>;

export const candidateSchema = descriptionSchema.extend({
  /** Null for a title that was read from the poster and is in no catalog. */
  workId: z.uuid().nullable(),
  confidence: z.number().min(0).max(1),
  evidence: matchEvidenceSchema,
  /** True when GET /catalog/works/{workId}/thumbnail has an image. */
  hasThumbnail: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** What was read on the poster, as initial values for manual entry. */
const prefillSchema = z.object({
  title: z.string().nullable(),
  year: z.int().nullable(),
  kind: kindSchema.nullable(),
});
export type Prefill = z.infer<typeof prefillSchema>;

export const scanSummarySchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  imageKey: z.uuid(),
  /** The straightened poster, or `imageKey` when no sheet was found. */
  displayImageKey: z.uuid(),
  status: scanStatusSchema,
  errorCode: scanErrorCodeSchema.nullable(),
  retriesLeft: z.int(),
  /** What saving would record. Null until a match is chosen or typed. */
  identity: descriptionSchema.nullable(),
  // Each default applies to a scan that release 1.0 cached on the phone.
  isMatchUncertain: z.boolean().default(true),
  /** False until the user has chosen or typed a printing. */
  isPrintingConfirmed: z.boolean().default(false),
  estimate: estimateSchema.nullable().default(null),
  createdAt: timestampSchema,
});
export type ScanSummary = z.infer<typeof scanSummarySchema>;

/** True when the scan awaits a choice of match or a typed title. */
export function isScanReviewable({ status, errorCode }: ScanSummary): boolean {
  return (
    status === 'identified' || (status === 'failed' && errorCode === 'no_match')
  );
}

export const scanSchema = scanSummarySchema.extend({
  /** Best first. Empty when the best is below MIN_CONFIDENCE. */
  candidates: z.array(candidateSchema),
  /** Null when nothing matched, and after manual entry. */
  chosenIndex: z.int().nullable(),
  /** True once the user has chosen the candidate at `chosenIndex`. */
  isMatchConfirmed: z.boolean().default(false),
  prefill: prefillSchema.nullable(),
  photoProblem: photoProblemSchema.nullable(),
  /** Values the scan while neither it nor its printing has a year. */
  decade: z.int().nullable().default(null),
  /** A sentence on what in the photo led to the preselected printing. */
  printingEvidence: z.string().nullable(),
  rarity: raritySchema.nullable(),
  isRarityEstimated: z.boolean(),
  conditionGrade: gradeSchema,
  gradeSource: gradeSourceSchema,
  conditionFindings: z.array(conditionFindingSchema),
  /** Null while `identity` is null. */
  valuation: valuationSchema.nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

/** True for a weak match that the user has neither confirmed nor replaced. */
export function isUncertainMatch({
  candidates,
  chosenIndex,
  isMatchConfirmed,
}: Pick<Scan, 'candidates' | 'chosenIndex' | 'isMatchConfirmed'>): boolean {
  if (isMatchConfirmed || chosenIndex === null) return false;
  return (candidates[chosenIndex]?.confidence ?? 0) < MATCH_CONFIDENCE;
}

export const scanListSchema = z.object({ scans: z.array(scanSummarySchema) });

export const startScanSchema = z.object({ id: z.uuid(), imageKey: z.uuid() });

export function createManualEntrySchema(currentYear: number) {
  return z.object({
    title: titleSchema,
    year: createYearSchema(currentYear).optional(),
    kind: kindSchema.optional(),
    edition: createNullableTextSchema(MAX_LENGTH.edition).optional(),
    sizeLabel: createNullableTextSchema(MAX_LENGTH.sizeLabel).optional(),
    /** Decides among the works that the other fields fit equally well. */
    workId: z.uuid().optional(),
    /** `year` is the first release of another film of this name. */
    isDifferentWork: z.boolean().optional(),
  });
}
export type ManualEntry = z.infer<ReturnType<typeof createManualEntrySchema>>;

export function createScanChangesSchema(currentYear: number) {
  return z
    .strictObject({
      chosenIndex: z.int().min(0).max(MAX_ALTERNATIVE_COUNT),
      /** Also confirms the printing, unless `isPrintingConfirmed` is false. */
      printingId: printingIdSchema,
      /** Like `printingId`, for a printing that the work lacks. */
      newPrinting: createNewPrintingSchema(currentYear),
      measuredSize: copyChangesSchema.shape.measuredSize,
      copyNumber: copyChangesSchema.shape.copyNumber,
      isPrintingConfirmed: z.boolean(),
      decade: createDecadeSchema(currentYear),
      conditionGrade: gradeSchema,
      manual: createManualEntrySchema(currentYear),
    })
    .partial();
}
export type ScanChanges = z.infer<ReturnType<typeof createScanChangesSchema>>;
