import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { formatScope } from '../../../i18n/apiKeyText';
import { formatDateTime } from '../../../i18n/format';
import { useRevokeApiKeyMutation, type ApiKey } from '../../../services/api';

interface ApiKeySheetProps {
  apiKey: ApiKey;
  onClose: () => void;
}

export function ApiKeySheet({
  apiKey,
  onClose,
}: ApiKeySheetProps): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const runMutation = useConfirmedMutation();
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const { id, name, lastUsedAt, revokedAt } = apiKey;

  async function confirmRevocation(): Promise<void> {
    const isRevoked = await runMutation({
      title: t('integrations.revocation.title', { name }),
      message: t('integrations.revocation.message'),
      confirmLabel: t('integrations.revocation.confirm'),
      successMessage: t('integrations.revocation.done'),
      sendRequest: () => revokeApiKey({ id }),
    });
    if (isRevoked) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      label={name}
      title={name}
      onClose={onClose}
      footer={
        <>
          {!apiKey.revoked && (
            <Button
              variant="danger"
              label={t('integrations.revocation.action')}
              disabledReason={offlineReason}
              onPress={confirmRevocation}
            />
          )}
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </>
      }
    >
      <RowGroup>
        <DetailRow label={t('integrations.key')} value={`${apiKey.prefix}…`} />
        <DetailRow
          label={t('integrations.access')}
          value={apiKey.scopes.map(formatScope).join(', ')}
        />
        <DetailRow label={t('integrations.actsAs')} value={apiKey.userName} />
        <DetailRow
          label={t('integrations.lastUsedAt')}
          value={
            lastUsedAt
              ? formatDateTime(lastUsedAt)
              : t('integrations.neverUsed')
          }
        />
        <DetailRow
          label={t('integrations.createdAt')}
          value={formatDateTime(apiKey.createdAt)}
        />
        <DetailRow
          label={t('integrations.createdBy')}
          value={apiKey.createdByName}
        />
        <DetailRow
          label={t('integrations.revoked')}
          value={revokedAt && formatDateTime(revokedAt)}
        />
      </RowGroup>
    </Sheet>
  );
}
