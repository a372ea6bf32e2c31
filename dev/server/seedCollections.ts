import {
  addDays,
  toUtcDate,
  type Grade,
  type PosterChanges,
} from '@foldline/contract';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TestUser } from '../../test/server/TestUser';
import { PHOTO_DIRECTORY } from './paths';

interface SampleRecord extends Pick<
  PosterChanges,
  'seller' | 'tags' | 'notes'
> {
  slug: string;
  grade: Grade;
  purchase?: { dollars: number; daysAgo: number };
}

const SAMPLE_COLLECTIONS: {
  name: string;
  theme: string;
  records: SampleRecord[];
}[] = [
  {
    name: 'Picture Palace',
    theme: 'One sheets',
    records: [
      {
        slug: 'the-cat-of-lantern-street',
        grade: 'C7',
        purchase: { dollars: 3400, daysAgo: 900 },
        seller: 'Paper fair, stall 14',
        tags: ['linen', 'silent'],
        notes: 'Backed on linen in 2019. Small repair at the top fold.',
      },
      {
        slug: 'rain-on-calloway-pier',
        grade: 'C8',
        purchase: { dollars: 2450, daysAgo: 410 },
        seller: 'Estate sale',
        tags: ['framed', 'noir'],
      },
      {
        slug: 'it-rose-from-fathom-nine',
        grade: 'C8',
        purchase: { dollars: 1100, daysAgo: 1300 },
        tags: ['framed', 'monsters'],
      },
      {
        slug: 'penthouse-follies-of-1934',
        grade: 'C6',
        tags: ['linen'],
        notes: 'From my grandmother’s cinema.',
      },
      {
        slug: 'six-graves-to-solano',
        grade: 'C7',
        purchase: { dollars: 380, daysAgo: 220 },
      },
      {
        slug: 'chrome-meridian',
        grade: 'C9',
        purchase: { dollars: 60, daysAgo: 1800 },
        tags: ['rolled'],
      },
      {
        slug: 'the-saucers-of-planet-vesper',
        grade: 'C8',
        purchase: { dollars: 900, daysAgo: 290 },
        seller: 'Paper fair, stall 14',
        tags: ['framed', 'monsters'],
        notes: 'Pinholes in the corners, hidden by the frame.',
      },
    ],
  },
  {
    name: 'Travel and Sport',
    theme: 'Lithographs',
    records: [
      {
        slug: 'grand-prix-de-valmorne',
        grade: 'C7',
        purchase: { dollars: 4200, daysAgo: 700 },
        tags: ['linen'],
      },
      {
        slug: 'mount-tamarel-national-park',
        grade: 'C8',
        purchase: { dollars: 1650, daysAgo: 520 },
        tags: ['framed'],
      },
      {
        slug: 'corvane-line-to-the-americas',
        grade: 'C6',
        purchase: { dollars: 2100, daysAgo: 150 },
      },
      { slug: 'alpenrode-ski-championships', grade: 'C8' },
    ],
  },
  {
    name: 'Gigs and Galleries',
    theme: 'Sixties',
    records: [
      {
        slug: 'the-marmalade-telescope',
        grade: 'C8',
        purchase: { dollars: 620, daysAgo: 980 },
        seller: 'Record shop',
        tags: ['psychedelic'],
      },
      {
        slug: 'odell-varnum-quintet',
        grade: 'C7',
        purchase: { dollars: 700, daysAgo: 60 },
        tags: ['jazz', 'framed'],
      },
      {
        slug: 'kinetik-und-raster',
        grade: 'C9',
        purchase: { dollars: 540, daysAgo: 330 },
      },
    ],
  },
];

async function addPoster(
  user: TestUser,
  collectionId: string,
  { slug, grade, purchase, ...details }: SampleRecord,
) {
  const scan = await user.runScan(
    await readFile(path.join(PHOTO_DIRECTORY, `${slug}.jpg`)),
  );
  const original = scan.valuation?.printings.find(
    printing => printing.type === 'original',
  );
  if (!original)
    throw new Error(
      `The recognizer did not identify the sample photo "${slug}"`,
    );
  await user.editScan(scan.id, {
    printingId: original.id,
    conditionGrade: grade,
  });
  await user.editPoster(await user.saveScan(scan.id, collectionId), {
    ...details,
    purchasePriceCents: purchase ? purchase.dollars * 100 : null,
    purchaseDate: purchase
      ? addDays(toUtcDate(new Date()), -purchase.daysAgo)
      : null,
  });
}

/** Fills the account through the API, so every photo is really recognized. */
export async function seedCollections(user: TestUser): Promise<void> {
  await user.setEntitlement({ purchaseId: user.email });
  for (const { name, theme, records } of SAMPLE_COLLECTIONS.toReversed()) {
    const collection = await user.createCollection(name, theme);
    await Promise.all(
      records.map(record => addPoster(user, collection.id, record)),
    );
  }
}
