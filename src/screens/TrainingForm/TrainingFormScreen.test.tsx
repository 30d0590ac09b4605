import { screen } from '@testing-library/react-native';
import { buildId, buildUser } from '../../../test/builders';
import {
  buildPage,
  buildQualificationType,
  buildTraining,
} from '../../../test/builders/administration';
import { buildMedia } from '../../../test/builders/media';
import { pickDate } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { TrainingFormScreen } from './TrainingFormScreen';

const type = buildQualificationType({ validityDays: 10 });

function renderForm({ types = [type], qualificationTypeId = type.id } = {}) {
  return renderScreen(TrainingFormScreen, {
    params: { user: buildUser(), qualificationTypeId },
    arrange: ({ apiClient }) => {
      apiClient.respondWith('listQualificationTypes', buildPage(types));
      apiClient.respondWith('createTraining', buildTraining());
    },
  });
}

it('fills in the expiry from the type’s validity', async () => {
  const { apiClient } = await renderForm();

  await pickDate('Completed on', new Date(2024, 2, 1));
  await pressButton('Save');

  expect(apiClient.getRequests('createTraining')[0].body).toEqual({
    qualificationTypeId: type.id,
    issuedAt: '2024-03-01',
    expiresAt: '2024-03-11',
  });
});

it('keeps a chosen expiry when the completion date changes', async () => {
  await renderForm();
  await pickDate('Valid until', new Date(2024, 5, 30));

  await pickDate('Completed on', new Date(2024, 2, 1));

  expect(screen.getByText('30 Jun 2024')).toBeOnTheScreen();
});

it.each([
  [
    'Completed on',
    new Date(2999, 0, 1),
    'Record training once it has been completed.',
  ],
  [
    'Valid until',
    new Date(2001, 0, 1),
    'The end date cannot be before the start date.',
  ],
])(
  'refuses an impossible date for "%s"',
  async (label, date, expectedMessage) => {
    await renderForm();

    await pickDate(label, date);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('attaches the uploaded document', async () => {
  const { apiClient } = await renderForm();
  const url = `/media/${buildId(1)}`;
  apiClient.respondWith('uploadMedia', buildMedia({ url }));

  await pressButton('Choose from gallery');
  await pressButton('Save');

  expect(apiClient.getRequests('createTraining')).toMatchObject([
    { body: { documentUrl: url } },
  ]);
});

it('cannot be saved while the document is uploading', async () => {
  const { apiClient } = await renderForm();
  apiClient.leavePending('uploadMedia');

  await pressButton('Choose from gallery');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('offers to create the first qualification type', async () => {
  const { getCurrentRoute } = await renderForm({
    types: [],
    qualificationTypeId: '',
  });

  await pressButton('Add qualification type');

  expect(getCurrentRoute().name).toBe('QualificationTypeForm');
});
