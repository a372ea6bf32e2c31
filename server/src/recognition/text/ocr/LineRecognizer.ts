import { clamp } from 'es-toolkit';
import { cropQuad, getQuadSize } from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { Quad, RgbImage } from '../../types';
import { getSag } from '../boxes';
import type { TextBox } from '../types';
import { decodeFrames, type CropTranscript } from './decodeFrames';
import type { OcrModels } from './models';
import { getPhotoQuad, type View } from './view';

const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 1600;

export interface BoxReading extends CropTranscript {
  box: TextBox;
}

/** `quad` with each column moved down by its share of `sag`, in line heights. */
async function cropArchedLine(
  photo: RgbImage,
  quad: Quad,
  width: number,
  sag: number,
): Promise<RgbImage> {
  const top = Math.min(0, sag);
  const bounds = await warpQuad(
    photo,
    cropQuad(quad, { top, bottom: 1 + Math.max(0, sag) }),
    { width, height: Math.round(LINE_HEIGHT * (1 + Math.abs(sag))) },
  );
  if (bounds.height === LINE_HEIGHT) return bounds;
  const rowLength = width * 3;
  const data = new Uint8Array(rowLength * LINE_HEIGHT);
  for (let start = 0; start < rowLength; start++) {
    const u = (2 * (Math.floor(start / 3) + 0.5)) / width - 1;
    const shift = Math.round(LINE_HEIGHT * (sag * u ** 2 - top)) * rowLength;
    for (let offset = start; offset < data.length; offset += rowLength)
      data[offset] = bounds.data[offset + shift]!;
  }
  return { data, width, height: LINE_HEIGHT };
}

/**
 * Reads lines of one photo. The time taken is proportional to the pixel columns
 * read, so a budget of columns bounds it without making results depend on load.
 */
export class LineRecognizer {
  private readonly transcriptsByCrop = new Map<string, CropTranscript>();

  constructor(
    private readonly models: OcrModels,
    private readonly photo: RgbImage,
    private columnBudget: number,
  ) {}

  hasBudget(): boolean {
    return this.columnBudget > 0;
  }

  addBudget(columnCount: number): void {
    this.columnBudget = Math.max(0, this.columnBudget) + columnCount;
  }

  /** `widthFactor` stretches the line before it is read. */
  async readQuad(
    quad: Quad,
    widthFactor = 1,
    sag = 0,
  ): Promise<CropTranscript> {
    const size = getQuadSize(quad);
    const width = clamp(
      Math.round((widthFactor * LINE_HEIGHT * size.width) / size.height),
      MIN_LINE_WIDTH,
      MAX_LINE_WIDTH,
    );
    const cropKey = JSON.stringify([quad, width, sag]);
    if (!this.transcriptsByCrop.has(cropKey)) {
      const image = await cropArchedLine(this.photo, quad, width, sag);
      this.columnBudget -= width;
      const frames = await this.models.recognize(image);
      this.transcriptsByCrop.set(
        cropKey,
        decodeFrames(frames, this.models.alphabet),
      );
    }
    return this.transcriptsByCrop.get(cropKey)!;
  }

  async readBox(
    view: View,
    box: TextBox,
    widthFactor = 1,
  ): Promise<BoxReading> {
    const quad = getPhotoQuad(view, box);
    return { ...(await this.readQuad(quad, widthFactor, getSag(box))), box };
  }
}
