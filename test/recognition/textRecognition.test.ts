import { MATCH_CONFIDENCE } from '@foldline/contract';
import sharp from 'sharp';
import {
  renderSamplePoster,
  renderWallPhoto,
  SAMPLE_POSTERS,
} from '../../dev/samples';
import { createTextDrawer } from '../../dev/samples/drawing/text';
import { renderBorderPhoto } from '../../dev/samples/photo/renderBorderPhoto';
import { buildPictureIndex } from '../../server/src/recognition/picture';
import { RecognitionPool } from '../../server/src/recognition/RecognitionPool';
import { renderTextPoster } from './textPoster';

const CIPHER_TEXT = {
  title: 'MARROWGATE CIPHER',
  credit: 'INES CALVERA',
  border: 'R72/210',
};

jest.setTimeout(120_000);

let pool;
let textIndex;
let artwork;

beforeAll(async () => {
  pool = new RecognitionPool({ threadCount: 1 });
  textIndex = await pool.buildTextIndex(
    SAMPLE_POSTERS.filter(({ slug }) => slug !== 'pale-antenna').map(
      ({ slug, title, kind, year, credits }) => ({
        id: slug,
        title,
        kind,
        year,
        credits,
      }),
    ),
  );
  artwork = await sharp(
    await renderSamplePoster('mount-tamarel-national-park', 1500),
  )
    .extract({ left: 80, top: 200, width: 840, height: 900 })
    .toBuffer();
});

afterAll(() => pool.close());

async function recognizePhoto(photo, references = []) {
  const pictureIndex = await buildPictureIndex(
    references.length,
    () => references,
  );
  return pool.recognizePhoto(
    photo,
    { pictureIndex, textIndex },
    async () => references,
  );
}

async function photographSample(slug) {
  return (await renderWallPhoto(await renderSamplePoster(slug, 1200), slug))
    .jpeg;
}

function getFirmWorkId({ matches }) {
  return matches.find(match => match.confidence >= MATCH_CONFIDENCE)?.workId;
}

test.each([
  [90, 'odell-varnum-quintet'],
  [180, 'dunleavy-vs-okoro'],
  [270, 'jardins-de-papier'],
])(
  'names and straightens a wall photo turned by %i degrees',
  async (degrees, slug) => {
    const photo = await sharp(await photographSample(slug))
      .rotate(degrees)
      .toBuffer();

    const recognition = await recognizePhoto(photo);

    expect(getFirmWorkId(recognition)).toBe(slug);
    expect(recognition.printingHints.aspectRatio).toBeCloseTo(2 / 3, 1);
  },
);

test.each([
  [
    'copper-heron-society',
    {
      title: 'Copper Heron Society, Madison, June 14',
      kind: 'music',
      year: 2014,
    },
  ],
  [
    'keep-bees-for-better-orchards',
    { title: 'Keep Bees for Better Orchards', kind: 'other', decade: 1930 },
  ],
])('names %s, which the catalog lacks', async (slug, expected) => {
  const recognition = await recognizePhoto(await photographSample(slug));

  expect(recognition.name).toMatchObject(expected);
});

test('does not crop to a picture panel when the poster fills the photo', async () => {
  const photo = await sharp(await renderTextPoster(artwork, CIPHER_TEXT))
    .rotate(3, { background: '#f3ecdc' })
    .toBuffer();

  const recognition = await recognizePhoto(photo);

  expect(getFirmWorkId(recognition)).toBe('the-marrowgate-cipher');
  expect(recognition.straightenedJpeg).toBeNull();
});

test('does not crop to a picture that has all the lettering beside it', async () => {
  const drawText = createTextDrawer('grotesque', '#222');
  const lettering = ['MARROWGATE', 'CIPHER', 'INES CALVERA', 'JULIAN ASHGROVE']
    .map((text, index) => drawText(text, 400 + 150 * index, 80))
    .join('');
  const picture = await sharp(artwork)
    .resize(700, 900)
    .rotate(4, { background: '#f3ecdc' })
    .toBuffer();
  const photo = await sharp(
    Buffer.from(`<svg width="2000" height="1200">${lettering}</svg>`),
  )
    .flatten({ background: '#f3ecdc' })
    .composite([{ input: picture, left: 920, top: 120 }])
    .jpeg()
    .toBuffer();

  expect(getFirmWorkId(await recognizePhoto(photo))).toBe(
    'the-marrowgate-cipher',
  );
});

describe('a re-release number in the border', () => {
  const expected = {
    marks: [{ text: 'R72/210', year: 1972, isRerelease: true }],
  };
  let photo;

  beforeAll(async () => {
    photo = (
      await renderWallPhoto(await renderTextPoster(artwork, CIPHER_TEXT), 1)
    ).jpeg;
  });

  test('is read on a poster named by its text', async () => {
    expect((await recognizePhoto(photo)).printingHints).toMatchObject(expected);
  });

  test('is read on a poster matched by its artwork', async () => {
    const original = await renderTextPoster(artwork, {
      ...CIPHER_TEXT,
      border: '62/118',
    });
    const reference = {
      id: 1,
      workId: 'the-marrowgate-cipher',
      ...(await pool.extractReference(original)),
    };

    expect(await recognizePhoto(photo, [reference])).toMatchObject({
      matches: [{ evidence: { isArtworkMatch: true, matchedText: [] } }],
      printingHints: expected,
    });
  });
});

test('reads a long border line below credits that use up the reading budget', async () => {
  const poster = await renderTextPoster(artwork, {
    title: 'MARROWGATE CIPHER',
    credit: ' ',
    billing: Array(6).fill(
      'Screenplay by Lyle Penhallow and Ines Calvera, music by Otto Brandvold, a Meridian picture in Spectracolor',
    ),
    border: 'Copyright 1972 Meridian Pictures. Litho in USA. R72/210',
  });

  const { printingHints } = await recognizePhoto(poster);

  expect(printingHints.marks).toMatchObject([
    { text: 'R72/210' },
    { text: '© 1972' },
  ]);
});

test.each([0, 90, 180])(
  'reads a close-up that is turned by %i degrees',
  async degrees => {
    const closeUp = await renderBorderPhoto(
      {
        smallPrint:
          'Reproduction of the artwork on the face of the sheet is strictly prohibited.',
        number: 'R63/214',
      },
      1,
    );

    const marks = await pool.readCloseUp(
      await sharp(closeUp).rotate(degrees).toBuffer(),
    );

    expect(marks).toMatchObject([{ text: 'R63/214' }]);
  },
);

test.each([
  [1, 1],
  [2000, 2],
])('finds nothing in an image of %i x %i pixels', async (width, height) => {
  const photo = await sharp(artwork).resize(width, height).png().toBuffer();

  expect(await recognizePhoto(photo)).toMatchObject({
    matches: [],
    prefill: null,
  });
});

test('names the missing file when ocrModelDirectory has no models', async () => {
  const otherPool = new RecognitionPool({
    threadCount: 1,
    ocrModelDirectory: __dirname,
  });

  const warmUp = otherPool.warmUpThreads().finally(() => otherPool.close());

  await expect(warmUp).rejects.toMatchObject({
    message: expect.stringContaining(__dirname),
  });
});
