import {
  createAccount,
  fillField,
  press,
  renderScreen,
} from '../../../../test/screens';

async function renderReportScreen() {
  const shareDownload = jest.fn().mockResolvedValue({ status: 200, body: '' });
  const { api } = await renderScreen('InsuranceReport', {
    params: {},
    routes: { 'PATCH /me': ({ body }) => createAccount(body) },
    services: { sharing: { shareDownload } },
  });
  return { api, shareDownload };
}

test("stores the owner's name for the report", async () => {
  const { api } = await renderReportScreen();

  await fillField('Owner’s name', ' Maren Holt ');
  await press('Create the PDF');

  expect(api.listRequests('PATCH /me')).toMatchObject([
    { body: { ownerName: 'Maren Holt', ownerAddress: null } },
  ]);
});

test("asks for the notes and the phone's time zone", async () => {
  const { shareDownload } = await renderReportScreen();

  await press('Include my notes', 'checkbox');
  await press('Create the PDF');

  expect(shareDownload.mock.calls[0][0].url).toMatch(
    /report\.pdf\?timeZone=.+&includeNotes=true$/,
  );
});
