import sharp from 'sharp';
import { decodeImage } from './image';
import { buildPictureIndex, extractReference, matchPicture } from './picture';

/**
 * Matches an image of noise with itself. V8 optimizes the numeric code on its
 * first use, which would otherwise double the time of a thread's first scan.
 */
export async function warmUpMatching(): Promise<void> {
  const bytes = await sharp({
    create: {
      width: 160,
      height: 120,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  })
    .jpeg()
    .toBuffer();
  const references = [
    { id: 1, workId: '', ...(await extractReference(bytes)) },
  ];
  await matchPicture(await decodeImage(bytes), {
    pictureIndex: await buildPictureIndex(references.length, () => references),
    loadReferences: async () => references,
  });
}
