import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildChanges,
  buildEnergyPoint,
  buildEquipment,
  buildPermit,
  buildPerson,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PermitFormScreen } from './PermitFormScreen';

const draft = buildSnapshot({
  state: 'draft',
  plannedEnd: '2027-01-08T16:00:00Z',
  version: 3,
});

function renderForm({
  equipment = buildEquipment(),
  eligibility = {},
  ...options
} = {}) {
  return renderScreen(PermitFormScreen, {
    account: buildAccount({ permissions: ['view', 'issue_permit'] }),
    catalogue: {
      equipment: [equipment],
      energyPoints: [buildEnergyPoint()],
      people: [buildPerson()],
    },
    arrange: ({ apiClient }) => {
      const steps = [
        { kind: 'lock', pointId: ids.energyPoint },
        { kind: 'test', pointId: ids.testPoint },
      ];
      apiClient.respondWith('getTree', { published: { steps } });
      apiClient.respondWith('listEligibility', {
        items: [
          {
            userId: ids.user,
            lockableEnergyTypes: ['electrical'],
            testableEnergyTypes: ['electrical'],
            ...eligibility,
          },
        ],
      });
      apiClient.respondWith('createPermit', buildPermit({ state: 'draft' }));
      apiClient.respondWith('updatePermit', { ...draft.permit, version: 4 });
      apiClient.respondWith('listPermitSnapshots', { items: [draft] });
    },
    ...options,
  });
}

function renderDraftForm(options = {}) {
  return renderForm({
    params: { permitId: ids.permit },
    permits: [draft],
    ...options,
  });
}

async function chooseDateTime(fieldName: RegExp, instant: string) {
  await pressButton(fieldName);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(instant),
  );
}

it('creates a draft and opens it', async () => {
  const { apiClient, getCurrentRoute } = await renderForm({
    params: { equipmentId: ids.equipment },
  });
  fireEvent.changeText(screen.getByLabelText('Title'), '  Replace bearings ');
  await pressButton('Add people');
  await pressButton(/Ana Souza/);
  await pressButton('Done');

  await pressButton('Save draft');

  expect(apiClient.getRequests('createPermit')).toMatchObject([
    {
      body: {
        title: 'Replace bearings',
        equipmentId: ids.equipment,
        assignedUserIds: [ids.user],
      },
    },
  ]);
  expect(getCurrentRoute()).toEqual({
    name: 'PermitDetail',
    params: { permitId: ids.permit },
  });
});

it('marks the missing fields and sends nothing', async () => {
  const { apiClient } = await renderForm();

  await pressButton('Save draft');

  expect(screen.getByText('Say what work is to be done.')).toBeOnTheScreen();
  expect(
    screen.getByText('Choose the equipment to isolate.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Add at least one person.')).toBeOnTheScreen();
  expect(apiClient.getRequests('createPermit')).toEqual([]);
});

it('fills in the points of the chosen equipment', async () => {
  await renderForm();

  await pressButton(/Equipment/);
  await pressButton(/P-101/);

  expect(await screen.findByText('Q-101 · Motor breaker')).toBeOnTheScreen();
  expect(screen.getByText('1 point and 1 test')).toBeOnTheScreen();
});

it('warns about equipment without a published tree', async () => {
  await renderForm({
    params: { equipmentId: ids.equipment },
    equipment: buildEquipment({ treeVersion: undefined }),
  });

  expect(screen.getByText(/has no published LOTO tree/)).toBeOnTheScreen();
});

it.each([
  ['lock', { lockableEnergyTypes: ['hydraulic'] }],
  ['test', { testableEnergyTypes: [] }],
])(
  'warns about an energy type that nobody may %s',
  async (verb, eligibility) => {
    await renderDraftForm({ eligibility });

    expect(
      await screen.findByText(
        `Nobody on the crew may ${verb} electrical points.`,
      ),
    ).toBeOnTheScreen();
  },
);

it('says that saving takes a newer tree', async () => {
  await renderDraftForm({ equipment: buildEquipment({ treeVersion: 2 }) });

  expect(await screen.findByText(/with those of version 2/)).toBeOnTheScreen();
});

it('sends the version of the draft that was edited', async () => {
  const { apiClient, getCurrentRoute } = await renderDraftForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Replace bearings');

  await pressButton('Save draft');

  expect(apiClient.getRequests('updatePermit')).toMatchObject([
    { body: { title: 'Replace bearings', version: 3 } },
  ]);
  expect(getCurrentRoute().name).toBe('Previous');
});

it('moves the end with the start', async () => {
  const { apiClient } = await renderDraftForm();

  await chooseDateTime(/Planned start/, '2027-01-11T08:00:00Z');
  await pressButton('Save draft');

  expect(apiClient.getRequests('updatePermit')[0].body.plannedEnd).toBe(
    '2027-01-11T14:00:00.000Z',
  );
});

it('refuses an end before the start', async () => {
  await renderDraftForm();

  await chooseDateTime(/Planned end/, '2027-01-08T09:00:00Z');
  await pressButton('Save draft');

  expect(
    screen.getByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

it('saves both issuers’ edits after a version conflict', async () => {
  const { apiClient } = await renderDraftForm();
  const remoteChanges = {
    plannedStart: '2027-01-09T10:00:00Z',
    plannedEnd: '2027-01-09T12:00:00Z',
    version: 4,
  };
  apiClient.failWith('updatePermit', { status: 409, code: 'version_conflict' });
  apiClient.respondWith(
    'getChanges',
    buildChanges({ permits: [{ id: ids.permit, version: 4 }] }),
  );
  apiClient.respondWith('listPermitSnapshots', {
    items: [buildSnapshot({ ...draft.permit, ...remoteChanges })],
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Replace bearings');
  await pressButton('Save draft');

  await pressButton('Save draft');

  expect(apiClient.getRequests('updatePermit')[1].body).toMatchObject({
    ...remoteChanges,
    title: 'Replace bearings',
  });
});

it('disables saving while offline', async () => {
  await renderForm({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
});

it('says that a crew member may only test', async () => {
  await renderDraftForm({ eligibility: { lockableEnergyTypes: [] } });

  expect(await screen.findByText('May test, but not lock')).toBeOnTheScreen();
});

it('suggests a planned window that has already begun', async () => {
  const now = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date(2027, 0, 8, 9, 10).getTime());

  await renderForm();
  now.mockRestore();

  expect(screen.getByText(/09:00$/)).toBeOnTheScreen();
});
