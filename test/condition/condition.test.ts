import { openPixels, readPixels } from '../../server/src/recognition/image';
import { mapQuad } from '../../server/src/recognition/sheet/quad';
import { DAMAGE_EFFECTS } from './damage';
import { addFactoryFolds, addGlare, addShadow } from './harmlessEffects';
import {
  ASSUMED,
  NO_REFERENCE,
  NOTHING_FOUND,
  scaleQuad,
  WallScene,
} from './WallScene';

let scene;

beforeAll(async () => {
  scene = await WallScene.create();
});

function listFindingTypes({ condition }) {
  return condition.findings.map(({ type }) => type);
}

function drawWhiteLine(sheetPoints, width) {
  const points = sheetPoints
    .map(([x, y]) => scene.getPhotoPoint(x, y))
    .map(({ x, y }) => `${x},${y}`);
  return scene.drawSvg(
    `<polyline points="${points.join(' ')}" fill="none" stroke="#e8e4dc" stroke-width="${width}"/>`,
  );
}

describe.each([
  ['with', {}, 'C8'],
  ['without', NO_REFERENCE, null],
])('broken paper %s a reference', (_, overrides, cleanGrade) => {
  test('finds a crease', async () => {
    const creased = await drawWhiteLine(
      [
        [0.2, 0.72],
        [0.8, 0.45],
      ],
      1.2,
    );
    const { condition } = await scene.inspectImage(creased, overrides);
    expect(condition.findings).toEqual([
      { type: 'crease', description: 'A long crease near the center' },
    ]);
  });

  test('finds a tear', async () => {
    const zigzag = Array.from({ length: 8 }, (_, step) => [
      0.05 * step,
      0.62 - 0.02 * step + 0.012 * (step % 2),
    ]);
    const torn = await drawWhiteLine(zigzag, 2);
    const { condition } = await scene.inspectImage(torn, overrides);
    expect(condition.findings).toEqual([
      { type: 'tear', description: 'A long tear from the left edge' },
    ]);
  });

  test('finds a missing corner', async () => {
    const inspection = await scene.inspectWithEffects(
      [DAMAGE_EFFECTS.missing_corner],
      overrides,
    );
    expect(listFindingTypes(inspection)).toEqual(['missing_corner']);
  });

  test('reports factory folds without lowering the grade', async () => {
    const { condition } = await scene.inspectWithEffects(
      [addFactoryFolds],
      overrides,
    );
    expect(condition).toMatchObject({
      grade: cleanGrade,
      findings: [{ type: 'factory_fold' }],
    });
  });
});

describe('with a reference', () => {
  test('a clean sheet is C8', async () => {
    expect(await scene.inspectImage(scene.photo)).toEqual({
      condition: { grade: 'C8', findings: [] },
      photoProblem: null,
      isUnreadable: false,
    });
  });

  test('finds fading', async () => {
    const faded = await readPixels(
      openPixels(scene.photo).modulate({ saturation: 0.3 }),
    );
    expect(listFindingTypes(await scene.inspectImage(faded))).toEqual([
      'fading',
    ]);
  });

  test('finds a stain', async () => {
    const { x, y } = scene.getPhotoPoint(0.8, 0.2);
    const stained = await scene.drawSvg(
      `<circle cx="${x}" cy="${y}" r="28" fill="#704000" opacity="0.4"/>`,
    );
    expect((await scene.inspectImage(stained)).condition.findings).toEqual([
      { type: 'stain', description: 'A stain near the top right' },
    ]);
  });

  test('heavy damage lowers the grade by two or more', async () => {
    const { stain, tear, crease } = DAMAGE_EFFECTS;
    const { condition } = await scene.inspectWithEffects([
      stain,
      stain,
      tear,
      tear,
      crease,
      crease,
    ]);
    expect(condition.grade).toMatch(/^C[3-6]$/);
  });

  test.each([
    ['glare', addGlare],
    ['a shadow', addShadow],
  ])('%s is not damage', async (_, effect) => {
    expect(listFindingTypes(await scene.inspectWithEffects([effect]))).toEqual(
      [],
    );
  });

  test('dim, warm light is not damage', async () => {
    const tinted = await readPixels(
      openPixels(scene.photo).linear([0.7, 0.6, 0.4], [20, 20, 20]),
    );
    expect((await scene.inspectImage(tinted)).condition).toEqual({
      grade: 'C8',
      findings: [],
    });
  });

  test('a thumb on the edge is not damage', async () => {
    const { x, y } = scene.getPhotoPoint(0, 0.25);
    const held = await scene.drawSvg(
      `<ellipse cx="${x}" cy="${y}" rx="65" ry="22" fill="#a06a40"/>`,
    );
    expect(listFindingTypes(await scene.inspectImage(held))).toEqual([]);
  });

  test('an outline that is two pixels off is not damage', async () => {
    const shifted = mapQuad(scene.sheet, ({ x, y }) => ({
      x: x + 2,
      y: y - 2,
    }));
    expect(
      listFindingTypes(
        await scene.inspectImage(scene.photo, { sheet: shifted }),
      ),
    ).toEqual([]);
  });

  test('the grade is assumed when half of the sheet is out of frame', async () => {
    const topHalf = await readPixels(
      openPixels(scene.photo).extract({
        left: 0,
        top: 0,
        width: scene.photo.width,
        height: scene.photo.height / 2,
      }),
    );
    expect((await scene.inspectImage(topHalf)).condition).toEqual(ASSUMED);
  });

  test('the grade is assumed when the sheet has too few pixels', async () => {
    const small = await readPixels(
      openPixels(scene.photo).resize(scene.photo.width / 2),
    );
    expect(
      (await scene.inspectImage(small, { sheet: scaleQuad(scene.sheet, 0.5) }))
        .condition,
    ).toEqual(ASSUMED);
  });
});

describe('without a reference', () => {
  test('a clean sheet keeps the assumed grade', async () => {
    expect(
      (await scene.inspectImage(scene.photo, NO_REFERENCE)).condition,
    ).toEqual(ASSUMED);
  });

  test('a long crease lowers the grade from C6', async () => {
    const creased = await drawWhiteLine(
      [
        [0.2, 0.72],
        [0.8, 0.45],
      ],
      1.2,
    );
    const { condition } = await scene.inspectImage(creased, NO_REFERENCE);
    expect(condition.grade).toBe('C5');
  });

  test('the grade is assumed when no outline was found', async () => {
    expect(
      (await scene.inspectImage(scene.photo, NOTHING_FOUND)).condition,
    ).toEqual(ASSUMED);
  });
});
