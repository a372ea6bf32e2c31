import sharp from 'sharp';
import { encodeJpeg } from '../../server/src/recognition/image';
import { importCatalog } from '../../server/src/services/catalog/importCatalog';
import { createRecognizer } from '../../server/src/services/recognition';
import { createTestDatabase } from '../server/database';
import { createImportFiles } from '../server/importFiles';
import { WallScene } from './WallScene';

jest.setTimeout(120_000);

let database;
let files;
let recognizer;
let scene;

beforeAll(async () => {
  database = await createTestDatabase('condition');
  scene = await WallScene.create();
  files = createImportFiles();
  files.writeFile('poster.jpg', scene.referenceJpeg);
  await importCatalog(
    files.writeCsv(
      'title,kind,year,image',
      'Mount Tamarel,art,1938,poster.jpg',
    ),
  );
  recognizer = await createRecognizer({ threadCount: 1 });
});

afterAll(async () => {
  await recognizer?.close();
  await database.drop();
  files.removeAll();
});

test('grades a matched poster against its stored reference', async () => {
  const { x, y } = scene.getPhotoPoint(0.2, 0.2);
  const stained = await scene.drawSvg(
    `<circle cx="${x}" cy="${y}" r="25" fill="#704000" opacity="0.4"/>`,
  );

  const { condition } = await recognizer.recognize(await encodeJpeg(stained));

  expect(condition).toEqual({
    grade: 'C7',
    findings: [{ type: 'stain', description: 'A stain near the top left' }],
  });
});

test.each([
  { sigma: 2, isUnreadable: false },
  { sigma: 20, isUnreadable: true },
])(
  'a blur of sigma $sigma gives isUnreadable = $isUnreadable',
  async ({ sigma, isUnreadable }) => {
    const blurred = await sharp(await encodeJpeg(scene.photo))
      .blur(sigma)
      .toBuffer();

    expect(await recognizer.recognize(blurred)).toMatchObject({
      photoProblem: 'blurred',
      isUnreadable,
    });
  },
);
