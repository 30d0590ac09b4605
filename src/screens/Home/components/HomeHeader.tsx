import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { useNow } from '../../../hooks/useNow';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { useAppSelector } from '../../../redux/hooks';
import { selectCurrentUser } from '../../../redux/session/selectors';
import type { HomeData } from '../hooks/useHomeData';
import { Counts } from './Counts';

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

export function HomeHeader({ data, hasCounts }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const user = useAppSelector(selectCurrentUser);
  const syncSummary = useSyncSummary();

  return (
    <Header
      isLarge
      eyebrow={t(`home.greetings.${getDayPeriod(now)}`)}
      title={user?.name ?? ''}
      actions={
        <HeaderButton
          icon={syncSummary.icon}
          label={`${t('sync.title')}, ${syncSummary.text}`}
          onPress={() => navigation.navigate('Sync')}
        />
      }
    >
      <Counts data={data} hasValues={hasCounts} />
    </Header>
  );
}
