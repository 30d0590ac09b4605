import { useAppState } from '@react-native-community/hooks';
import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { SimulatedTagIO } from '../../dev/nfc/SimulatedTagIO';
import { buildSampleTag } from '../../dev/nfc/simulatedTags';
import { failSession, tapTag, waitForSession } from '../../test/nfc/tapTag';
import { DependenciesContext } from '../device/DependenciesContext';
import '../i18n';
import { useTagScanner } from './useTagScanner';

jest.mock('@react-native-community/hooks', () => ({ useAppState: jest.fn() }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

async function renderScanner({ hasSystemSheet = false } = {}) {
  const tagIO = Object.assign(new SimulatedTagIO(), { hasSystemSheet });
  const onTag = jest.fn();
  useIsFocused.mockReturnValue(true);
  useAppState.mockReturnValue('active');
  const { result, rerender, unmount } = renderHook(
    () => useTagScanner({ onTag }),
    {
      wrapper: ({ children }) => (
        <DependenciesContext value={{ tagIO }}>{children}</DependenciesContext>
      ),
    },
  );
  await waitForSession(tagIO);

  async function setEnvironment({ isFocused = true, appState = 'active' }) {
    useIsFocused.mockReturnValue(isFocused);
    useAppState.mockReturnValue(appState);
    await act(async () => rerender());
  }

  return { tagIO, onTag, result, unmount, setEnvironment };
}

it('reads one tag after another without a system sheet', async () => {
  const { tagIO, onTag } = await renderScanner();

  await tapTag(tagIO, buildSampleTag('blank'));
  await tapTag(tagIO, buildSampleTag('foreign'));

  expect(onTag.mock.calls.map(([tag]) => tag.content.kind)).toEqual([
    'blank',
    'foreign',
  ]);
});

it('does not reopen the system sheet after a tag', async () => {
  const { tagIO } = await renderScanner({ hasSystemSheet: true });

  await tapTag(tagIO, buildSampleTag('blank'));

  expect(tagIO.getState().isListening).toBe(false);
});

it('reports no error when the user dismisses the system sheet', async () => {
  const { tagIO, result } = await renderScanner({ hasSystemSheet: true });

  await failSession(tagIO, 'cancelled');

  expect(result.current).toMatchObject({
    isScanning: false,
    errorCode: undefined,
  });
});

it('starts one session for a double press', async () => {
  const { tagIO, result } = await renderScanner({ hasSystemSheet: true });
  await failSession(tagIO, 'cancelled');
  const runSession = jest.spyOn(tagIO, 'runSession');

  act(() => result.current.startScan());
  act(() => result.current.startScan());

  expect(runSession).toHaveBeenCalledTimes(1);
});

it.each([
  ['blur', { isFocused: false }],
  ['background', { appState: 'background' }],
])('ends the session and reader mode on %s', async (_name, environment) => {
  const { tagIO, setEnvironment } = await renderScanner();

  await setEnvironment(environment);

  expect(tagIO.getState().isListening).toBe(false);
  expect(tagIO.isReaderModeEnabled).toBe(false);
});

it('ends the session and reader mode on unmount', async () => {
  const { tagIO, unmount } = await renderScanner();

  unmount();

  expect(tagIO.getState().isListening).toBe(false);
  expect(tagIO.isReaderModeEnabled).toBe(false);
});

it('listens again when the screen regains focus', async () => {
  const { tagIO, setEnvironment } = await renderScanner();
  await setEnvironment({ isFocused: false });

  await setEnvironment({ isFocused: true });

  expect(tagIO.getState().isListening).toBe(true);
});

it('keeps the session while the system sheet makes the app inactive', async () => {
  const { tagIO, setEnvironment } = await renderScanner({
    hasSystemSheet: true,
  });

  await setEnvironment({ appState: 'inactive' });

  expect(tagIO.getState().isListening).toBe(true);
});

it('resumes without an error after NFC is switched off and on', async () => {
  const { tagIO, result } = await renderScanner();
  await act(async () => tagIO.setAvailability('disabled'));

  await act(async () => tagIO.setAvailability('enabled'));

  expect(tagIO.getState().isListening).toBe(true);
  expect(result.current.errorCode).toBeUndefined();
});

it.each([
  ['timeout', true],
  ['system_busy', false],
])('reports %s with isScanning %s', async (errorCode, isScanning) => {
  const { tagIO, result } = await renderScanner();

  await failSession(tagIO, errorCode);

  expect(result.current).toMatchObject({ errorCode, isScanning });
});
