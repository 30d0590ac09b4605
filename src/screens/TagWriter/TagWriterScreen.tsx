import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';
import { selectPoint } from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';
import { PointTagWriter } from './components/PointTagWriter';
import { WriteSummary } from './components/WriteSummary';

export function TagWriterScreen({
  navigation,
  route,
}: AppScreenProps<'TagWriter'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [{ pointIds, index }, setQueue] = useState({
    pointIds: route.params.pointIds,
    index: 0,
  });
  const pointId = pointIds[index];
  const point = useAppSelector(state =>
    pointId === undefined ? undefined : selectPoint(state, pointId),
  );
  const isBatch = route.params.pointIds.length > 1;

  // The cached catalogue decides whether a tag may be overwritten, so refresh it for each point.
  useEffect(() => {
    void dispatch(syncNow());
  }, [dispatch, pointId]);

  const header = (
    <Header title={t('nfc.writer.title')} onBack={navigation.goBack} />
  );
  const batch = {
    position: index + 1,
    total: pointIds.length,
    onNext: (): void => setQueue({ pointIds, index: index + 1 }),
    onFinish: (): void => setQueue({ pointIds, index: pointIds.length }),
  };

  if (pointId === undefined) {
    return (
      <WriteSummary
        header={header}
        pointIds={pointIds}
        onWritePoints={ids => setQueue({ pointIds: ids, index: 0 })}
      />
    );
  }
  if (point === undefined) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="help-circle-outline"
          title={t('nfc.pointMissing.title')}
          message={t('nfc.pointMissing.message')}
          action={
            isBatch
              ? { label: t('nfc.writer.skip'), onPress: batch.onNext }
              : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <PointTagWriter
      key={point.id}
      header={header}
      point={point}
      batch={isBatch ? batch : undefined}
    />
  );
}
