// Regenerates the sign-in screen's images:
// node --require tsx/cjs dev/samples/writeWelcomeImages.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderSamplePoster } from './renderSamplePoster';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../app/assets/images');
const LONG_EDGE = 720;
const SLUGS_BY_FILE_NAME = {
  'welcome-left.jpg': 'the-marmalade-telescope',
  'welcome-center.jpg': 'the-cat-of-lantern-street',
  'welcome-right.jpg': 'mount-tamarel-national-park',
};

async function writeWelcomeImages() {
  for (const [fileName, slug] of Object.entries(SLUGS_BY_FILE_NAME)) {
    await writeFile(
      path.join(OUTPUT_DIRECTORY, fileName),
      await renderSamplePoster(slug, LONG_EDGE),
    );
  }
}

void writeWelcomeImages();
