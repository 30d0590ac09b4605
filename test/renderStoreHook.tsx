import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import '../src/i18n';
import type { TestFixture } from './createTestStore';
import { flushPromises } from './flushPromises';

export async function renderStoreHook<Result>(
  { store }: TestFixture,
  useHook: () => Result,
) {
  const view = renderHook(useHook, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(flushPromises);
  return view;
}
