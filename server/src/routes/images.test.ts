import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { MAX_IMAGE_BYTES } from '@foldline/contract';
import sharp from 'sharp';
import { expectError } from '../../../test/server/expectError';
import { waitForScanJobs } from '../../../test/server/jobs';
import {
  createImageForm,
  createJpeg,
  createSolidImage,
} from '../../../test/server/photos';
import { runInParallel } from '../../../test/server/runInParallel';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { RELAXED_RATE_LIMITS } from '../../../test/server/testServer';
import type { TestUser } from '../../../test/server/TestUser';
import { Image } from '../db/models/Image';
import { removeExpiredData } from '../services/cleanUp';

const server = setUpTestServer({
  rateLimits: {
    ...RELAXED_RATE_LIMITS,
    LIMIT_UPLOADS_PER_USER: 3,
    LIMIT_SCANS_PER_USER: 3,
  },
});

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

const postImage = (bytes: Uint8Array, fieldName?: string) =>
  user.request('POST', '/images', createImageForm(bytes, fieldName));
const readMetadata = async (path: string) =>
  sharp(await user.requestOk<Buffer>('GET', path)).metadata();

async function createJpegWithDeclaredSize(width: number, height: number) {
  const jpeg = await createJpeg();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(width, frameHeaderOffset + 7);
  return jpeg;
}

const createPaddedJpeg = async (byteCount: number) =>
  Buffer.concat([await createJpeg()], byteCount);

describe('an upload', () => {
  test('is turned upright and loses its metadata', async () => {
    const photo = await createSolidImage(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer();
    const metadata = await readMetadata(
      `/images/${await user.uploadImage(photo)}`,
    );
    expect(metadata).toMatchObject({ width: 40, height: 60 });
    expect(metadata.exif).toBeUndefined();
  });

  test('is limited to 2048 pixels and gets a thumbnail', async () => {
    const imageKey = await user.uploadImage(await createJpeg(1100, 2200));
    expect(await readMetadata(`/images/${imageKey}`)).toMatchObject({
      width: 1024,
      height: 2048,
    });
    expect(
      await readMetadata(`/images/${imageKey}?size=thumbnail`),
    ).toMatchObject({ width: 576, height: 1152 });
  });

  test('is read by content, not by its declared type', async () => {
    const imageKey = await user.uploadImage(
      await createSolidImage().png().toBuffer(),
    );
    expect(await readMetadata(`/images/${imageKey}`)).toMatchObject({
      format: 'jpeg',
    });
  });

  test('may have exactly 12 MB', async () => {
    expect(
      (await postImage(await createPaddedJpeg(MAX_IMAGE_BYTES))).status,
    ).toBe(200);
  });

  test.each([
    [
      'text',
      async () => Buffer.from('title,year'),
      'invalid_image',
      'not a JPEG',
    ],
    ['empty', async () => Buffer.alloc(0), 'invalid_image', 'not a JPEG'],
    [
      'truncated',
      async () => (await createJpeg(400, 600)).subarray(0, 700),
      'invalid_image',
      'cut short',
    ],
    [
      'one byte too large',
      () => createPaddedJpeg(MAX_IMAGE_BYTES + 1),
      'too_large',
      '12 MB',
    ],
    [
      'declared as too large',
      () => createPaddedJpeg(MAX_IMAGE_BYTES + 2 ** 20),
      'too_large',
      '12 MB',
    ],
    [
      'over 64 megapixels',
      () => createJpegWithDeclaredSize(30_000, 30_000),
      'too_large',
      '64 megapixels',
    ],
  ] as const)(
    'that is %s is refused with the cause',
    async (_name, createBytes, code, cause) => {
      const reply = await postImage(await createBytes());
      expectError(reply, code);
      expect(reply.body.error.message).toContain(cause);
      expect(await Image.count({ where: { userId: user.id } })).toBe(0);
    },
  );

  test('that is too large gets 413 after a full write with "Connection: close"', async () => {
    const body = Buffer.alloc(13 * 2 ** 20);
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);
    const headerLines = [
      'POST /images HTTP/1.1',
      `Host: ${hostname}`,
      `Authorization: ${user.headers.Authorization}`,
      'Connection: close',
      'Content-Type: multipart/form-data; boundary=photo',
      `Content-Length: ${body.length}`,
    ];

    socket.write(`${headerLines.join('\r\n')}\r\n\r\n`);
    await promisify(socket.write.bind(socket))(body);

    expect(await text(socket)).toMatch(/^HTTP\/1.1 413 .*"too_large"/s);
  });

  test('must use the field "image"', async () => {
    const reply = await postImage(await createJpeg(), 'file');
    expect(reply.body.error.fields).toEqual({ image: 'Attach one photo' });
  });

  test('is refused above the hourly limit', async () => {
    await runInParallel(3, () => user.uploadImage());
    expectError(await postImage(await createJpeg()), 'rate_limited');
  });

  test('cannot be scanned more often than the hourly limit', async () => {
    const imageKey = await user.uploadImage();
    const replies = await runInParallel(4, () =>
      user.request('POST', '/scans', { id: randomUUID(), imageKey }),
    );
    await waitForScanJobs();
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 200, 200, 429,
    ]);
  });

  test.each(['ENOSPC', 'EROFS'])('can be repeated after %s', async code => {
    server.mediaStore.failure = Object.assign(new Error(code), { code });
    expectError(await postImage(await createJpeg()), 'unavailable');
    server.mediaStore.failure = null;
    expect((await postImage(await createJpeg())).status).toBe(200);
  });
});

describe('the clean-up', () => {
  async function cleanUpAfter(hours: number) {
    server.clock.advance({ hours });
    await removeExpiredData(server);
  }

  test('removes an unreferenced image after a day, and not before', async () => {
    const imageKey = await user.uploadImage();
    await cleanUpAfter(23);
    expect(server.mediaStore.hasImage(imageKey)).toBe(true);
    await cleanUpAfter(1);
    expect(server.mediaStore.hasImage(imageKey)).toBe(false);
  });

  test('removes the images of a discarded scan and a deleted poster', async () => {
    const scan = await user.runScan();
    const poster = await user.createPoster();
    await user.requestOk('DELETE', `/scans/${scan.id}`);
    await user.requestOk('DELETE', `/posters/${poster.id}`);
    await cleanUpAfter(24);
    expect(
      [scan, poster].filter(record =>
        server.mediaStore.hasImage(record.imageKey),
      ),
    ).toEqual([]);
  });

  test("keeps a poster's images and a failed scan's photo", async () => {
    server.recognizer.queuedResults.push(
      { straightenedJpeg: await createJpeg() },
      new Error('Out of memory'),
    );
    const poster = await user.createPoster();
    const failedScan = await user.runScan();
    await cleanUpAfter(48);
    const imageKeys = [
      poster.imageKey,
      poster.displayImageKey,
      failedScan.imageKey,
    ];
    expect(imageKeys.filter(key => server.mediaStore.hasImage(key))).toEqual(
      imageKeys,
    );
  });
});
