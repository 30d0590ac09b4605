import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TagFailure } from '../../domain/resolveScan';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { Tone } from '../../theme/colors';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ResultPanel } from '../ResultPanel';

interface FailureAppearance {
  icon: IconName;
  tone: Tone;
  /** Whether an outdated cache can cause the outcome. */
  isSyncOffered?: boolean;
}

const appearances: Record<TagFailure['outcome'], FailureAppearance> = {
  unregistered: { icon: 'help-circle', tone: 'warning', isSyncOffered: true },
  blank: { icon: 'pricetag-outline', tone: 'neutral' },
  foreign: { icon: 'card-outline', tone: 'neutral' },
  malformed: { icon: 'bandage', tone: 'warning' },
  uid_mismatch: { icon: 'copy', tone: 'danger', isSyncOffered: true },
  archived: { icon: 'archive', tone: 'warning' },
  catalogue_missing: {
    icon: 'cloud-download',
    tone: 'primary',
    isSyncOffered: true,
  },
};

interface TagFailurePanelProps {
  failure: TagFailure;
  onSync: () => Promise<void>;
}

export function TagFailurePanel({
  failure,
  onSync,
}: TagFailurePanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const { icon, tone, isSyncOffered } = appearances[failure.outcome];
  const code = 'point' in failure ? failure.point.code : '';

  return (
    <ResultPanel
      icon={icon}
      tone={tone}
      title={t(`scan.failures.${failure.outcome}.title`, { code })}
      message={t(`scan.failures.${failure.outcome}.message`, { code })}
    >
      {isSyncOffered && (
        <Button
          variant="text"
          icon="sync"
          label={t('scan.syncAndRetry')}
          disabledReason={offlineReason}
          onPress={onSync}
        />
      )}
      {failure.outcome === 'archived' && (
        <Button
          variant="text"
          label={t('scan.viewPoint', { code })}
          onPress={() =>
            navigation.navigate('PointDetail', { pointId: failure.point.id })
          }
        />
      )}
    </ResultPanel>
  );
}
