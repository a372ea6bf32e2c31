import { renderSamplePoster, renderWallPhoto } from '../../dev/samples';
import {
  inspectPhoto,
  type PhotoSubject,
} from '../../server/src/recognition/condition';
import {
  decodeImage,
  openPixels,
  readPixels,
} from '../../server/src/recognition/image';
import {
  getProjection,
  mapQuad,
  projectPoint,
} from '../../server/src/recognition/sheet/quad';
import type { Point, Quad, RgbImage } from '../../server/src/recognition/types';
import { applyEffects, type Effect } from './applyEffects';

const SEED = 1;
/** Just enough for the sheet to be graded, which keeps the tests fast. */
const PHOTO_EDGE = 520;

export const ASSUMED = { grade: null, findings: [] };
export const NO_REFERENCE = { referenceJpeg: null };
export const NOTHING_FOUND = {
  sheet: null,
  referenceJpeg: null,
  isRecognized: false,
};

export function scaleQuad(quad: Quad, scale: number): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * scale, y: y * scale }));
}

/** A clean sample poster on a wall, with its true outline and its reference. */
export class WallScene {
  private constructor(
    readonly photo: RgbImage,
    readonly sheet: Quad,
    readonly referenceJpeg: Uint8Array,
  ) {}

  static async create(): Promise<WallScene> {
    const poster = await renderSamplePoster('mount-tamarel-national-park', 512);
    const { jpeg, corners, height } = await renderWallPhoto(poster, SEED);
    return new WallScene(
      await decodeImage(jpeg, PHOTO_EDGE),
      scaleQuad(corners, PHOTO_EDGE / height),
      poster,
    );
  }

  /** `x` and `y` are shares of the sheet's width and height. */
  getPhotoPoint(x: number, y: number): Point {
    return projectPoint(getProjection(this.sheet), x, y);
  }

  drawSvg(markup: string): Promise<RgbImage> {
    const { width, height } = this.photo;
    const input = Buffer.from(
      `<svg width="${width}" height="${height}">${markup}</svg>`,
    );
    return readPixels(
      openPixels(this.photo).composite([{ input }]).removeAlpha(),
    );
  }

  inspectImage(image: RgbImage, overrides: Partial<PhotoSubject> = {}) {
    const { sheet, referenceJpeg } = this;
    return inspectPhoto(image, {
      sheet,
      referenceJpeg,
      isRecognized: true,
      ...overrides,
    });
  }

  inspectWithEffects(effects: Effect[], overrides: Partial<PhotoSubject> = {}) {
    return this.inspectImage(
      applyEffects(this.photo, this.sheet, effects, SEED),
      overrides,
    );
  }
}
