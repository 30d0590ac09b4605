import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildId, buildUser, ids } from '../../../test/builders';
import {
  buildAdministratorAccount,
  buildTraining,
  buildUserDetail,
  buildUserLock,
} from '../../../test/builders/administration';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PersonScreen } from './PersonScreen';

function renderPerson(overrides = {}) {
  return renderScreen(PersonScreen, {
    params: { userId: ids.user },
    account: buildAdministratorAccount(),
    arrange: ({ apiClient }) =>
      apiClient.respondWith('getUser', buildUserDetail(overrides)),
  });
}

describe('qualifications', () => {
  it('shows what the person may lock today', async () => {
    await renderPerson();

    expect(screen.getByText('May lock today')).toBeOnTheScreen();
    expect(screen.getByText('Electrical')).toBeOnTheScreen();
  });

  it.each([
    ['Health certificate expired', { health: { status: 'expired' } }],
    ['No valid training', { trainings: [] }],
    ['The profile does not allow locking', { permissions: ['view'] }],
    [
      'The account is disabled',
      {
        user: buildUser({ active: false }),
        lockableEnergyTypes: ['electrical'],
      },
    ],
  ])('gives the obstacle "%s"', async (expectedText, overrides) => {
    await renderPerson({ lockableEnergyTypes: [], ...overrides });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the remaining days from the server’s date', async () => {
    await renderPerson({ today: '2027-05-20' });

    expect(screen.getByText('12 days left')).toBeOnTheScreen();
  });

  it('shows renewed training only on request', async () => {
    await renderPerson({
      trainings: [
        buildTraining(),
        buildTraining({ id: buildId(1), expiresAt: '2025-09-20' }),
      ],
    });
    expect(screen.queryByText('Ended 20 Sep 2025')).not.toBeOnTheScreen();

    await pressButton('Show 1 earlier record');

    expect(screen.getByText('Ended 20 Sep 2025')).toBeOnTheScreen();
  });

  it.each([
    ['deleteTraining', /^Electrical isolation/, 'No training recorded'],
    ['deleteHealthCertificate', /^Fit for lockout/, 'No certificate recorded'],
  ])(
    'reloads the records after %s',
    async (operationId, rowName, expectedText) => {
      const { apiClient } = await renderPerson();
      apiClient.respondWith(operationId);
      apiClient.respondWith(
        'getUser',
        buildUserDetail({ trainings: [], healthCertificates: [] }),
      );

      await pressButton(rowName);
      await pressButton('Delete');
      await pressButton('Delete record');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('locks', () => {
  it('shows the rest of a long list on request', async () => {
    const locks = Array.from({ length: 9 }, (_, index) =>
      buildUserLock({ id: buildId(index) }),
    );
    await renderPerson({ locks });

    await pressButton('Show all 9 locks');

    expect(screen.getAllByText('Q-101 · Lock 0417')).toHaveLength(9);
  });

  it('drops a lock that was removed on the permit’s screen', async () => {
    const { apiClient, navigation } = await renderPerson({
      locks: [buildUserLock()],
    });
    await pressButton(/^Q-101/);
    apiClient.respondWith('getUser', buildUserDetail());

    await act(async () => navigation.goBack());

    expect(screen.queryByText('Q-101 · Lock 0417')).not.toBeOnTheScreen();
  });
});

describe('contact', () => {
  it.each([
    [/^Call/, 'tel:+447700900103'],
    [/^Send e-mail/, 'mailto:ana%3Fcc%3Dx@example.com'],
  ])('%s opens %s', async (rowName, expectedUrl) => {
    await renderPerson({
      user: buildUser({
        phone: '+44 7700 900103',
        email: 'ana?cc=x@example.com',
      }),
    });

    await pressButton(rowName);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describe('access', () => {
  it('lists a lock applied since the screen opened before disabling', async () => {
    const { apiClient } = await renderPerson();
    apiClient.respondWith(
      'getUser',
      buildUserDetail({ locks: [buildUserLock()] }),
    );

    await pressButton('Disable account');

    expect(
      await screen.findByText('1 lock stays on equipment'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Q-101 · Lock 0417')).toBeOnTheScreen();
  });

  it.each([
    ['Disable account', true, false],
    ['Enable account', false, true],
  ])(
    'sends "%s" after confirmation',
    async (action, active, expectedActive) => {
      const { apiClient } = await renderPerson({
        user: buildUser({ active, phone: '4417' }),
      });
      apiClient.respondWith('updateUser', buildUser());

      await pressButton(action);
      await screen.findByRole('button', { name: action, disabled: false });
      await pressButton(action);

      expect(apiClient.getRequests('updateUser')).toMatchObject([
        { body: { active: expectedActive, phone: '4417' } },
      ]);
    },
  );

  it('shows why the last administrator cannot be disabled', async () => {
    const { apiClient } = await renderPerson();
    apiClient.failWith('updateUser', {
      status: 409,
      code: 'last_administrator',
      reason: 'One administrator must remain.',
    });

    await pressButton('Disable account');
    await screen.findByRole('button', {
      name: 'Disable account',
      disabled: false,
    });
    await pressButton('Disable account');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'One administrator must remain.',
    );
  });

  it('mails the invitation again', async () => {
    const { apiClient } = await renderPerson({
      user: buildUser({ hasPassword: false }),
    });
    apiClient.respondWith('sendAccessCode');

    await pressButton(/^Send invitation again/);
    await pressButton('Send');

    expect(
      screen.getByText('Code on its way to ana.souza@example.com'),
    ).toBeOnTheScreen();
  });

  it('issues a code without mail', async () => {
    const { apiClient } = await renderPerson();
    apiClient.respondWith('createAccessCode', {
      code: 'K7QM-4XTD',
      expiresAt: '2027-01-09T09:00:00Z',
    });

    await pressButton(/^Give a code/);
    await pressButton('Create code');

    expect(await screen.findByText('K7QM-4XTD')).toBeOnTheScreen();
  });
});
