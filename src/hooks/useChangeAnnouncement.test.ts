import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from './useChangeAnnouncement';

function listAnnouncements([initialProps, ...statuses]) {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  announce.mockClear();
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps });
  statuses.forEach(status => rerender(status));
  return announce.mock.calls.map(([announcement]) => announcement);
}

it('announces each change once', () => {
  expect(listAnnouncements(['Unlocked', 'Locked', 'Locked', 'Tested'])).toEqual(
    ['Locked', 'Tested'],
  );
});

it('does not announce a status that becomes known', () => {
  expect(listAnnouncements(['Unlocked', undefined, 'Locked'])).toEqual([]);
});
