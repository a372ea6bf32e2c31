import { estimateAspectRatio } from '../../sheet/aspectRatio';
import {
  getProjection,
  mapQuad,
  projectPoint,
  type Size,
} from '../../sheet/quad';
import type { Quad } from '../../types';
import { getBoxQuad } from '../boxes';
import type { TextBox } from '../types';

/** A part of the photo, and its size when straightened to a long edge of 1. */
export interface View extends Size {
  quad: Quad;
}

export function createView(quad: Quad, photoSize: Size): View {
  const aspectRatio = estimateAspectRatio(quad, photoSize);
  return {
    quad,
    width: Math.min(1, aspectRatio),
    height: Math.min(1, 1 / aspectRatio),
  };
}

/** Maps a box of the straightened view to pixels of the photo. */
export function getPhotoQuad(view: View, box: TextBox): Quad {
  const projection = getProjection(view.quad);
  return mapQuad(getBoxQuad(box), ({ x, y }) =>
    projectPoint(projection, x / view.width, y / view.height),
  );
}
