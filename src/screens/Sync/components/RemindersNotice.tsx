import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useDependencies } from '../../../device/DependenciesContext';
import { useAppSelector } from '../../../redux/hooks';
import { selectAreRemindersDenied } from '../../../redux/reminders/slice';

export function RemindersNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useDependencies();
  const isDenied = useAppSelector(selectAreRemindersDenied);

  if (!isDenied) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('sync.reminders.deniedTitle')}
      message={t('sync.reminders.deniedMessage')}
      action={{
        label: t('sync.reminders.openSettings'),
        onPress: () => notifications.openSettings(),
      }}
    />
  );
}
