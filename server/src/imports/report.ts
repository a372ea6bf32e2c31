/** Further refusals are only counted, which keeps memory use flat. */
const MAX_LISTED_REFUSALS = 1_000;

/** Refuses one row. The message is written for the operator. */
export class RowError extends Error {}

/** Refuses a row for the value of one cell. */
export class CellError extends RowError {
  constructor(field: string, text: string, problem: string) {
    super(`${field} ${quoteValue(text)} ${problem}`);
  }
}

/** Refuses a row of an export that its user has since stopped sharing. */
export function assertNotWithdrawn(
  shareKey: string,
  withdrawnShareKeys?: Set<string>,
): void {
  if (withdrawnShareKeys?.has(shareKey)) {
    throw new RowError('was withdrawn by the user who shared it');
  }
}

export interface ImportReport {
  addedCount: number;
  unchangedCount: number;
  refusedCount: number;
  refusals: { line: number; reason: string }[];
}

export type ProgressListener = (
  stage: string,
  doneCount: number,
  totalCount?: number,
) => void;

export function createReport(): ImportReport {
  return { addedCount: 0, unchangedCount: 0, refusedCount: 0, refusals: [] };
}

/** Records a RowError and rethrows any other error. */
export function recordRefusal(
  report: ImportReport,
  line: number,
  error: unknown,
): void {
  if (!(error instanceof RowError)) throw error;
  report.refusedCount += 1;
  if (report.refusals.length < MAX_LISTED_REFUSALS) {
    report.refusals.push({ line, reason: error.message });
  }
}

/** Quotes a cell for a message, truncating long text. */
export function quoteValue(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
