import { screen } from '@testing-library/react-native';
import {
  buildAuditEntry,
  buildPage,
} from '../../../test/builders/administration';
import { pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { AuditLogScreen } from './AuditLogScreen';

function renderLog(overrides = {}) {
  return renderScreen(AuditLogScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith(
        'listAuditEntryPages',
        buildPage([buildAuditEntry(overrides)]),
      ),
  });
}

it('says who changed what, and when', async () => {
  await renderLog();

  expect(
    screen.getByRole('button', {
      name: 'Test point changed · TP-101 · Tomas Novak · 4 Mar 2025 09:12',
    }),
  ).toBeOnTheScreen();
});

it('shows the old value before the new value', async () => {
  await renderLog();

  await pressButton(/TP-101/);

  expect(screen.getByLabelText('Test point changed')).toHaveTextContent(
    /ToleranceBefore0\.5After5/,
  );
});

it.each([
  ['boolean', ['false'], 'No'],
  ['date', ['2027-09-14'], '14 Sep 2027'],
  ['permission', ['manage_users', 'view'], 'View, Administer'],
  ['energy_type', ['thermal', 'chemical'], 'Thermal, Chemical'],
  ['api_key_scope', ['permits:read'], 'Read'],
  ['test_kind', ['pass_fail'], 'Pass or fail'],
])('words a value of type %s', async (valueType, newValues, expectedText) => {
  await renderLog({
    changes: [{ field: 'name', valueType, oldValues: [], newValues }],
  });

  await pressButton(/TP-101/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Account disabled', 'user', 'active', ['false']],
  ['Tag removed', 'energy_point', 'tag', []],
  ['API key revoked', 'api_key', 'revoked', ['true']],
  ['LOTO tree published', 'tree', 'treeStatus', ['published']],
])(
  'titles an entry "%s"',
  async (expectedTitle, entityType, field, newValues) => {
    await renderLog({ entityType, changes: [{ field, newValues }] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('filters by kind of record on the server', async () => {
  const { apiClient } = await renderLog();

  await pressOption('radio', 'Points and tags');

  expect(apiClient.getRequests('listAuditEntryPages').at(-1).params).toEqual({
    entityTypes: ['energy_point', 'test_point'],
  });
});
