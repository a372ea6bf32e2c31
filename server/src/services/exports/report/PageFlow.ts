import {
  layOutText,
  type Column,
  type Paragraph,
  type Pdf,
  type TextBlock,
} from './text';
import { COLORS, CONTENT } from './theme';

export type Cell = [column: Column, ...paragraphs: Paragraph[]];

interface RowOptions {
  /** Above and below the content. */
  padding?: number;
  minContentHeight?: number;
  hasDivider?: boolean;
  background?: string;
}

export interface Row extends RowOptions {
  blocks: TextBlock[];
  height: number;
}

/** Stacks rows down the pages, and never splits a row. */
export class PageFlow {
  private y = CONTENT.top;

  constructor(readonly pdf: Pdf) {}

  layOutRow(cells: Cell[], options: RowOptions = {}): Row {
    const { padding = 0, minContentHeight = 0 } = options;
    const blocks = cells.map(([column, ...paragraphs]) =>
      layOutText(this.pdf, column, paragraphs),
    );
    const contentHeight = Math.max(
      minContentHeight,
      ...blocks.map(block => block.height),
    );
    return { ...options, blocks, height: contentHeight + 2 * padding };
  }

  /** Starts a page unless all of `rows` fit. Returns true when it did. */
  breakPageUnlessFits(...rows: Row[]): boolean {
    const height = rows.reduce((sum, row) => sum + row.height, 0);
    if (this.y + height <= CONTENT.bottom) return false;
    this.pdf.addPage();
    this.y = CONTENT.top;
    return true;
  }

  /** Returns the y coordinate at which the row's content starts. */
  drawRow(row: Row): number {
    this.breakPageUnlessFits(row);
    const contentTop = this.y + (row.padding ?? 0);
    if (row.background) {
      this.pdf
        .roundedRect(CONTENT.x, this.y, CONTENT.width, row.height, 8)
        .fill(row.background);
    }
    for (const block of row.blocks) block.draw(contentTop);
    this.y += row.height;
    if (row.hasDivider) {
      this.pdf.rect(CONTENT.x, this.y, CONTENT.width, 0.5).fill(COLORS.divider);
    }
    return contentTop;
  }

  addRow(cells: Cell[], options?: RowOptions): void {
    this.drawRow(this.layOutRow(cells, options));
  }

  addSpace(height: number): void {
    this.y += height;
  }
}
