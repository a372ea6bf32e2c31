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
  const lines = [HEADER, ...rows.map(formatCells)];
  const widths = HEADER.map((_, column) =>
    Math.max(...lines.map(cells => cells[column]?.length ?? 0)),
  );
  return lines
    .map(cells =>
      cells
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
