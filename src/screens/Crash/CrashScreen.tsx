import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { useStyles } from './styles';

/** Does not use `Screen`, which reads the store: the store's content may have caused the error. */
export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <Header title={t('common.appName')} isLarge />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('navigation.crash.title')}
          message={t('navigation.crash.message')}
          action={{
            label: t('navigation.crash.restart'),
            icon: 'refresh',
            onPress: resetErrorBoundary,
          }}
        />
      </ScrollView>
    </View>
  );
}
