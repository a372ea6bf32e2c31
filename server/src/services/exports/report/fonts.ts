import path from 'node:path';
import { openSync, type Font } from 'fontkit';

const FONT_DIRECTORY = path.join(__dirname, '../../../../assets/fonts');
const REGULAR_FILE = 'Commissioner-Regular.ttf';
const BOLD_FILE = 'Commissioner-SemiBold.ttf';
/** Commissioner covers Latin, Greek and Cyrillic only. */
const FALLBACK_FILES = [
  'NotoSansCJK-Subset.otf',
  'NotoSansThai-Regular.ttf',
  'NotoSansDevanagari-Regular.ttf',
  'NotoSansArabic-Regular.ttf',
  'NotoSansHebrew-Regular.ttf',
];

const RIGHT_TO_LEFT_START = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const ARABIC_NUMBER = /[٠-٩۰-۹]+/g;

/** Consecutive characters that one font draws. */
export interface FontRun {
  fontPath: string;
  text: string;
}

const openedFonts = new Map<string, Font>();

export function openFont(fontPath: string): Font {
  const font = openedFonts.get(fontPath) ?? (openSync(fontPath) as Font);
  openedFonts.set(fontPath, font);
  return font;
}

function hasGlyph(fontPath: string, character: string): boolean {
  return openFont(fontPath).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

const getFontPath = (fileName: string) => path.join(FONT_DIRECTORY, fileName);
const FALLBACK_PATHS = FALLBACK_FILES.map(getFontPath);

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}

/**
 * Splits one line into runs from left to right, because PDFKit has no font
 * fallback. A character that no font has is drawn as the missing-glyph box.
 */
export function splitIntoRuns(line: string, isBold = false): FontRun[] {
  const primaryPath = getFontPath(isBold ? BOLD_FILE : REGULAR_FILE);
  const fontPaths = [primaryPath, ...FALLBACK_PATHS];
  // fontkit reverses a whole Arabic run, but numbers read from left to right.
  const characters = line.replace(ARABIC_NUMBER, digits =>
    [...digits].reverse().join(''),
  );
  const runs: FontRun[] = [];
  for (const character of characters) {
    const lastRun = runs.at(-1);
    const fontPath =
      fontPaths.find(candidate => hasGlyph(candidate, character)) ??
      primaryPath;
    if (lastRun && (lastRun.fontPath === fontPath || character === ' ')) {
      lastRun.text += character;
    } else runs.push({ fontPath, text: character });
  }
  // A space between two runs must stay between them in either direction.
  const spacedRuns = runs.flatMap(run =>
    run.text.split(/(?= $)/).map(text => ({ ...run, text })),
  );
  return isRightToLeft(line) ? spacedRuns.reverse() : spacedRuns;
}
