import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../redux/hooks';
import { selectConnectionStatus } from '../redux/sync/selectors';
import { useAnnouncement } from './useAnnouncement';

/** Announces the loss of the live connection once, although every mounted screen has a banner. */
export function useConnectionAnnouncement(): void {
  const { t } = useTranslation();
  const announcement = useAppSelector(state => {
    const status = selectConnectionStatus(state);
    return status === 'offline' || status === 'paused'
      ? t(`components.connection.${status}`)
      : undefined;
  });
  useAnnouncement([announcement]);
}
