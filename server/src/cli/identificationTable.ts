import {
  formatConfidence,
  formatCount,
  formatDollars,
  MATCH_CONFIDENCE,
  MODEL_ESTIMATE_LABEL,
  SAMPLE_DATA_LABEL,
  type Estimate,
} from '@foldline/contract';
import type { FileIdentification } from '../services/recognition/identifyFile';
import { formatTable } from './formatTable';

const HEADER = ['File', 'Title', 'Year', 'Confidence', 'Fair value', 'Time'];

export type IdentificationRow = FileIdentification & { file: string };

function describeConfidence(confidence: number): string {
  const percent = formatConfidence(confidence);
  return confidence < MATCH_CONFIDENCE ? `${percent} (uncertain)` : percent;
}

function formatEstimate({
  fairCents,
  method,
  compCount,
  isSample,
}: Estimate): string {
  const notes = [
    method === 'comps' ? formatCount(compCount, 'sale') : MODEL_ESTIMATE_LABEL,
  ];
  if (isSample) notes.push(SAMPLE_DATA_LABEL);
  return `${formatDollars(fairCents)} (${notes.join('; ')})`;
}

function formatTitle({
  candidates: [best],
  photoProblem,
  error,
}: FileIdentification): string {
  if (best)
    return best.edition ? `${best.title} (${best.edition})` : best.title;
  return error ?? (photoProblem ? `No match (${photoProblem})` : 'No match');
}

function formatCells(row: IdentificationRow): string[] {
  const [best] = row.candidates;
  return [
    row.file,
    formatTitle(row),
    String(best?.year ?? '-'),
    best ? describeConfidence(best.confidence) : '-',
    row.estimate ? formatEstimate(row.estimate) : '-',
    `${row.ms} ms`,
  ];
}

export function formatIdentificationTable(rows: IdentificationRow[]): string {
  return formatTable(HEADER, rows.map(formatCells));
}
