import sharp from 'sharp';
import { createDocument, SHEET, SHEET_HEIGHT } from './drawing';
import { SAMPLE_DESIGNS, SAMPLE_POSTERS } from './posters';
import { createRandom, type Random } from './random';
import type { SampleDesign, SamplePoster } from './types';

const MAX_GRAIN_TILE_SIZE = 256;
const MAX_GRAIN_ALPHA = 20;

function getBySlug<Design extends SampleDesign>(
  designs: readonly Design[],
  slug: string,
): Design {
  const design = designs.find(candidate => candidate.slug === slug);
  if (!design) {
    throw new Error(`Unknown sample poster slug "${slug}"`);
  }
  return design;
}

export function getSamplePoster(slug: string): SamplePoster {
  return getBySlug(SAMPLE_POSTERS, slug);
}

/** Creates a translucent noise tile that gives flat ink a paper texture. */
function createGrainOverlay(random: Random, size: number) {
  const input = Buffer.alloc(size * size * 4);
  for (let offset = 0; offset < input.length; offset += 4) {
    input.fill(random.getNumber(0, 256), offset, offset + 3);
    input[offset + 3] = random.getNumber(0, MAX_GRAIN_ALPHA);
  }
  return {
    input,
    raw: { width: size, height: size, channels: 4 },
    tile: true,
  } as const;
}

/** Renders the flat 2:3 artwork as a JPEG that is `longEdge` pixels high. */
export async function renderSamplePoster(
  slug: string,
  longEdge: number,
): Promise<Buffer> {
  const random = createRandom(slug);
  const artwork = getBySlug(SAMPLE_DESIGNS, slug).drawArtwork(random);
  const tileSize = Math.min(MAX_GRAIN_TILE_SIZE, Math.floor(longEdge / 2));
  return sharp(createDocument(SHEET, longEdge / SHEET_HEIGHT, artwork))
    .composite([createGrainOverlay(random, tileSize)])
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
