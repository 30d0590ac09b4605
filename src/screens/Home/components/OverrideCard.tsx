import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionCard } from '../../../components/AttentionCard';
import { Button } from '../../../components/Button';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import {
  useAcknowledgeNoticeMutation,
  type OverrideNotice,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';

export function OverrideCard({
  notice,
}: {
  notice: OverrideNotice;
}): ReactElement {
  const { id, lockNumber, pointCode, reason } = notice;
  const { t } = useTranslation();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [acknowledgeNotice] = useAcknowledgeNoticeMutation();

  async function sendAcknowledgement(): Promise<void> {
    const { error } = await acknowledgeNotice({ id });
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  return (
    <AttentionCard
      icon="lock-open"
      title={t('home.override.title', { pointCode })}
      subtitle={joinDetails(
        lockNumber && t('common.numberedLock', { lockNumber }),
        notice.permitNumber,
        formatTimestamp(notice.at),
      )}
      message={t('home.override.message', {
        name: notice.removedByName,
        reason,
      })}
      instruction={t('home.override.instruction')}
    >
      <Button
        variant="secondary"
        label={t('common.acknowledge')}
        disabledReason={offlineReason}
        onPress={sendAcknowledgement}
      />
    </AttentionCard>
  );
}
