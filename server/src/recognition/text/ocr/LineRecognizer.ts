import { getQuadSize } from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { Quad, RgbImage } from '../../types';
import type { Transcript } from '../types';
import { decodeFrames } from './decodeFrames';
import type { OcrModels } from './models';

const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 1600;

/**
 * Reads lines of one photo. The time taken is proportional to the pixel columns
 * read, so a budget of columns bounds it without making results depend on load.
 */
export class LineRecognizer {
  constructor(
    private readonly models: OcrModels,
    private readonly photo: RgbImage,
    private columnBudget: number,
  ) {}

  hasBudget(): boolean {
    return this.columnBudget > 0;
  }

  /** `widthFactor` stretches the line before it is read. */
  async readQuad(quad: Quad, widthFactor = 1): Promise<Transcript> {
    const size = getQuadSize(quad);
    const width = Math.round(
      (widthFactor * LINE_HEIGHT * size.width) / size.height,
    );
    const image = await warpQuad(this.photo, quad, {
      width: Math.min(Math.max(width, MIN_LINE_WIDTH), MAX_LINE_WIDTH),
      height: LINE_HEIGHT,
    });
    this.columnBudget -= image.width;
    return decodeFrames(
      await this.models.recognize(image),
      this.models.alphabet,
    );
  }
}
