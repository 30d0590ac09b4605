import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '../../components/AsyncContent';
import { ResultPanel } from '../../components/ResultPanel';
import { SheetFrame } from '../../components/SheetFrame';
import { findPointSteps } from '../../domain/pointTask';
import { usePermitWatch } from '../../hooks/useLiveWatch';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPermit,
  selectPermitPoints,
} from '../../redux/permits/selectors';
import { getErrorMessage } from '../../services/errorMessages';
import { TaskSwitch } from './TaskSwitch';

export function PointActionScreen({
  route,
  navigation,
}: AppScreenProps<'PointAction'>): ReactElement {
  const { permitId, pointId, tagUid } = route.params;
  const { t } = useTranslation();
  const { isLive, error, refetch } = usePermitWatch(permitId);
  const permit = useAppSelector(state => selectPermit(state, permitId));
  const points = useAppSelector(state => selectPermitPoints(state, permitId));
  const steps = points && findPointSteps(points, pointId);

  if (permit && steps) {
    return (
      <TaskSwitch
        key={`${permitId} ${pointId} ${tagUid}`}
        pointId={pointId}
        target={{ ...steps, permit, points, isLive, scannedTagUid: tagUid }}
      />
    );
  }
  return (
    <SheetFrame label={t('pointAction.label')} onClose={navigation.goBack}>
      <AsyncContent
        hasData={points !== undefined}
        isLoading={!error}
        errorMessage={error && getErrorMessage(error)}
        onRetry={refetch}
      >
        <ResultPanel
          icon="hand-left"
          tone="danger"
          title={t('pointAction.notInPermit.title')}
          message={t('pointAction.notInPermit.message')}
        />
      </AsyncContent>
    </SheetFrame>
  );
}
