import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Notice } from './Notice';

interface PagingFooterProps {
  isLoading: boolean;
  errorMessage?: string;
  onRetry: () => unknown;
}

/** The footer of a paged list that already has rows. */
export function PagingFooter({
  isLoading,
  errorMessage,
  onRetry,
}: PagingFooterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.footer}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      {!isLoading && errorMessage ? (
        <Notice
          tone="warning"
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
