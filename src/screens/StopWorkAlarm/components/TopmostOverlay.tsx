import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws `children` above every screen, sheet and picker. Android's back button does not close it. */
export function TopmostOverlay({ children }: PropsWithChildren): ReactElement {
  // iOS does not present a Modal while another one, such as the date picker, is presented.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}
