import { MATCH_CONFIDENCE } from '@foldline/contract';
import sharp from 'sharp';
import { renderSamplePoster, renderWallPhoto } from '../../dev/samples';
import { createTextDrawer } from '../../dev/samples/drawing/text';
import { buildPictureIndex } from '../../server/src/recognition/picture';
import { RecognitionPool } from '../../server/src/recognition/RecognitionPool';
import { addReflection, curlSheet, drawOver, printCaption } from './hardPhotos';

const CITIES = ['RALEIGH', 'PORTLAND', 'ATLANTA'];
const CONCERT = {
  id: 'concert',
  title: 'Pale Antenna, Duluth',
  kind: 'music',
  credits: [],
};
const CIPHER = {
  id: 'cipher',
  title: 'Marrowgate Cipher',
  credits: ['Ines Calvera'],
};

jest.setTimeout(120_000);

const drawWhiteText = createTextDrawer('grotesque', '#fff');
const CIPHER_LETTERING =
  drawWhiteText('MARROWGATE CIPHER', 700, 100) +
  drawWhiteText('INES CALVERA', 900, 60);

let pool;
let textIndex;
let poster;

beforeAll(async () => {
  pool = new RecognitionPool({ threadCount: 1 });
  // These titles are not printed, so only the artwork can match.
  const works = ['artwork', ...CITIES].map((id, index) => ({
    id,
    title: `Work ${index}`,
    credits: [],
  }));
  textIndex = await pool.buildTextIndex(
    [...works, CIPHER, CONCERT].map(work => ({
      kind: 'movie',
      ...work,
      year: 1962,
      aliases: [],
    })),
  );
  poster = await renderSamplePoster('the-saucers-of-planet-vesper', 900);
});

afterAll(() => pool.close());

/** `imagesByWorkId` holds the catalog's reference images. */
async function recognizePhoto(photo, imagesByWorkId = {}) {
  const references = await Promise.all(
    Object.entries(imagesByWorkId).map(async ([workId, image], index) => ({
      id: index + 1,
      workId,
      ...(await pool.extractReference(image)),
    })),
  );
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

async function identifyWork(photo, imagesByWorkId) {
  const { matches } = await recognizePhoto(photo, imagesByWorkId);
  return matches.find(match => match.confidence >= MATCH_CONFIDENCE)?.workId;
}

function renderSvg(content) {
  return sharp(Buffer.from(`<svg width="1000" height="1500">${content}</svg>`));
}

describe('by artwork', () => {
  test.each([
    ['a mirrored photo', image => sharp(image).flop().toBuffer()],
    ['a curled sheet', curlSheet],
    ['dark artwork behind a reflection', addReflection],
    [
      'a sheet whose edges a mat hides',
      image =>
        drawOver(
          image,
          '<rect width="1000" height="1500" fill="none" stroke="#544" stroke-width="380"/>',
        ),
    ],
  ])('identifies %s', async (_, alterPoster) => {
    expect(
      await identifyWork(await alterPoster(poster), { artwork: poster }),
    ).toBe('artwork');
  });

  test('tells the dates of a tour apart, although the right reference is the worst', async () => {
    const [RALEIGH, PORTLAND, ATLANTA] = await Promise.all(
      CITIES.map(city => printCaption(poster, city)),
    );
    const photo = (await renderWallPhoto(PORTLAND, 1)).jpeg;
    const dullReference = await sharp(PORTLAND)
      .resize(260)
      .linear(0.6, 40)
      .toBuffer();

    expect(
      await identifyWork(photo, { RALEIGH, PORTLAND: dullReference, ATLANTA }),
    ).toBe('PORTLAND');
  });

  test.each([
    ['DULUTH', 'concert'],
    ['SPOKANE', undefined],
  ])(
    'a tour poster that reads %s where the only reference reads DULUTH firmly matches %s',
    async (city, expectedWorkId) => {
      const concert = await printCaption(poster, 'DULUTH');

      expect(
        await identifyWork(await printCaption(poster, city), { concert }),
      ).toBe(expectedWorkId);
    },
  );

  test('crops to the sheet when the reference is a photo with a background', async () => {
    const reference = (await renderWallPhoto(poster, 2)).jpeg;

    const recognition = await recognizePhoto(
      (await renderWallPhoto(poster, 1)).jpeg,
      { artwork: reference },
    );

    expect(recognition.matches[0].confidence).toBeGreaterThan(MATCH_CONFIDENCE);
    expect(recognition.printingHints.aspectRatio).toBeCloseTo(2 / 3, 1);
  });
});

describe('by text', () => {
  test('identifies white lettering on a transparent PNG', async () => {
    expect(
      await identifyWork(await renderSvg(CIPHER_LETTERING).png().toBuffer()),
    ).toBe('cipher');
  });

  test('identifies a mirrored photo', async () => {
    const photo = await renderSvg(CIPHER_LETTERING)
      .flatten({ background: 'navy' })
      .flop()
      .jpeg()
      .toBuffer();

    expect(await identifyWork(photo)).toBe('cipher');
  });

  test.each([
    ['blurred', image => image.blur(9)],
    ['dark', image => image.linear(0.2, 0)],
  ])(
    'a %s photo with one legible word and no match is unreadable',
    async (photoProblem, degradeImage) => {
      const image = renderSvg(drawWhiteText('HARBOR', 800, 220)).flatten({
        background: 'navy',
      });

      expect(
        await recognizePhoto(await degradeImage(image).jpeg().toBuffer()),
      ).toMatchObject({ photoProblem, isUnreadable: true });
    },
  );
});
