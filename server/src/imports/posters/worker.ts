// Sheets cross to the request thread only as JSON text, which it never parses.
import type { ImportOptions, IsoDate } from '@foldline/contract';
import { planImport, type ImportPlan } from './planImport';
import { readSheets, type SheetFile } from './readSheets';
import { SheetError, type Sheet } from './types';

export interface PlanTask {
  /** An upload, or the `sheetsJson` that an earlier task gave for it. */
  source: SheetFile | string;
  options: ImportOptions;
  today: IsoDate;
}

/** An error loses its class and fields between threads, so it is returned. */
export type PlanOutcome =
  | { plan: ImportPlan; sheetsJson: string | null }
  | Pick<SheetError, 'code' | 'message'>;

export async function runPlanTask({
  source,
  options,
  today,
}: PlanTask): Promise<PlanOutcome> {
  try {
    const isStored = typeof source === 'string';
    const sheets: Sheet[] = isStored
      ? JSON.parse(source)
      : await readSheets(source);
    return {
      plan: planImport(sheets, options, today),
      sheetsJson: isStored ? null : JSON.stringify(sheets),
    };
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    return { code: error.code, message: error.message };
  }
}
