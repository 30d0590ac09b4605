import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { AppScreenProps } from '../../navigation/types';
import { useListApiKeysQuery, type ApiKey } from '../../services/api';
import { ApiKeySection } from './components/ApiKeySection';
import { ApiKeySheet } from './components/ApiKeySheet';

export function IntegrationsScreen({
  navigation,
}: AppScreenProps<'Integrations'>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'integrations' });
  const query = useListApiKeysQuery();
  const [openKey, setOpenKey] = useState<ApiKey>();

  function openForm(): void {
    navigation.navigate('ApiKeyForm');
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title={t('title')}
          onBack={navigation.goBack}
          actions={
            <HeaderButton
              icon="add"
              label={t('form.title')}
              onPress={openForm}
            />
          }
        >
          <Text color="onHeaderSecondary">{t('introduction')}</Text>
        </Header>
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="key-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ icon: 'add', label: t('create'), onPress: openForm }}
            />
          ) : (
            <>
              <ApiKeySection
                title={t('inUse')}
                apiKeys={items.filter(apiKey => !apiKey.revoked)}
                onSelect={setOpenKey}
              />
              <ApiKeySection
                title={t('revoked')}
                apiKeys={items.filter(apiKey => apiKey.revoked)}
                onSelect={setOpenKey}
              />
            </>
          )
        }
      </QueryContent>
      {openKey && (
        <ApiKeySheet apiKey={openKey} onClose={() => setOpenKey(undefined)} />
      )}
    </Screen>
  );
}
