import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { UnsentFailureNotices } from '../../../components/UnsentFailureNotices';
import { useAppSelector } from '../../../redux/hooks';
import { selectStoppedPermits } from '../../../redux/permits/selectors';
import { QueueNotice } from './QueueNotice';

/** Conditions that last until they are resolved, and cannot be dismissed. */
export function StatusNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stoppedPermits = useAppSelector(selectStoppedPermits, shallowEqual);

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
      <UnsentFailureNotices />
      <QueueNotice />
    </>
  );
}
