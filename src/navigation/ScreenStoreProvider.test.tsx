import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPermit, buildSnapshot, ids } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { useAppSelector } from '../redux/hooks';
import { selectPermit } from '../redux/permits/selectors';
import { renderScreenLayout } from './ScreenStoreProvider';

jest.useFakeTimers();

function PermitState() {
  const permit = useAppSelector(state => selectPermit(state, ids.permit));
  return <Text>{permit.state}</Text>;
}

async function renderAndUpdatePermit({ isFocused }) {
  const { navigation, realtimeClient } = await renderScreen(
    () => renderScreenLayout({ children: <PermitState /> }),
    { permits: [buildSnapshot({ state: 'ready' })] },
  );
  if (!isFocused) {
    act(() => navigation.navigate('Destination'));
  }
  await act(async () =>
    realtimeClient.emitPermit(buildPermit({ state: 'isolating', version: 9 })),
  );
  return navigation;
}

it('updates a focused screen at once', async () => {
  await renderAndUpdatePermit({ isFocused: true });

  expect(screen.getByText('isolating')).toBeVisible();
});

it('defers the update of an unfocused screen', async () => {
  await renderAndUpdatePermit({ isFocused: false });

  expect(screen.getByText('ready')).toBeVisible();
});

it('updates an unfocused screen after a second', async () => {
  await renderAndUpdatePermit({ isFocused: false });

  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByText('isolating')).toBeVisible();
});

it('updates a screen when it regains focus', async () => {
  const navigation = await renderAndUpdatePermit({ isFocused: false });

  act(() => navigation.goBack());

  expect(screen.getByText('isolating')).toBeVisible();
});
