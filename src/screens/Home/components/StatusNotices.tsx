import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../redux/hooks';
import { selectStoppedPermits } from '../../../redux/permits/selectors';
import { selectPendingEntries } from '../../../redux/queue/selectors';

/** Conditions that last until they are resolved, and cannot be dismissed. */
export function StatusNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stoppedPermits = useAppSelector(selectStoppedPermits);
  const pendingEntries = useAppSelector(selectPendingEntries);

  return (
    <>
      {stoppedPermits.map(({ id, equipmentCode, stopWorkReason }) => (
        <Notice
          key={id}
          tone="danger"
          icon="hand-left"
          title={t('home.alerts.workStopped', { equipmentCode })}
          message={stopWorkReason}
          action={{
            label: t('home.alerts.openPermit'),
            onPress: () =>
              navigation.navigate('PermitDetail', { permitId: id }),
          }}
        />
      ))}
      {pendingEntries
        .filter(entry => entry.isFailure)
        .map(({ action, pointCode }) => (
          <Notice
            key={action.actionId}
            tone="danger"
            title={t('home.alerts.unsentFailureTitle', { pointCode })}
            message={t('home.alerts.unsentFailureMessage')}
          />
        ))}
      {pendingEntries.length > 0 && (
        <Notice
          tone="neutral"
          icon="cloud-upload"
          title={t('home.alerts.unsentTitle', { count: pendingEntries.length })}
          message={t('home.alerts.unsentMessage')}
        />
      )}
    </>
  );
}
