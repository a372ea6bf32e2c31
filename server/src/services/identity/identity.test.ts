import { randomUUID } from 'node:crypto';
import {
  createImportFiles,
  SALES_HEADER,
} from '../../../../test/server/importFiles';
import { FOUR_SALES, insertWork } from '../../../../test/server/market';
import { createMatch } from '../../../../test/server/ScriptedRecognizer';
import { NOW } from '../../../../test/valuation/fixtures';
import {
  fetchValuation,
  getDate,
  setUpValuationServer,
} from '../../../../test/valuation/setUpValuationServer';
import { Work } from '../../db/models/Work';
import { importCatalog } from '../catalog/importCatalog';
import { runImportTransaction } from '../catalog/importTransaction';
import { importSales } from '../sales/importSales';
import { removeUnusedIdentities } from './printingReferences';

const TITLE = 'Harbor of Glass';
const RERELEASE = { year: 1982, edition: 'Re-release' };

const { server, addSales } = setUpValuationServer();
const files = createImportFiles();
afterAll(files.removeAll);

let user;
beforeEach(async () => {
  user = await server.signIn();
});

function createSales(prices, labels = {}) {
  return prices.map(dollars => ({ priceCents: dollars * 100, ...labels }));
}

function scanWork(work) {
  server.recognizer.queuedResults.push({ matches: [createMatch(work)] });
  return user.runScan();
}

function findPrintingId({ printings }, type) {
  return printings.find(printing => printing.type === type).id;
}

/** Imports three sales at $500 from `title,year,edition,size`. */
function importThreeSales(fields) {
  const [title, ...facts] = fields.split(',');
  const rows = [1, 2, 3].map(() =>
    [
      'Lantern Row',
      randomUUID(),
      title,
      500,
      getDate(-5),
      'C8',
      ...facts,
    ].join(),
  );
  return importSales(
    files.writeCsv(`${SALES_HEADER},condition,year,edition,size`, ...rows),
    { now: NOW },
  );
}

describe('a scan', () => {
  test('of a film with no size is valued from one sheets alone', async () => {
    const work = await insertWork({ title: TITLE });
    await addSales([
      ...createSales([600, 700, 800], { sizeLabel: 'One sheet' }),
      ...createSales([30, 35, 40, 45], { sizeLabel: 'Lobby card' }),
    ]);
    expect((await scanWork(work)).estimate.fairCents).toBe(700_00);
  });

  test('is not a re-release because re-releases sell most', async () => {
    const work = await insertWork({ title: TITLE });
    await addSales(createSales([50, 60, 70], RERELEASE));
    expect(await scanWork(work)).toMatchObject({
      identity: { year: 1975, edition: null },
      isPrintingConfirmed: false,
    });
  });

  test('of an original worth $10,000 is presumed a reproduction', async () => {
    const work = await insertWork({ title: TITLE });
    await addSales(createSales([10_000, 10_000, 10_000]));
    expect((await scanWork(work)).identity.edition).toBe('Reproduction');
  });

  test('keeps its chosen printing when its title is submitted unchanged', async () => {
    const { id, valuation } = await scanWork(
      await insertWork({ title: TITLE }),
    );
    const { identity } = await user.editScan(id, {
      printingId: findPrintingId(valuation, 'reproduction'),
    });
    const { title, year, kind } = identity;
    const scan = await user.editScan(id, { manual: { title, year, kind } });
    expect(scan.identity.edition).toBe('Reproduction');
  });

  test('is saved with its unconfirmed printing and assumed grade', async () => {
    server.recognizer.defaultResult = {
      matches: [createMatch(await insertWork({ title: TITLE }))],
      condition: { grade: null, findings: [] },
    };
    expect(await user.saveScan((await user.runScan()).id)).toMatchObject({
      isPrintingConfirmed: false,
      gradeSource: 'assumed',
    });
  });
});

describe('a typed entry', () => {
  test('of a valuable work stays an unconfirmed original', async () => {
    await addSales(createSales([10_000, 10_000, 10_000]));
    expect(await user.createPoster()).toMatchObject({
      printingType: 'original',
      isPrintingConfirmed: false,
    });
  });

  test('with the year of a re-release gets that value', async () => {
    await addSales([...FOUR_SALES, ...createSales([50, 60, 70], RERELEASE)]);
    expect(await user.createPoster({ year: 1982 })).toMatchObject({
      edition: 'Re-release',
      currentValueCents: 60_00,
    });
  });

  test.each(['US one sheet', 'Original, linen-backed', 'Signed'])(
    'with the edition %p keeps the text and the comps',
    async edition => {
      await addSales(FOUR_SALES);
      expect(await user.createPoster({ edition })).toMatchObject({
        edition,
        estimate: { fairCents: 250_00, compCount: 4 },
      });
    },
  );

  test('with the year in its title finds the work of that year', async () => {
    await insertWork({ title: TITLE, year: 1933 });
    const remake = await insertWork({ title: TITLE, year: 1976 });
    const manual = { title: `${TITLE} (1976)` };
    expect((await user.addPoster({ manual })).workId).toBe(remake.id);
  });

  test('of "Original?" leaves the printing unconfirmed', async () => {
    const manual = { title: TITLE, edition: 'Original?' };
    expect((await user.addPoster({ manual })).isPrintingConfirmed).toBe(false);
  });

  test('of a play does not move to the film that a later catalog lists', async () => {
    const poster = await user.addPoster({
      manual: { title: TITLE, kind: 'other' },
    });
    await importCatalog(
      files.writeCsv('title,kind,year', `${TITLE},movie,1975`),
      { now: NOW },
    );
    expect((await user.getPoster(poster.id)).workId).toBe(poster.workId);
  });

  test('of a print with its year has the undated sales as comps', async () => {
    await importThreeSales('Blue Heron');
    const poster = await user.createPoster({
      title: 'Blue Heron',
      kind: 'art',
      year: 2008,
    });
    expect(await fetchValuation(user, poster)).toMatchObject({
      compCount: 3,
      exclusions: [],
    });
  });

  test.each([
    '1975,R82,27x41',
    '1982,,Insert',
    '1975,Kraft paper,',
    ',Reprint,24x36',
  ])(
    'and a file resolve %p to one printing, whichever comes first',
    async facts => {
      await insertWork({ title: TITLE });
      const [year, edition, sizeLabel] = facts.split(',');
      const entry = { year: Number(year) || null, edition, sizeLabel };
      const earlier = await user.createPoster(entry);
      await importThreeSales(`${TITLE},${facts}`);
      const posters = [
        await user.getPoster(earlier.id),
        await user.createPoster(entry),
      ];
      expect(posters.map(poster => poster.estimate.compCount)).toEqual([3, 3]);
    },
  );

  test('of a different film stays apart from a re-release of its year', async () => {
    await addSales([...FOUR_SALES, ...createSales([50], RERELEASE)]);
    const { id, workId } = await user.createPoster({
      year: 1982,
      isDifferentWork: true,
    });
    await addSales(FOUR_SALES);
    expect((await user.getPoster(id)).workId).toBe(workId);
  });

  test('moves to the work that a later catalog lists', async () => {
    const { id } = await user.createPoster();
    await importCatalog(
      files.writeCsv('title,kind,year,rarity', `${TITLE},movie,1975,rare`),
      { now: NOW },
    );
    expect(await user.getPoster(id)).toMatchObject({
      rarity: 'rare',
      isRarityEstimated: false,
    });
  });
});

describe('what only one user typed', () => {
  test('is not suggested to another', async () => {
    await user.createPoster();
    const other = await server.signIn();
    expect(
      await other.requestOk('GET', '/catalog/works?query=Harbor'),
    ).toMatchObject({ works: [] });
  });

  test('is not among another’s printings', async () => {
    await insertWork({ title: TITLE });
    await user.createPoster({ edition: 'Grandmother’s' });
    const other = await server.signIn();
    const valuation = await fetchValuation(other, await other.createPoster());
    expect(JSON.stringify(valuation)).not.toMatch(/grandmother/i);
  });

  test('is removed once no record uses it', async () => {
    const { id } = await user.runScan();
    await user.editScan(id, { manual: { title: 'Harbour of Glas' } });
    await user.editScan(id, { manual: { title: TITLE } });
    await runImportTransaction(removeUnusedIdentities);
    expect(await Work.findAll({ raw: true })).toMatchObject([{ title: TITLE }]);
  });
});

describe('editing a poster', () => {
  test('to the year of a remake takes the remake’s cast', async () => {
    await insertWork({ title: TITLE, credits: ['Mara Voss'] });
    await insertWork({ title: TITLE, year: 2005, credits: ['Ilya Brandt'] });
    const poster = await user.editPoster(await user.createPoster(), {
      year: 2005,
    });
    expect(poster.credits).toEqual(['Ilya Brandt']);
  });

  test('to a later year and back gives the original again', async () => {
    await addSales(FOUR_SALES);
    const rerelease = await user.editPoster(await user.createPoster(), {
      year: 1982,
    });
    expect(await user.editPoster(rerelease, { year: 1975 })).toMatchObject({
      edition: null,
      currentValueCents: 250_00,
    });
  });

  test('to another printing and back restores the typed text', async () => {
    const typed = { edition: 'Original, linen-backed', sizeLabel: '26¾ x 40½' };
    const poster = await user.createPoster(typed);
    const printingId = findPrintingId(
      await fetchValuation(user, poster),
      'reproduction',
    );
    const switched = await user.editPoster(poster, { printingId });
    expect(
      await user.editPoster(switched, { printingId: poster.printingId }),
    ).toMatchObject(typed);
  });

  test('to another printing keeps the details of the copy', async () => {
    const poster = await user.createPoster({ edition: 'Signed, on linen' });
    const printingId = findPrintingId(
      await fetchValuation(user, poster),
      'reproduction',
    );
    expect(await user.editPoster(poster, { printingId })).toMatchObject({
      printingType: 'reproduction',
      isSigned: true,
      backing: 'linen',
    });
  });

  test('so that its edition no longer says "Signed" clears the signature', async () => {
    const poster = await user.createPoster({ edition: 'Signed' });
    expect((await user.editPoster(poster, { edition: null })).isSigned).toBe(
      false,
    );
  });

  test('to another grade records that the user graded it', async () => {
    const poster = await user.editPoster(await user.createPoster(), {
      conditionGrade: 'C5',
    });
    expect(poster.gradeSource).toBe('user');
  });
});
