import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildQualificationType,
} from '../../../test/builders/administration';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { QualificationTypesScreen } from './QualificationTypesScreen';

function renderTypes(types) {
  return renderScreen(QualificationTypesScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith('listQualificationTypes', buildPage(types)),
  });
}

it.each([
  [730, 'Valid for 2 years'],
  [90, 'Valid for 90 days'],
])('words a validity of %d days', async (validityDays, expectedText) => {
  await renderTypes([buildQualificationType({ validityDays })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens a type for editing', async () => {
  const qualificationType = buildQualificationType();
  const { getCurrentRoute } = await renderTypes([qualificationType]);

  await pressButton(/^Electrical isolation/);

  expect(getCurrentRoute()).toEqual({
    name: 'QualificationTypeForm',
    params: { qualificationType },
  });
});

it('explains an empty list', async () => {
  await renderTypes([]);

  expect(screen.getByText('No qualification types yet')).toBeOnTheScreen();
});
