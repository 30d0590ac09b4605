import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  type ReactElement,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useOverlayContext } from '../hooks/useOverlayContext';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { SheetStackContext } from './SheetHost';

interface SheetProps extends SheetFrameProps {
  isOpen: boolean;
}

/**
 * A bottom sheet above the whole app. `children` render in a portal, so of the contexts
 * below OverlayProvider they receive only the screen's `navigation`.
 */
export function Sheet({
  isOpen,
  ...frameProps
}: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...frameProps} /> : null;
}

function OpenSheet(frameProps: SheetFrameProps): ReactElement {
  const sheetId = useId();
  const navigation = useContext(NavigationContext);
  const { topSheetId, registerSheet } = useOverlayContext(SheetStackContext);
  const requestClose = useEffectEvent(frameProps.onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet(sheetId);
  }, [registerSheet, sheetId]);

  // BackHandler calls the newest listener first, so subscribing once closes the top sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return (): void => subscription.remove();
  }, []);

  // The portal is above the navigator, and would otherwise cover the next screen.
  useEffect(
    () => navigation?.addListener('blur', () => requestClose()),
    [navigation],
  );

  return (
    <Portal name={sheetId}>
      <NavigationContext key={sheetId} value={navigation}>
        <View
          collapsable={false}
          aria-hidden={topSheetId !== sheetId}
          style={StyleSheet.absoluteFill}
        >
          <SheetFrame {...frameProps} />
        </View>
      </NavigationContext>
    </Portal>
  );
}
