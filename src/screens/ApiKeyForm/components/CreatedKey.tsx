import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { ResultPanel } from '../../../components/ResultPanel';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SecretCard } from '../../../components/SecretCard';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useAppSelector } from '../../../redux/hooks';
import { selectServerUrl } from '../../../redux/session/selectors';
import type { CreatedApiKey } from '../../../services/api';

export function CreatedKey({
  apiKey,
}: {
  apiKey: CreatedApiKey;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverUrl = useAppSelector(selectServerUrl);
  const [isCopied, setIsCopied] = useState(false);
  useUnsavedChangesGuard(!isCopied, {
    title: t('integrations.created.leaveTitle'),
    message: t('integrations.created.leaveMessage'),
    confirmLabel: t('integrations.created.leave'),
    cancelLabel: t('integrations.created.stay'),
  });

  return (
    <Screen
      header={
        <Header
          title={t('integrations.form.title')}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ResultPanel
        icon="key"
        tone="success"
        title={t('integrations.created.title')}
        message={apiKey.name}
      />
      <SecretCard
        secret={apiKey.key}
        variant="label"
        copyLabel={t('integrations.created.copy')}
        onCopied={() => setIsCopied(true)}
      />
      <Notice
        tone="warning"
        title={t('integrations.created.warningTitle')}
        message={t('integrations.created.warning')}
      />
      <RowGroup>
        <DetailRow
          label={t('integrations.created.reference')}
          value={`${serverUrl}/openapi.yaml`}
        />
      </RowGroup>
    </Screen>
  );
}
