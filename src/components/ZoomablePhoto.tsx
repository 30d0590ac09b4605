import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useCachedImage } from '../hooks/useCachedImage';
import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { ImagePlaceholder } from './ImagePlaceholder';
import { PressableScale } from './PressableScale';

interface ZoomablePhotoProps {
  url: string;
  /** The accessible name, and the title of the full-screen view. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A cropped photo that opens full screen when pressed. */
export function ZoomablePhoto({
  url,
  label,
  style,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const image = useCachedImage(url, 'display');

  if (!image.uri) {
    // A message takes the height of its text, so large text is not clipped.
    const size = image.status === 'loading' && [styles.photo, style];
    return (
      <View style={[styles.frame, size]}>
        <ImagePlaceholder image={image} />
      </View>
    );
  }
  return (
    <PressableScale
      label={label}
      accessibilityHint={t('media.enlargeHint')}
      onPress={() => navigation.navigate('Photo', { url, title: label })}
      style={[styles.frame, styles.photo, style]}
    >
      <Image
        aria-hidden
        source={{ uri: image.uri }}
        style={StyleSheet.absoluteFill}
      />
      <Circle size={28} fill={colors.scrim} style={styles.zoomIcon}>
        <Icon name="expand" size={16} color="onHeader" />
      </Circle>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.button,
  },
  photo: { aspectRatio: 16 / 9 },
  zoomIcon: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
