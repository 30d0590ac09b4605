import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimestamp } from '../i18n/format';
import { useAppSelector } from '../redux/hooks';
import { selectSessionStatus } from '../redux/session/selectors';
import {
  selectConnectionStatus,
  selectSyncedAt,
} from '../redux/sync/selectors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** States the age of the data while there is no live connection. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useAppSelector(selectConnectionStatus);
  const lastSyncedAt = useAppSelector(selectSyncedAt);
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const isOnline = status !== 'offline';

  if (!isSignedIn || status === 'live' || status === 'connecting') {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <View style={styles.status}>
        <Icon
          name={isOnline ? 'pause-circle' : 'cloud-offline'}
          size={18}
          color="neutral"
        />
        <Text variant="label" color="neutral" style={styles.label}>
          {t(
            isOnline
              ? 'components.connection.paused'
              : 'components.connection.offline',
          )}
        </Text>
      </View>
      <Text variant="detail" color="neutral" style={styles.label}>
        {lastSyncedAt
          ? t('components.connection.lastSynced', {
              time: formatTimestamp(lastSyncedAt),
            })
          : t('components.connection.neverSynced')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The negative margin extends the banner behind a header panel's rounded corners.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -radius.panel,
    paddingTop: radius.panel + spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.neutralContainer,
  },
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
