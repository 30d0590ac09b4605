import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flushPromises';

/** Gives the plan canvas a size, at which a square plan is displayed at 400 × 400 dp. */
export async function layOutPlan() {
  fireEvent(screen.getByTestId('plan-canvas'), 'layout', {
    nativeEvent: { layout: { width: 416, height: 416 } },
  });
  await act(flushPromises);
}
