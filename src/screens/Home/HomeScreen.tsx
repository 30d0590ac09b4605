import { memo, useDeferredValue, type ReactElement } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { useFirstSync } from '../../hooks/useFirstSync';
import { AttentionSection } from './components/AttentionSection';
import { HomeEmptyState } from './components/HomeEmptyState';
import { HomeHeader } from './components/HomeHeader';
import { PermitListWatcher } from './components/PermitListWatcher';
import { PermitSection } from './components/PermitSection';
import { SetupGuide } from './components/SetupGuide';
import { Shortcuts } from './components/Shortcuts';
import { StatusNotices } from './components/StatusNotices';
import { TaskSection } from './components/TaskSection';
import { useHomeData, type HomeData } from './hooks/useHomeData';

export function HomeScreen(): ReactElement {
  // Home stays mounted below other screens, whose live updates must not wait for its render.
  return <HomeContent data={useDeferredValue(useHomeData())} />;
}

const HomeContent = memo(function HomeContent({
  data,
}: {
  data: HomeData;
}): ReactElement {
  const firstSync = useFirstSync();
  // Deferred with `data`, which would otherwise appear empty when the first download ends.
  const isLoading = useDeferredValue(firstSync.isLoading);
  const errorMessage = useDeferredValue(firstSync.errorMessage);
  const hasCounts = !isLoading && !errorMessage;

  return (
    <Screen
      header={<HomeHeader data={data} hasCounts={hasCounts} />}
      onRefresh={firstSync.onRetry}
    >
      {data.isOverview && <PermitListWatcher />}
      <StatusNotices />
      <AttentionSection />
      <Shortcuts />
      <AsyncContent
        isLoading={isLoading}
        errorMessage={errorMessage}
        onRetry={firstSync.onRetry}
        hasData={data.permits.length > 0}
        skeleton={<CardsSkeleton />}
        empty={
          <SetupGuide
            fallback={<HomeEmptyState isOverview={data.isOverview} />}
          />
        }
      >
        <TaskSection tasks={data.tasks} />
        <PermitSection permits={data.permits} isOverview={data.isOverview} />
      </AsyncContent>
    </Screen>
  );
});
