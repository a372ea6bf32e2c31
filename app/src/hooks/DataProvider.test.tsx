import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createPoster } from '../../../test/app/support/builders';
import { createCachedDevice } from '../../../test/app/support/cachedDevice';
import { getPhotoSource } from '../services/images';
import { DataProvider } from './DataProvider';
import { useAccount } from './useAccount';
import { useFullPhoto, useThumbnailUri } from './useImages';
import { useEditPoster, usePoster } from './usePosters';
import { useRecords } from './useRecords';
import { useScansToReview, useStartScan } from './useScans';
import { useSession, useUnsentWork } from './useSession';
import { usePosterValuation } from './useValuation';

// react-query's garbage collection timers would otherwise keep Jest running.
jest.useFakeTimers();

function SignedIn({ children }) {
  return useSession().status === 'signedIn' ? children : null;
}

async function renderSignedInHook(useHook, device) {
  const { result } = renderHook(() => ({ value: useHook() }), {
    wrapper: ({ children }) => (
      <DataProvider services={device}>
        <SignedIn>{children}</SignedIn>
      </DataProvider>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return () => result.current.value;
}

function runMutation(mutation, input) {
  return act(async () => {
    await mutation.mutateAsync(input);
    await jest.advanceTimersByTimeAsync(0);
  });
}

test('cached records and their totals are available without loading', async () => {
  const posters = [120_00, 80_00, null].map(currentValueCents =>
    createPoster({ currentValueCents }),
  );

  const getRecords = await renderSignedInHook(
    useRecords,
    await createCachedDevice({ posters }),
  );

  expect(getRecords()).toMatchObject({
    isLoading: false,
    error: null,
    data: { totals: { totalCents: 200_00, unvaluedCount: 1 } },
  });
});

test('an edit replaces only the edited poster', async () => {
  const posters = [createPoster(), createPoster()];
  const device = await createCachedDevice({ posters });
  const getResult = await renderSignedInHook(
    () => ({
      edit: useEditPoster(),
      edited: usePoster(posters[0].id).data,
      other: usePoster(posters[1].id).data,
    }),
    device,
  );
  const { other } = getResult();

  await runMutation(getResult().edit, {
    original: posters[0],
    values: { notes: 'Framed' },
  });

  expect(getResult().edited).toMatchObject({
    notes: 'Framed',
    isPending: true,
  });
  expect(getResult().other).toBe(other);
});

test.each([
  [{ conditionGrade: 'C3' }, true],
  [{ notes: 'Framed' }, undefined],
])(
  'with the edit %j queued, isValueOutdated is %s',
  async (values, expected) => {
    const original = createPoster();
    const getResult = await renderSignedInHook(
      () => ({ edit: useEditPoster(), poster: usePoster(original.id).data }),
      await createCachedDevice({ posters: [original] }),
    );

    await runMutation(getResult().edit, { original, values });

    expect(getResult().poster.isValueOutdated).toBe(expected);
  },
);

test('an offline scan is listed and counts as unsent work', async () => {
  const getResult = await renderSignedInHook(
    () => ({
      start: useStartScan(),
      scans: useScansToReview(),
      unsent: useUnsentWork(),
    }),
    await createCachedDevice(),
  );

  await runMutation(getResult().start, 'file:///photo.jpg');

  expect(getResult().scans).toMatchObject([
    { stage: 'offline', photoUri: 'file:///photo.jpg' },
  ]);
  expect(getResult().unsent).toMatchObject({ photoCount: 1 });
});

test('a read that needs the server fails at once while offline', async () => {
  const getValuation = await renderSignedInHook(
    () => usePosterValuation('id'),
    await createCachedDevice(),
  );

  await waitFor(() =>
    expect(getValuation()).toMatchObject({
      isLoading: false,
      error: { code: 'offline' },
    }),
  );
});

test.each([
  ['2026-12-31T23:50:00.000Z', 0, '2027-01-01T00:00:00.000Z'],
  ['2027-01-01T00:00:00.000Z', 5, '2027-02-01T00:00:00.000Z'],
])(
  'offline at %s, a December count of five leaves %i scans',
  async (now, scansLeft, scansResetAt) => {
    jest.setSystemTime(new Date(now));
    const account = {
      scansThisMonth: 5,
      scanMonth: '2026-12',
      scansResetAt: '2027-01-01T00:00:00.000Z',
    };

    const getAccount = await renderSignedInHook(
      useAccount,
      await createCachedDevice({ account }),
    );

    expect(getAccount()).toMatchObject({
      scansLeft,
      account: { scansResetAt },
    });
  },
);

function useFullPhotoUri(imageKey) {
  return useFullPhoto(imageKey).data;
}

test.each([
  ['thumbnail', useThumbnailUri],
  ['full', useFullPhotoUri],
])(
  'the first render of a %s image shows the cached thumbnail',
  async (_size, useUri) => {
    const poster = createPoster();
    const device = await createCachedDevice({ posters: [poster] });
    const { fileName } = getPhotoSource(poster.displayImageKey, 'thumbnail');
    device.imageLoader.imagesByUser.set(
      poster.userId,
      new Map([[fileName, 'file:///thumbnail.jpg']]),
    );
    const renderedUris = [];

    await renderSignedInHook(
      () => renderedUris.push(useUri(poster.displayImageKey)),
      device,
    );

    expect(renderedUris[0]).toBe('file:///thumbnail.jpg');
  },
);
