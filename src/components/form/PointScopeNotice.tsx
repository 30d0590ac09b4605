import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../redux/hooks';
import { selectOpenPermitsAtPoint } from '../../redux/permits/selectors';
import type { Equipment } from '../../services/api';
import { Notice } from '../Notice';

interface PointScopeNoticeProps {
  equipment?: Equipment;
  /** Undefined for a new point. */
  pointId?: string;
}

/** Names the permits that saving a point does not affect. */
export function PointScopeNotice({
  equipment,
  pointId,
}: PointScopeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isInOpenPermit = useAppSelector(
    state =>
      pointId !== undefined &&
      selectOpenPermitsAtPoint(state, pointId).length > 0,
  );

  if (isInOpenPermit) {
    return <Notice tone="warning" message={t('catalogueForms.openPermits')} />;
  }
  if (!pointId && equipment?.treeVersion) {
    return <Notice tone="warning" message={t('catalogueForms.notInTree')} />;
  }
  return null;
}
