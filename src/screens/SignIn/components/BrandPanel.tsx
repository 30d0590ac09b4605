import { useKeyboard } from '@react-native-community/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { HaspMark } from '../../../components/HaspMark';
import { Text } from '../../../components/Text';
import { useStyles } from '../styles';

// In a shorter window, the full panel pushes the submit button off the screen.
const MIN_FULL_PANEL_WINDOW_HEIGHT = 720;

export function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { keyboardShown } = useKeyboard();
  const { height, fontScale } = useWindowDimensions();
  const isCompact =
    keyboardShown || height < MIN_FULL_PANEL_WINDOW_HEIGHT * fontScale;

  return (
    <View style={[styles.brand, isCompact && styles.compactBrand]}>
      <HaspMark size={isCompact ? 40 : 72} />
      <Text variant={isCompact ? 'title' : 'display'} color="onHeader">
        {t('common.appName')}
      </Text>
      {!isCompact && (
        <Text color="onHeaderSecondary">{t('signIn.tagline')}</Text>
      )}
    </View>
  );
}
