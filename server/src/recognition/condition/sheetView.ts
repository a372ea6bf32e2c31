import { openPixels, readPixels } from '../image';
import { convertToGray, type GrayImage } from '../picture/grayImage';
import {
  cropQuad,
  getProjection,
  getQuadSize,
  projectPoint,
  type Size,
} from '../sheet/quad';
import { warpQuad } from '../sheet/warp';
import type { Point, Quad, RgbImage } from '../types';
import {
  CELL_SIZE,
  createPlane,
  mapChannels,
  reduceToCells,
  type Color,
  type ColorPlanes,
} from './planes';
import { getPoint } from './regions';

/** The size at which reference images are stored. */
const MAX_VIEW_EDGE = 512;
export const SURROUND_WIDTH = 12;

/** The straightened sheet in the forms that the detectors share. */
export interface SheetView {
  gray: GrayImage;
  cells: ColorPlanes;
  /** 1 for each cell that lies inside the photo, else 0. */
  visibility: GrayImage;
  /** The sheet with SURROUND_WIDTH pixels of its background on each side. */
  surround: RgbImage;
}

function getViewSize(quad: Quad): Size {
  const { width, height } = getQuadSize(quad);
  const scale = Math.min(1, MAX_VIEW_EDGE / Math.max(width, height));
  const roundToCells = (length: number) =>
    CELL_SIZE * Math.max(1, Math.round((length * scale) / CELL_SIZE));
  return { width: roundToCells(width), height: roundToCells(height) };
}

function getVisibility(photo: Size, quad: Quad, grid: Size): GrayImage {
  const projection = getProjection(quad);
  return createPlane(grid, index => {
    const cell = getPoint(index, grid);
    const { x, y } = projectPoint(
      projection,
      (cell.x + 0.5) / grid.width,
      (cell.y + 0.5) / grid.height,
    );
    return Number(x >= 0 && y >= 0 && x <= photo.width && y <= photo.height);
  });
}

export async function renderSheetView(
  photo: RgbImage,
  quad: Quad,
): Promise<SheetView> {
  const size = getViewSize(quad);
  const marginX = SURROUND_WIDTH / size.width;
  const marginY = SURROUND_WIDTH / size.height;
  const surround = await warpQuad(
    photo,
    cropQuad(quad, {
      left: -marginX,
      top: -marginY,
      right: 1 + marginX,
      bottom: 1 + marginY,
    }),
    {
      width: size.width + 2 * SURROUND_WIDTH,
      height: size.height + 2 * SURROUND_WIDTH,
    },
  );
  const image = await readPixels(
    openPixels(surround).extract({
      left: SURROUND_WIDTH,
      top: SURROUND_WIDTH,
      ...size,
    }),
  );
  const cells = reduceToCells(image);
  return {
    gray: convertToGray(image),
    cells,
    visibility: getVisibility(photo, quad, cells[0]),
    surround,
  };
}

/** `point` is a whole pixel, up to SURROUND_WIDTH outside the sheet. */
export function getViewColor({ surround }: SheetView, point: Point): Color {
  const offset =
    ((point.y + SURROUND_WIDTH) * surround.width + point.x + SURROUND_WIDTH) *
    3;
  return mapChannels(channel => surround.data[offset + channel]!);
}
