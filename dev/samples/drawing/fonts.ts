import { openSync, type Font } from 'fontkit';

/** Fontsource package and weight of each face. All are under the OFL. */
const FACES = {
  billing: ['league-gothic', 400],
  circus: ['rye', 400],
  comic: ['bangers', 400],
  deco: ['limelight', 400],
  didone: ['abril-fatface', 400],
  geometric: ['jost', 500],
  geometricBold: ['jost', 800],
  gothic: ['anton', 400],
  grotesque: ['archivo', 700],
  psychedelic: ['shrikhand', 400],
  roman: ['marcellus', 400],
  script: ['kaushan-script', 400],
  slab: ['alfa-slab-one', 400],
  typewriter: ['courier-prime', 700],
} as const;

export type FontName = keyof typeof FACES;

const fontCache = new Map<FontName, Font>();

function openFont(name: FontName): Font {
  const [family, weight] = FACES[name];
  const file = require.resolve(
    `@fontsource/${family}/files/${family}-latin-${weight}-normal.woff2`,
  );
  const font = openSync(file);
  if ('fonts' in font) {
    throw new Error(`Expected a single font in ${file}, found a collection`);
  }
  return font;
}

export function getFont(name: FontName): Font {
  const font = fontCache.get(name) ?? openFont(name);
  fontCache.set(name, font);
  return font;
}
