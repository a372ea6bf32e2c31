import { MATCH_CONFIDENCE, MIN_CONFIDENCE } from '@foldline/contract';
import sharp from 'sharp';
import { renderSamplePoster, renderWallPhoto } from '../../dev/samples';
import { Work } from '../../server/src/db/models/Work';
import { importCatalog } from '../../server/src/services/catalog/importCatalog';
import { createRecognizer } from '../../server/src/services/recognition';
import { createTestDatabase } from '../server/database';
import { createImportFiles } from '../server/importFiles';
import {
  composePhoto,
  composeSequel,
  encodeWithOrientation,
  EXIF_ORIENTATIONS,
  HEIC_POSTER,
} from './photos';

const CATALOG_HEADER = 'title,kind,year,credits,image';
const TIMEOUT_MS = 120_000;

jest.setTimeout(TIMEOUT_MS);

let database;
let files;
let recognizer;
let posterA;
let posterB;
let wallPhoto;

beforeAll(async () => {
  database = await createTestDatabase('recognizer');
  files = createImportFiles();
  posterA = await renderSamplePoster('the-saucers-of-planet-vesper', 900);
  posterB = await renderSamplePoster('mount-tamarel-national-park', 900);
  wallPhoto = await sharp((await renderWallPhoto(posterA, 1)).jpeg)
    .resize(600)
    .toBuffer();
  files.writeFile('a.jpg', posterA);
  files.writeFile('b.jpg', posterB);
  // These titles are not printed on the posters, so only the artwork can match.
  await importCatalog(
    files.writeCsv(
      CATALOG_HEADER,
      'Work A,movie,1956,,a.jpg',
      'Work B,art,1938,,b.jpg',
    ),
  );
  recognizer = await createRecognizer({ threadCount: 1 });
});

afterAll(async () => {
  await recognizer?.close();
  await database.drop();
  files.removeAll();
});

/** The title that the app would show as a match, or null. */
async function identifyTitle(photo, minConfidence = MATCH_CONFIDENCE) {
  const [best] = (await recognizer.recognize(photo)).matches;
  if (!best || best.confidence < minConfidence) return null;
  return (await Work.findByPk(best.workId)).title;
}

/** The mean absolute difference of two images' gray levels at 16 x 24 px. */
async function measureDifference(first, second) {
  const [firstLevels, secondLevels] = await Promise.all(
    [first, second].map(image =>
      sharp(image)
        .resize(16, 24, { fit: 'fill' })
        .greyscale()
        .normalise()
        .raw()
        .toBuffer(),
    ),
  );
  const total = firstLevels.reduce(
    (sum, level, index) => sum + Math.abs(level - secondLevels[index]),
    0,
  );
  return total / firstLevels.length;
}

describe('file formats', () => {
  test.each(EXIF_ORIENTATIONS)(
    'identifies EXIF orientation %i',
    async orientation => {
      expect(
        await identifyTitle(
          await encodeWithOrientation(wallPhoto, orientation),
        ),
      ).toBe('Work A');
    },
  );

  test.each([
    ['PNG', image => image.png()],
    ['WebP', image => image.webp()],
    ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ])('identifies a %s', async (_, convertImage) => {
    expect(
      await identifyTitle(await convertImage(sharp(wallPhoto)).toBuffer()),
    ).toBe('Work A');
  });

  test('identifies a HEIC', async () => {
    expect(await identifyTitle(HEIC_POSTER)).toBe('Work A');
  });

  test('rejects a file that is not a photo with the reason', async () => {
    await expect(
      recognizer.recognize(Buffer.from('text')),
    ).rejects.toMatchObject({ reason: 'not_an_image' });
  });

  test.each([
    [1, 1],
    [3000, 2],
  ])('finds nothing in an image of %i x %i px', async (width, height) => {
    const photo = await sharp(posterA)
      .resize(width, height, { fit: 'fill' })
      .toBuffer();

    expect(await identifyTitle(photo, MIN_CONFIDENCE)).toBeNull();
  });
});

describe('cancellation', () => {
  test('rejects with the reason of the signal', async () => {
    const controller = new AbortController();
    const recognition = recognizer.recognize(wallPhoto, controller.signal);

    controller.abort(new Error('Job expired'));

    await expect(recognition).rejects.toThrow('Job expired');
  });

  test('identifies the next photo after an abort in mid-scan', async () => {
    await recognizer
      .recognize(wallPhoto, AbortSignal.timeout(30))
      .catch(() => null);

    expect(await identifyTitle(wallPhoto)).toBe('Work A');
  });
});

describe('framing', () => {
  test('identifies an upside-down poster', async () => {
    expect(
      await identifyTitle(await sharp(wallPhoto).rotate(180).toBuffer()),
    ).toBe('Work A');
  });

  test('straightens an upside-down poster', async () => {
    const { straightenedJpeg } = await recognizer.recognize(
      await sharp(wallPhoto).rotate(180).toBuffer(),
    );

    expect(await measureDifference(straightenedJpeg, posterA)).toBeLessThan(20);
  });

  test.each([
    ['a distant poster', { left: 540, top: 360, width: 120, height: 180 }],
    [
      'a poster seen from the side',
      { left: 470, top: 20, width: 230, height: 860 },
    ],
  ])('identifies %s', async (_, region) => {
    expect(
      await identifyTitle(await composePhoto([{ image: posterB, ...region }])),
    ).toBe('Work B');
  });

  test('identifies a close-up without straightening it', async () => {
    const closeUp = await sharp(posterA)
      .extract({ left: 120, top: 300, width: 380, height: 380 })
      .toBuffer();

    const { matches, straightenedJpeg } = await recognizer.recognize(closeUp);

    expect(matches[0].confidence).toBeGreaterThan(MATCH_CONFIDENCE);
    expect(straightenedJpeg).toBeNull();
  });

  test('prefers the large central poster to a more detailed one beside it', async () => {
    const photo = await composePhoto([
      { image: posterA, left: 10, top: 200, width: 330, height: 495 },
      { image: posterB, left: 370, top: 60, width: 520, height: 780 },
    ]);

    expect(await identifyTitle(photo)).toBe('Work B');
  });

  test('offers both of two posters that hang side by side', async () => {
    const photo = await composePhoto([
      { image: posterA, left: 60, top: 60, width: 520, height: 780 },
      { image: posterB, left: 620, top: 60, width: 520, height: 780 },
    ]);

    const { matches } = await recognizer.recognize(photo);

    expect(
      matches.filter(({ confidence }) => confidence >= MIN_CONFIDENCE),
    ).toHaveLength(2);
  });
});

describe('a sequel that shares its logo', () => {
  test('is not taken for the first film', async () => {
    const sequel = await composeSequel(
      posterA,
      await renderSamplePoster('chrome-meridian', 900),
    );

    expect(await identifyTitle(sequel, MIN_CONFIDENCE)).toBeNull();
  });

  test('is identified when both films have a reference', async () => {
    const sequel = await composeSequel(
      posterA,
      await renderSamplePoster('pale-antenna', 900),
    );
    files.writeFile('sequel.jpg', sequel);
    await importCatalog(
      files.writeCsv(CATALOG_HEADER, 'Work A II,movie,1958,,sequel.jpg'),
    );

    expect(await identifyTitle((await renderWallPhoto(sequel, 2)).jpeg)).toBe(
      'Work A II',
    );
  });
});

test('reads the title of a work that was imported after the start', async () => {
  const poster = await renderSamplePoster('the-marrowgate-cipher', 900);
  await importCatalog(
    files.writeCsv(
      CATALOG_HEADER,
      'The Marrowgate Cipher,movie,1962,Julian Ashgrove;Ines Calvera,',
    ),
  );

  expect(await identifyTitle(poster)).toBe('The Marrowgate Cipher');
});
