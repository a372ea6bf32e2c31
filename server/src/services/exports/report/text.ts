import { isRightToLeft, splitIntoRuns, type FontRun } from './fonts';
import type { TextStyle } from './theme';
import { wrapText } from './wrapText';

const LINE_SPACING = 1.4;

export type Pdf = PDFKit.PDFDocument;

/** A paragraph without text takes no space. */
export type Paragraph = [text: string | null, style: TextStyle];

export interface Column {
  x: number;
  width: number;
  isRightAligned?: boolean;
}

/** Text that is measured first, so that its page can be chosen. */
export interface TextBlock {
  height: number;
  draw(top: number): void;
}

function measureRun(pdf: Pdf, run: FontRun, style: TextStyle): number {
  return pdf.font(run.fontPath, style.size).widthOfString(run.text);
}

function measureLine(pdf: Pdf, line: string, style: TextStyle): number {
  return splitIntoRuns(line, style.isBold).reduce(
    (width, run) => width + measureRun(pdf, run, style),
    0,
  );
}

function drawLine(
  pdf: Pdf,
  line: string,
  style: TextStyle,
  column: Column,
  top: number,
): void {
  let x = column.isRightAligned
    ? column.x + column.width - measureLine(pdf, line, style)
    : column.x;
  pdf.fillColor(style.color);
  for (const run of splitIntoRuns(line, style.isBold)) {
    pdf.font(run.fontPath, style.size).text(run.text, x, top + style.size, {
      lineBreak: false,
      baseline: 'alphabetic',
      // With `features`, PDFKit shapes the run as a whole, not word by word.
      features: isRightToLeft(run.text) ? [] : undefined,
    });
    x += measureRun(pdf, run, style);
  }
}

export function layOutText(
  pdf: Pdf,
  column: Column,
  paragraphs: Paragraph[],
): TextBlock {
  const lines: { line: string; style: TextStyle; offset: number }[] = [];
  let height = 0;
  for (const [text, style] of paragraphs) {
    if (!text) continue;
    const measureWidth = (line: string) => measureLine(pdf, line, style);
    for (const line of wrapText(text, measureWidth, column.width)) {
      lines.push({ line, style, offset: height });
      height += style.size * LINE_SPACING;
    }
  }
  return {
    height,
    draw(top) {
      for (const { line, style, offset } of lines) {
        drawLine(pdf, line, style, column, top + offset);
      }
    },
  };
}
