import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionCard } from '../../../components/AttentionCard';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../redux/hooks';
import { acknowledgeUnreadableFile } from '../../../redux/queue/thunks';

export function UnreadableFileCard({
  fileName,
}: {
  fileName: string;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <AttentionCard
      icon="document"
      title={t('sync.unreadable.title')}
      message={t('sync.unreadable.message')}
      instruction={t('sync.unreadable.instruction')}
    >
      <Button
        variant="secondary"
        label={t('common.acknowledge')}
        onPress={() => dispatch(acknowledgeUnreadableFile(fileName))}
      />
    </AttentionCard>
  );
}
