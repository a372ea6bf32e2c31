import { readFileSync } from 'node:fs';
import path from 'node:path';
import { kindSchema, type Kind } from '@foldline/contract';
import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { COUNTRY_NAME } from '../../catalog/editionVocabulary';
import { getSizeInches } from '../../catalog/sizes';
import type { PrintingKeys } from '../../catalog/types';

const positiveSchema = z.number().positive();

const tableSchema = z.object({
  firstDecade: z.int(),
  reproductionDollars: positiveSchema,
  floorDollars: positiveSchema,
  kinds: z.record(
    kindSchema,
    z.object({
      dollarsByDecade: z.array(positiveSchema).nonempty(),
      maxRereleaseFactor: positiveSchema,
    }),
  ),
  filmFormatFactors: z
    .record(z.string(), positiveSchema)
    .transform(factors => new Map(Object.entries(factors))),
  filmVariantFactors: z.object({
    foreign: positiveSchema,
    video: positiveSchema,
  }),
});

const TABLE_PATH = path.join(__dirname, '../../../data/typical-prices.json');
const TABLE = tableSchema.parse(JSON.parse(readFileSync(TABLE_PATH, 'utf8')));

export const REPRODUCTION_CENTS = TABLE.reproductionDollars * 100;

const ONE_SHEET_AREA = 27 * 41;
/** A film poster of no theatrical format was mostly made for promotion or shops. */
const UNNAMED_FILM_FORMAT_FACTOR = 0.5;
/** Below this area, a poster of another kind is a handbill or a small print. */
const FULL_SIZE_AREA = 14 * 20;

/** An ordinary original at grade C6: for a film, its one sheet. */
export function getTypicalCents(kind: Kind, year: number): number {
  const { dollarsByDecade } = TABLE.kinds[kind];
  const index = Math.floor((year - TABLE.firstDecade) / 10);
  return dollarsByDecade[clamp(index, 0, dollarsByDecade.length - 1)]! * 100;
}

/** Scales only the part of `cents` above what any sheet of paper brings. */
export function scalePrice(cents: number, factor: number): number {
  const floorCents = Math.min(TABLE.floorDollars * 100, cents / 2);
  return floorCents + (cents - floorCents) * factor;
}

export function getMaxRereleaseFactor(kind: Kind): number {
  return TABLE.kinds[kind].maxRereleaseFactor;
}

function getSizeFactor(kind: Kind, sizeKey: string | null): number {
  if (sizeKey === null) return 1;
  const namedFactor = TABLE.filmFormatFactors.get(sizeKey);
  if (kind === 'movie' && namedFactor) return namedFactor;
  const inches = getSizeInches(sizeKey);
  const area = inches ? Math.max(1, inches.width * inches.height) : Infinity;
  return kind === 'movie'
    ? UNNAMED_FILM_FORMAT_FACTOR * Math.min(1, area / ONE_SHEET_AREA)
    : Math.min(1, Math.sqrt(area / FULL_SIZE_AREA));
}

function getVariantFactor(kind: Kind, variantKey: string): number {
  if (kind !== 'movie' || variantKey === '') return 1;
  const { foreign, video } = TABLE.filmVariantFactors;
  if (variantKey.includes('video')) return video;
  return COUNTRY_NAME.test(variantKey) ? foreign : 1;
}

/** The price of a size and variant, relative to the regular full-size poster. */
export function getFormatFactor(kind: Kind, printing: PrintingKeys): number {
  return (
    getSizeFactor(kind, printing.sizeKey) *
    getVariantFactor(kind, printing.variantKey)
  );
}
