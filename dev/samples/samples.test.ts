import { countDaysBetween, KINDS } from '@foldline/contract';
import sharp from 'sharp';
import {
  getSamplePoster,
  renderSamplePoster,
  renderWallPhoto,
  SAMPLE_DESIGNS,
  SAMPLE_POSTERS,
} from '.';
import { createSaleRows } from './sales';

const TODAY = '2027-01-08';
const SLUG = 'the-saucers-of-planet-vesper';

describe('sample posters', () => {
  test('cover every kind', () => {
    expect(new Set(SAMPLE_POSTERS.map(poster => poster.kind))).toEqual(
      new Set(KINDS),
    );
  });

  test.each(SAMPLE_DESIGNS.map(poster => poster.slug))(
    '%s renders as a 2:3 JPEG',
    async slug => {
      const metadata = await sharp(
        await renderSamplePoster(slug, 150),
      ).metadata();
      expect(metadata).toMatchObject({
        format: 'jpeg',
        width: 100,
        height: 150,
      });
    },
  );

  test('render deterministically', async () => {
    const first = await renderSamplePoster(SLUG, 150);
    const second = await renderSamplePoster(SLUG, 150);
    expect(first.equals(second)).toBe(true);
  });

  test('reject an unknown slug', async () => {
    await expect(renderSamplePoster('missing', 150)).rejects.toThrow(
      '"missing"',
    );
  });
});

describe('renderWallPhoto', () => {
  test('returns the corners of the poster in the photo', async () => {
    const bluePoster = await sharp({
      create: { width: 300, height: 200, channels: 3, background: 'blue' },
    })
      .png()
      .toBuffer();
    const { jpeg, width, height, corners } = await renderWallPhoto(
      bluePoster,
      1,
    );
    const pixels = await sharp(jpeg).raw().toBuffer();
    const isBlue = (x: number, y: number) => {
      const offset = (Math.round(y) * width + Math.round(x)) * 3;
      return pixels.readUInt8(offset + 2) - pixels.readUInt8(offset) > 80;
    };

    for (const { x, y } of corners) {
      const inwardX = 6 * Math.sign(width / 2 - x);
      const inwardY = 6 * Math.sign(height / 2 - y);
      expect(isBlue(x + inwardX, y + inwardY)).toBe(true);
      expect(isBlue(x - inwardX, y - inwardY)).toBe(false);
    }
  });
});

describe('createSaleRows', () => {
  const getSaleAges = (slug: string) =>
    createSaleRows(getSamplePoster(slug), TODAY).map(row =>
      countDaysBetween(row.sold_at, TODAY),
    );

  test('dates every sale within the three years up to today', () => {
    const ages = SAMPLE_POSTERS.flatMap(poster => getSaleAges(poster.slug));
    expect(Math.min(...ages)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...ages)).toBeLessThan(3 * 365);
  });

  test('gives a thin market few recent sales and several older ones', () => {
    const ages = getSaleAges('penthouse-follies-of-1934');
    expect(ages.filter(age => age <= 365)).toHaveLength(2);
    expect(ages.filter(age => age > 365)).toHaveLength(5);
  });
});
