import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenLocksNotice } from '../../../components/HiddenLocksNotice';
import { LiveBadge } from '../../../components/LiveBadge';
import { Notice } from '../../../components/Notice';
import { PlanCanvas } from '../../../components/plan/PlanCanvas';
import { usePlanViewport } from '../../../components/plan/usePlanViewport';
import { useCanReadAllPermits } from '../../../hooks/useCanReadAllPermits';
import { usePlanWatch } from '../../../hooks/useLiveWatch';
import type { FloorPlan } from '../../../services/api';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../../../theme/MaxFontScaleContext';
import { useStyles } from '../styles';
import { usePlanScope } from '../usePlanScope';
import { LiveMarkers } from './LiveMarkers';
import { PermitFilter } from './PermitFilter';
import { SummaryPanel } from './SummaryPanel';

interface PlanViewerProps {
  plan: FloorPlan;
  requestedFilter?: string;
  highlightedPointId?: string;
  onFilterChange: (filter: string) => void;
}

/** Selects no marker state itself, so that a live update renders only the parts that display it. */
export function PlanViewer({
  plan,
  requestedFilter,
  highlightedPointId,
  onFilterChange,
}: PlanViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLive, syncedAt } = usePlanWatch(plan.id);
  const scope = usePlanScope(plan, requestedFilter, highlightedPointId);
  const viewport = usePlanViewport(plan);
  const canReadAllPermits = useCanReadAllPermits();

  return (
    <MaxFontScaleContext value={maxFontScales.imageControls}>
      <View style={styles.toolbar}>
        <PermitFilter scope={scope} onChange={onFilterChange} />
        <LiveBadge isLive={isLive} syncedAt={syncedAt} />
      </View>
      {!canReadAllPermits && (
        <View style={styles.notice}>
          <HiddenLocksNotice />
        </View>
      )}
      {plan.isReviewRequired && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            title={t('floorPlan.review.title')}
            message={t('floorPlan.review.readerMessage')}
          />
        </View>
      )}
      <PlanCanvas plan={plan} viewport={viewport}>
        <LiveMarkers
          scope={scope}
          isLive={isLive}
          viewport={viewport}
          highlightedPointId={highlightedPointId}
        />
      </PlanCanvas>
      <SummaryPanel scope={scope} isLive={isLive} />
    </MaxFontScaleContext>
  );
}
