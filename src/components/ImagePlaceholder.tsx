import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CachedImage } from '../hooks/useCachedImage';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Pulse } from './Pulse';
import { FADE_KEYFRAMES } from './Skeleton';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** Fills its parent while `image` is loading or unavailable. */
export function ImagePlaceholder({
  image,
}: {
  image: CachedImage;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (image.status === 'loading') {
    return <Pulse keyframes={FADE_KEYFRAMES} style={styles.skeleton} />;
  }
  const isOffline = image.status === 'offline';
  return (
    <View style={styles.message}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'image-outline'}
        size={24}
        color="neutral"
      />
      <Text variant="detail" color="neutral" isCentered>
        {t(isOffline ? 'media.notDownloaded' : 'media.loadFailed')}
      </Text>
      {!isOffline && (
        <TextLink label={t('common.retry')} onPress={image.retry} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { flex: 1, backgroundColor: colors.border },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.neutralContainer,
  },
}));
