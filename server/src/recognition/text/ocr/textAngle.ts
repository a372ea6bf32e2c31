import { cropQuad, rotateQuad } from '../../sheet/quad';
import type { Quad, RgbImage } from '../../types';
import type { TextRegion } from './detectRegions';
import type { OcrModels } from './models';
import { cropLine, recognizeLine, scoreTranscript } from './recognizeLine';

const MAX_PROBE_COUNT = 6;
/** Only the start of a long line is read. In line heights. */
const MAX_PROBE_LENGTH = 6;
const MIN_ELONGATION = 1.5;
/** Votes are in characters. Most photos are upright, so that has a head start. */
const UPRIGHT_PRIOR = 2;
const DECISIVE_VOTE = 16;

/**
 * The reading direction in the photo, in radians. The largest lines are read
 * both ways, and each votes for the way in which it is more legible.
 */
export async function findTextAngle(
  models: OcrModels,
  photo: RgbImage,
  regions: TextRegion[],
): Promise<number> {
  const scoreQuad = async (quad: Quad) =>
    scoreTranscript(await recognizeLine(models, await cropLine(photo, quad)));
  const probes = regions
    .filter(({ box }) => box.width >= MIN_ELONGATION * box.height)
    .sort((a, b) => b.box.width * b.box.height - a.box.width * a.box.height)
    .slice(0, MAX_PROBE_COUNT);
  const vote = { x: UPRIGHT_PRIOR, y: 0 };
  for (const { box, quad } of probes) {
    const probe = cropQuad(quad, {
      right: Math.min(1, (MAX_PROBE_LENGTH * box.height) / box.width),
    });
    const margin =
      (await scoreQuad(probe)) - (await scoreQuad(rotateQuad(probe, 2)));
    vote.x += margin * Math.cos(box.angle);
    vote.y += margin * Math.sin(box.angle);
    if (Math.hypot(vote.x, vote.y) >= DECISIVE_VOTE) break;
  }
  return Math.atan2(vote.y, vote.x);
}
