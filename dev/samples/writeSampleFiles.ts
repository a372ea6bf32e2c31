import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { IsoDate } from '@foldline/contract';
import { stringify } from 'csv-stringify/sync';
import { renderWallPhoto } from './photo/renderWallPhoto';
import { SAMPLE_DESIGNS, SAMPLE_POSTERS } from './posters';
import { renderSamplePoster } from './renderSamplePoster';
import { createSaleRows } from './sales';
import type { SamplePoster } from './types';

const REFERENCE_LONG_EDGE = 1200;

function createCatalogRows(poster: SamplePoster) {
  const hasImage = poster.catalogEntry === 'with_image';
  return poster.printings.map((printing, index) => ({
    title: poster.title,
    kind: poster.kind,
    year: printing.year,
    edition: printing.edition,
    size: printing.size,
    rarity: printing.rarity,
    credits: poster.credits.join('; '),
    image: hasImage && index === 0 ? `references/${poster.slug}.jpg` : '',
    how_to_tell: printing.howToTell,
  }));
}

/**
 * Writes references/SLUG.jpg, photos/SLUG.jpg, catalog.csv and sales.csv under
 * `outputDirectory`, and returns their paths. Sales end at `today`.
 */
export async function writeSampleFiles(
  outputDirectory: string,
  today: IsoDate,
) {
  const referenceDirectory = path.join(outputDirectory, 'references');
  const photoDirectory = path.join(outputDirectory, 'photos');
  const catalogFile = path.join(outputDirectory, 'catalog.csv');
  const salesFile = path.join(outputDirectory, 'sales.csv');
  await mkdir(referenceDirectory, { recursive: true });
  await mkdir(photoDirectory, { recursive: true });

  await Promise.all(
    SAMPLE_DESIGNS.map(async ({ slug }) => {
      const reference = await renderSamplePoster(slug, REFERENCE_LONG_EDGE);
      const photo = await renderWallPhoto(reference, slug);
      await writeFile(path.join(referenceDirectory, `${slug}.jpg`), reference);
      await writeFile(path.join(photoDirectory, `${slug}.jpg`), photo.jpeg);
    }),
  );

  const catalogPosters = SAMPLE_POSTERS.filter(
    poster => poster.catalogEntry !== 'absent',
  );
  const catalogRows = catalogPosters.flatMap(createCatalogRows);
  const saleRows = catalogPosters.flatMap(poster =>
    createSaleRows(poster, today),
  );
  await writeFile(catalogFile, stringify(catalogRows, { header: true }));
  await writeFile(salesFile, stringify(saleRows, { header: true }));
  return { catalogFile, salesFile, referenceDirectory, photoDirectory };
}
