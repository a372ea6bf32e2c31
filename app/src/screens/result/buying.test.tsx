import {
  createPoster,
  createScan,
  createWantedPoster,
  createWork,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const scan = createScan();
const { workId } = scan.valuation;
const poster = createPoster({ workId });

function renderResult(options) {
  return renderScreen('Result', {
    params: { scanId: scan.id },
    scans: [scan],
    ...options,
  });
}

test('"You own one" opens the owned copy', async () => {
  const { navigation } = await renderResult({ posters: [poster] });

  await press(/You own one/);

  expect(navigation.getCurrentRoute().params).toEqual({ posterId: poster.id });
});

test('a sold copy is not owned', async () => {
  await renderResult({ posters: [{ ...poster, soldDate: '2024-03-23' }] });

  await screen.findByText('I want this');

  expect(screen.queryByText(/You own/)).toBeNull();
});

test('"On your want list" opens the work', async () => {
  const wantedPosters = [
    createWantedPoster({ work: createWork({ id: workId }) }),
  ];
  const { navigation } = await renderResult({
    routes: { 'GET /wanted-posters': { wantedPosters } },
  });

  await press(/On your want list/);

  expect(navigation.getCurrentRoute().name).toBe('Work');
});

test.each([
  ['Result', `/scans/${scan.id}/card.jpg`],
  ['PosterDetail', `/posters/${poster.id}/card.jpg`],
])('Share on %s hands the card to the share sheet', async (name, path) => {
  const shareDownload = jest.fn(async () => ({ status: 200, body: '' }));
  await renderScreen(name, {
    params: { scanId: scan.id, posterId: poster.id },
    scans: [scan],
    posters: [poster],
    services: { sharing: { shareDownload } },
  });

  await press('Share');

  expect(shareDownload.mock.calls).toMatchObject([
    [{ url: expect.stringContaining(path), mimeType: 'image/jpeg' }],
  ]);
});
