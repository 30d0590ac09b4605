import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryListScreen } from '../../components/QueryListScreen';
import type { AppScreenProps } from '../../navigation/types';
import { useListApiKeysQuery, type ApiKey } from '../../services/api';
import { ApiKeyRow } from './components/ApiKeyRow';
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
    <>
      <QueryListScreen
        title={t('title')}
        introduction={t('introduction')}
        addButton={{ label: t('form.title'), onPress: openForm }}
        query={query}
        empty={
          <EmptyState
            icon="key-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ icon: 'add', label: t('create'), onPress: openForm }}
          />
        }
      >
        {(apiKeys, listProps) => (
          <GroupedList
            {...listProps}
            sections={[
              {
                id: 'inUse',
                title: t('inUse'),
                items: apiKeys.filter(apiKey => !apiKey.revoked),
              },
              {
                id: 'revoked',
                title: t('revoked'),
                items: apiKeys.filter(apiKey => apiKey.revoked),
              },
            ]}
            renderRow={apiKey => (
              <ApiKeyRow apiKey={apiKey} onPress={() => setOpenKey(apiKey)} />
            )}
          />
        )}
      </QueryListScreen>
      {openKey && (
        <ApiKeySheet apiKey={openKey} onClose={() => setOpenKey(undefined)} />
      )}
    </>
  );
}
