import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../redux/hooks';
import { selectIsOnline } from '../../redux/sync/selectors';
import { getErrorMessage } from '../../services/errorMessages';
import { useColors } from '../../theme/useColors';
import type { PageStatus } from './usePanoramaPage';
import { useStyles } from './styles';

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
  const isLoading = status.type === 'loading';

  function getMessage(): string {
    if (status.type === 'downloadFailed') {
      return isOnline
        ? getErrorMessage(status.error)
        : t('panorama.notDownloaded');
    }
    return t(isLoading ? 'panorama.loading' : 'panorama.displayFailed');
  }

  const message = getMessage();
  useAnnouncement([message]);

  return (
    <ScrollView
      style={styles.placeholder}
      contentContainerStyle={styles.placeholderContent}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      ) : (
        <IconCircle icon="image-outline" tone="warning" size={64} />
      )}
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {!isLoading && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          onPress={onRetry}
        />
      )}
    </ScrollView>
  );
}
