import { PHOTO_LABEL_NAMES, type PosterPhoto } from '@foldline/contract';
import { chunk } from 'es-toolkit';
import type { ReportData } from '../types';
import type { PageFlow } from './PageFlow';
import { layOutText, type Column, type Pdf } from './text';
import { CONTENT, STYLES } from './theme';

const PHOTOS_PER_ROW = 3;
const GAP = 10;
const PHOTO_HEIGHT = 190;
const LABEL_HEIGHT = 13;

interface PhotoFrame extends Column {
  top: number;
  height: number;
}

/** A missing or damaged file gets a note, so that the report is still made. */
export function drawPhoto(
  pdf: Pdf,
  bytes: Uint8Array | null | undefined,
  frame: PhotoFrame,
): void {
  try {
    pdf.image(Buffer.from(bytes ?? []), frame.x, frame.top, {
      fit: [frame.width, frame.height],
    });
  } catch {
    layOutText(pdf, frame, [['Photo unavailable', STYLES.caption]]).draw(
      frame.top,
    );
  }
}

/** Rows of labelled photos, from `left` to the right margin. */
export function drawPhotoRows(
  flow: PageFlow,
  itemNumber: number,
  photos: PosterPhoto[],
  bytesByKey: ReportData['photos'],
  left: number,
): void {
  const step = (CONTENT.x + CONTENT.width + GAP - left) / PHOTOS_PER_ROW;
  const getColumn = (index: number) => ({
    x: left + index * step,
    width: step - GAP,
  });
  for (const rowPhotos of chunk(photos, PHOTOS_PER_ROW)) {
    const row = flow.layOutRow(
      rowPhotos.map(({ label }, index) => [
        getColumn(index),
        [`No. ${itemNumber}: ${PHOTO_LABEL_NAMES[label]}`, STYLES.caption],
      ]),
      { padding: 4, minContentHeight: LABEL_HEIGHT + PHOTO_HEIGHT },
    );
    const top = flow.drawRow(row) + LABEL_HEIGHT;
    for (const [index, { displayImageKey }] of rowPhotos.entries()) {
      const frame = { ...getColumn(index), top, height: PHOTO_HEIGHT };
      drawPhoto(flow.pdf, bytesByKey.get(displayImageKey), frame);
    }
  }
}
