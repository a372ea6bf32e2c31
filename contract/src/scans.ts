import { z } from 'zod';
import {
  createYearSchema,
  identitySchema,
  kindSchema,
  raritySchema,
  titleSchema,
} from './catalog';
import { timestampSchema } from './dates';
import { gradeSchema } from './grades';
import { MAX_ALTERNATIVE_COUNT, MAX_LENGTH } from './limits';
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

export const candidateSchema = identitySchema.extend({
  workId: z.uuid(),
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
  identity: identitySchema.nullable(),
  createdAt: timestampSchema,
});
export type ScanSummary = z.infer<typeof scanSummarySchema>;

export const scanSchema = scanSummarySchema.extend({
  /** Best first. Empty when the best is below MIN_CONFIDENCE. */
  candidates: z.array(candidateSchema),
  /** Null when nothing matched, and after manual entry. */
  chosenIndex: z.int().nullable(),
  prefill: prefillSchema.nullable(),
  photoProblem: photoProblemSchema.nullable(),
  /** False until the user has chosen a printing. */
  isPrintingConfirmed: z.boolean(),
  /** A sentence on what in the photo led to the preselected printing. */
  printingEvidence: z.string().nullable(),
  rarity: raritySchema.nullable(),
  isRarityEstimated: z.boolean(),
  conditionGrade: gradeSchema,
  gradeSource: z.enum(['suggested', 'assumed', 'user']),
  conditionFindings: z.array(conditionFindingSchema),
  estimate: estimateSchema.nullable(),
  /** Null while `identity` is null. */
  valuation: valuationSchema.nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

export const scanListSchema = z.object({ scans: z.array(scanSummarySchema) });

export const startScanSchema = z.object({ id: z.uuid(), imageKey: z.uuid() });

export function createManualEntrySchema(currentYear: number) {
  return z.object({
    title: titleSchema,
    year: createYearSchema(currentYear).optional(),
    kind: kindSchema.optional(),
    edition: createNullableTextSchema(MAX_LENGTH.edition).optional(),
    sizeLabel: createNullableTextSchema(MAX_LENGTH.sizeLabel).optional(),
    /** Set when the user picked a catalog suggestion. */
    workId: z.uuid().optional(),
  });
}
export type ManualEntry = z.infer<ReturnType<typeof createManualEntrySchema>>;

export function createScanChangesSchema(currentYear: number) {
  return z
    .strictObject({
      chosenIndex: z.int().min(0).max(MAX_ALTERNATIVE_COUNT),
      printingId: printingIdSchema,
      conditionGrade: gradeSchema,
      manual: createManualEntrySchema(currentYear),
    })
    .partial();
}
export type ScanChanges = z.infer<ReturnType<typeof createScanChangesSchema>>;
