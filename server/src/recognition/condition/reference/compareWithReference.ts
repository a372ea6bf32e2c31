import { decodeImage, openPixels, readPixels } from '../../image';
import { convertToGray, type GrayImage } from '../../picture/grayImage';
import {
  createPlane,
  enlargePlane,
  getLuma,
  multiplyPlanes,
  reduceToCells,
  type ColorPlanes,
} from '../planes';
import type { SheetView } from '../sheetView';
import { alignReference } from './alignReference';
import { measureContrastGain, predictColors } from './lighting';

/** The reference, aligned with a sheet view. */
export interface Comparison {
  /** In the reference's own colors. */
  referenceCells: ColorPlanes;
  /** What the view's cells would be if the sheet were undamaged. */
  expectedCells: ColorPlanes;
  /** How many gray levels brighter each cell is than expected. */
  excessLight: GrayImage;
  /** At the view's resolution and local contrast, but not its brightness. */
  expectedDetail: GrayImage;
}

export async function compareWithReference(
  view: SheetView,
  referenceJpeg: Uint8Array,
): Promise<Comparison> {
  const { width, height } = view.gray;
  const resized = await readPixels(
    openPixels(await decodeImage(referenceJpeg)).resize(width, height, {
      fit: 'fill',
    }),
  );
  const aligned = alignReference(resized, view.gray);
  const referenceCells = reduceToCells(aligned);
  const expectedCells = predictColors(referenceCells, view.cells);
  const [luma, expectedLuma] = [getLuma(view.cells), getLuma(expectedCells)];
  const gain = measureContrastGain(getLuma(referenceCells), luma);
  return {
    referenceCells,
    expectedCells,
    excessLight: createPlane(
      luma,
      index => luma.data[index]! - expectedLuma.data[index]!,
    ),
    expectedDetail: multiplyPlanes(
      convertToGray(aligned),
      enlargePlane(gain, view.gray),
    ),
  };
}
