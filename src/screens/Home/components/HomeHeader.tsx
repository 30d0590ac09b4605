import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import type { IconName } from '../../../components/Icon';
import { useNow } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectPendingEntries } from '../../../redux/queue/selectors';
import { selectCurrentUser } from '../../../redux/session/selectors';
import { selectConnectionStatus } from '../../../redux/sync/selectors';
import { syncNow } from '../../../redux/sync/thunks';
import type { RootState } from '../../../redux/types';
import { getErrorMessage } from '../../../services/errorMessages';
import type { HomeData } from '../hooks/useHomeData';
import { Counts } from './Counts';

/** With larger text, the counts would make the fixed header fill the screen. */
const MAX_COUNTS_FONT_SCALE = 1.35;

interface HomeHeaderProps {
  data: HomeData;
  hasCounts: boolean;
}

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

function selectSyncIcon(state: RootState): IconName {
  const status = selectConnectionStatus(state);
  if (status === 'offline') {
    return 'cloud-offline-outline';
  }
  if (selectPendingEntries(state).length > 0) {
    return 'cloud-upload-outline';
  }
  return status === 'live' ? 'cloud-done-outline' : 'cloud-outline';
}

export function HomeHeader({ data, hasCounts }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const user = useAppSelector(selectCurrentUser);
  const syncIcon = useAppSelector(selectSyncIcon);

  async function syncAndReport(): Promise<void> {
    const error = await store.dispatch(syncNow());
    const count = selectPendingEntries(store.getState()).length;
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } else if (count > 0) {
      const message = t('home.alerts.unsentTitle', { count });
      showToast({ tone: 'neutral', message });
    } else {
      showToast({ message: t('home.synced') });
    }
  }

  return (
    <Header
      isLarge
      eyebrow={t(`home.greetings.${getDayPeriod(now)}`)}
      title={user?.name ?? ''}
      actions={
        <HeaderButton
          icon={syncIcon}
          label={t('home.syncNow')}
          onPress={syncAndReport}
        />
      }
    >
      {fontScale <= MAX_COUNTS_FONT_SCALE && (
        <Counts data={data} hasValues={hasCounts} />
      )}
    </Header>
  );
}
