import {
  createPoster,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

async function renderForm(section, fields = {}) {
  const poster = createPoster(fields);
  const { api } = await renderScreen('EditPoster', {
    params: { posterId: poster.id, section },
    posters: [poster],
  });
  return {
    listSentChanges: () =>
      api.listRequests('PATCH /posters/:id').map(({ body }) => body.changes),
  };
}

test('This copy sends the fields that changed', async () => {
  const { listSentChanges } = await renderForm('copy', {
    restoration: 'Restored',
  });
  await press('Backing: None');
  await press('Linen-backed', 'radio');
  await press('Framed', 'checkbox');
  await fillField('Kept in', ' Tube B-12 ');
  await fillField('Value', '3,200');
  await press('Save');

  expect(listSentChanges()).toEqual([
    {
      backing: 'linen',
      frame: 'Framed',
      location: 'Tube B-12',
      ownValueCents: 3200_00,
    },
  ]);
});

test('unchecking Signed clears the signer', async () => {
  const { listSentChanges } = await renderForm('all', {
    isSigned: true,
    signedBy: 'Lenore Quist',
  });
  await press('Signed', 'checkbox');
  await press('Save');

  expect(listSentChanges()).toEqual([{ isSigned: false, signedBy: null }]);
});

test('an ambiguous own value blocks Save', async () => {
  const { listSentChanges } = await renderForm('copy');
  await fillField('Value', '3.200');
  await press('Save');

  expect(screen.getByText('Not saved. Check: Value')).toBeVisible();
  expect(listSentChanges()).toEqual([]);
});

test('choosing the assumed grade confirms it', async () => {
  const { listSentChanges } = await renderForm('all', {
    conditionGrade: 'C6',
    gradeSource: 'assumed',
  });
  await press(/^Condition/);
  await press(/^C6/, 'radio');
  await press('Save');

  expect(listSentChanges()).toEqual([{ conditionGrade: 'C6' }]);
});

test('editing another field leaves the grade assumed', async () => {
  const { listSentChanges } = await renderForm('all', {
    gradeSource: 'assumed',
  });
  await fillField('Notes', 'Rolled');
  await press('Save');

  expect(listSentChanges()).toEqual([{ notes: 'Rolled' }]);
});
