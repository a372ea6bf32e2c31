import fc from 'fast-check';
import { AppliedEdit } from '../../server/src/db/models/AppliedEdit';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();
const POSTER_COUNT = 4;

const pickItem = (items, index) => items[index % items.length];
const pickCollection = (phone, index) =>
  pickItem(
    phone.records.collections.filter(({ isUnsorted }) => !isUnsorted),
    index,
  );

const STEPS = {
  /**
   * Appends a unique tag to the tags that this phone shows. An edit that
   * overwrote another without a conflict would remove that edit's tag.
   */
  async addTag(phone, index, stepNumber) {
    const { id, tags } = pickItem(phone.records.posters, index);
    await phone.editPoster(id, { tags: [...tags, `tag${stepNumber}`] });
  },
  async movePoster(phone, index) {
    const poster = pickItem(phone.records.posters, index);
    const collection = pickCollection(phone, index) ?? phone.records.unsorted;
    await phone.app.posters.movePosters([poster.id], collection.id);
  },
  /** Deletes at most one poster, so that the others keep their tags. */
  async deletePoster(phone) {
    const { posters } = phone.records;
    if (posters.length === POSTER_COUNT) {
      await phone.app.posters.deletePosters([posters[0].id]);
    }
  },
  async createCollection(phone, index) {
    const name = `Shelf ${index % 3}`;
    const isNameTaken = phone.records.collections.some(
      collection => collection.name === name,
    );
    if (!isNameTaken) await phone.app.collections.createCollection({ name });
  },
  async renameCollection(phone, index, stepNumber) {
    const collection = pickCollection(phone, index);
    if (!collection) return;
    await phone.app.collections.renameCollection(collection, {
      name: `Renamed ${stepNumber}`,
    });
  },
  async deleteCollection(phone, index) {
    const collection = pickCollection(phone, index);
    if (!collection) return;
    await phone.app.collections.deleteCollection(collection.id);
  },
  goOffline: phone => phone.goOffline(),
  goOnline: phone => phone.goOnline(),
  sendEdits: phone => phone.app.editQueue.sendEdits(),
  refetchRecords: phone => phone.app.serverData.refetchAll(),
  restartApp: phone => phone.restartApp(),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  name: fc.oneof(
    { arbitrary: fc.constant('addTag'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(STEPS)), weight: 3 },
  ),
  index: fc.nat(11),
});
const faultArbitrary = fc.constantFrom(
  undefined,
  undefined,
  { type: 'dropRequest' },
  { type: 'dropResponse' },
);

function expectEqualToServer(phone, { posters, collections }) {
  expect(phone.records.posters).toEqual(posters);
  const visibleCollections = collections.filter(
    ({ isUnsorted, posterCount }) => !isUnsorted || posterCount > 0,
  );
  expect(phone.records.collections).toHaveLength(visibleCollections.length);
  for (const collection of visibleCollections) {
    expect(phone.records.collections).toContainEqual(
      expect.objectContaining(collection),
    );
  }
}

async function isApplied(edit, allEdits, { posters, collections }) {
  const target = [...posters, ...collections].find(
    ({ id }) => id === edit.targetId,
  );
  if (edit.type === 'deletePoster' || edit.type === 'deleteCollection') {
    return target === undefined;
  }
  if (edit.type === 'createCollection') {
    return (
      target !== undefined ||
      allEdits.some(
        ({ type, targetId }) =>
          type === 'deleteCollection' && targetId === edit.targetId,
      )
    );
  }
  const addedTag = edit.changes?.tags?.at(-1);
  if (target && addedTag) return target.tags.includes(addedTag);
  return (await AppliedEdit.count({ where: { editId: edit.id } })) === 1;
}

async function runScenario(steps, faults) {
  const { phone, user } = await fixture.createSignedInPhone(
    Array(POSTER_COUNT).fill({}),
  );
  const phones = [phone, await fixture.createPhone()];
  await phones[1].signIn(user.email);
  const editsById = new Map();
  const remainingFaults = [...faults];
  phones.forEach(({ proxy }) =>
    proxy.setFaultSelector(() => remainingFaults.shift()),
  );

  for (const [stepNumber, { phoneIndex, name, index }] of steps.entries()) {
    await STEPS[name](phones[phoneIndex], index, stepNumber);
    for (const edit of phones[phoneIndex].app.editQueue.getQueuedEdits()) {
      editsById.set(edit.id, edit);
    }
  }
  phones.forEach(({ proxy }) => proxy.clearFaults());
  await Promise.all(phones.map(phone => phone.syncEdits()));
  await Promise.all(phones.map(phone => phone.app.serverData.refetchAll()));

  const { posters } = await user.requestOk('GET', '/posters');
  const serverState = { posters, collections: await user.listCollections() };
  phones.forEach(phone => expectEqualToServer(phone, serverState));
  const allEdits = [...editsById.values()];
  const reportedIds = phones
    .flatMap(phone => phone.rejectedEdits)
    .flatMap(({ editIds }) => editIds);
  for (const edit of allEdits.filter(({ id }) => !reportedIds.includes(id))) {
    expect({
      edit,
      isApplied: await isApplied(edit, allEdits, serverState),
    }).toEqual({ edit, isApplied: true });
  }
}

test('two phones with random edits and dropped connections end equal to the server, with every edit applied or reported', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 50, size: 'max' }),
      fc.array(faultArbitrary, { minLength: 40, maxLength: 120, size: 'max' }),
      runScenario,
    ),
    { seed: 20270108, numRuns: 6, endOnFailure: true },
  );
}, 120_000);
