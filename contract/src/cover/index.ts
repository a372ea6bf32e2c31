import type { Description } from '../catalog';
import { MOTIF_SIZE, MOTIFS } from './motifs';
import { getEraPalettes } from './palettes';

export type CoverSubject = Pick<Description, 'title' | 'kind' | 'year'>;

/** The share of a cover's height that its motif takes, above the title. */
export const COVER_MOTIF_RATIO = 0.53;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
}

/** Artwork for a poster with no image: its kind's motif in its era's colors. */
export function getCoverDesign({ title, kind, year }: CoverSubject) {
  const hash = hashText(title.toLowerCase());
  const motifs = MOTIFS[kind];
  const { back, front } = motifs[hash % motifs.length]!;
  const palettes = getEraPalettes(year);
  const [backgroundColor, textColor, primary, secondary] =
    palettes[Math.floor(hash / motifs.length) % palettes.length]!;
  return {
    backgroundColor,
    textColor,
    viewBox: `0 0 ${MOTIF_SIZE.width} ${MOTIF_SIZE.height}`,
    /** Even-odd SVG paths, in drawing order. */
    shapes: [
      { path: back, color: secondary },
      { path: front, color: primary },
    ],
  };
}
