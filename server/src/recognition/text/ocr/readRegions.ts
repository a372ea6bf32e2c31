import { getQuadSize } from '../../sheet/quad';
import type { RgbImage } from '../../types';
import { getCoveredShare } from '../boxes';
import type { TextBox, TextLine } from '../types';
import type { TextRegion } from './detectRegions';
import type { OcrModels } from './models';
import { cropLine, recognizeLine, scoreTranscript } from './recognizeLine';

const MIN_PIXEL_HEIGHT = 8;
const MIN_LINE_CONFIDENCE = 0.5;
const CERTAIN_CONFIDENCE = 0.93;

function isAlreadyRead(box: TextBox, lines: TextLine[]): boolean {
  return lines.some(
    line =>
      line.confidence >= CERTAIN_CONFIDENCE &&
      getCoveredShare({ ...box, height: box.height / 2 }, line.box) > 0.85 &&
      line.box.height < 1.6 * box.height,
  );
}

export async function readRegions(
  models: OcrModels,
  photo: RgbImage,
  regions: TextRegion[],
  columnBudget: number,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  let columnCount = 0;
  for (const { box, quad } of regions.toSorted(
    (a, b) => b.box.height - a.box.height,
  )) {
    if (columnCount > columnBudget) break;
    if (
      getQuadSize(quad).height < MIN_PIXEL_HEIGHT ||
      isAlreadyRead(box, lines)
    )
      continue;
    const image = await cropLine(photo, quad);
    columnCount += image.width;
    let transcript = await recognizeLine(models, image);
    if (
      transcript.confidence < 0.97 &&
      image.width / transcript.distributions.length < 20
    ) {
      const wide = await cropLine(photo, quad, 2);
      columnCount += wide.width;
      const retry = await recognizeLine(models, wide);
      if (scoreTranscript(retry) > scoreTranscript(transcript))
        transcript = retry;
    }
    if (transcript.confidence >= MIN_LINE_CONFIDENCE)
      lines.push({ ...transcript, box });
  }
  return lines;
}
