import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/sync/selectors';
import { getErrorMessage } from '../../../services/errorMessages';
import { useColors } from '../../../theme/useColors';
import type { PageStatus } from '../hooks/usePanoramaPage';
import { useStyles } from '../styles';

interface CanvasPlaceholderProps {
  status: PageStatus;
  onRetry: () => void;
}

/** Covers the WebView while it shows no image. */
export function CanvasPlaceholder({
  status,
  onRetry,
}: CanvasPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <ScrollView
      style={styles.placeholder}
      contentContainerStyle={styles.placeholderContent}
    >
      {status.type === 'loading' && (
        <>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color="textSecondary" isCentered>
            {t('panorama.loading')}
          </Text>
        </>
      )}
      {status.type === 'downloadFailed' && (
        <ErrorState
          message={
            isOnline
              ? getErrorMessage(status.error)
              : t('panorama.notDownloaded')
          }
          onRetry={onRetry}
        />
      )}
      {status.type === 'displayFailed' && (
        <EmptyState
          icon="image-outline"
          tone="warning"
          title={t('panorama.displayFailed.title')}
          message={t('panorama.displayFailed.message')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: onRetry,
          }}
        />
      )}
    </ScrollView>
  );
}
