import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Rendition } from '../domain/media';
import { useCachedImage } from '../hooks/useCachedImage';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ImagePlaceholder } from './ImagePlaceholder';

interface RemoteImageProps {
  url: string;
  /** The accessible name. */
  label: string;
  rendition?: Rendition;
  resizeMode?: 'cover' | 'contain';
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** An uploaded image, displayed from the phone's cache. */
export function RemoteImage({
  url,
  label,
  rendition = 'display',
  resizeMode = 'cover',
  style,
}: RemoteImageProps): ReactElement {
  const styles = useStyles();
  const image = useCachedImage(url, rendition);
  return (
    <View style={[styles.frame, style]}>
      {image.uri ? (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri: image.uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImagePlaceholder image={image} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.neutralContainer },
}));
