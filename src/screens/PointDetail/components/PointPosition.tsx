import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ZoomablePhoto } from '../../../components/ZoomablePhoto';
import type { EnergyPoint } from '../../../services/api';
import { PointPanoramaRow } from './PointPanoramaRow';
import { PointPlanRow } from './PointPlanRow';

/** The photo, floor plan and 360° view that lead a worker to an energy point. */
export function PointPosition({ point }: { point: EnergyPoint }): ReactElement {
  const { t } = useTranslation();
  const { code, photoUrl, planId, panoramaId } = point;

  return (
    <>
      {(photoUrl || planId || panoramaId) && (
        <SectionHeader title={t('catalogue.point.position', { code })} />
      )}
      {photoUrl && (
        <ZoomablePhoto url={photoUrl} label={t('media.pointPhoto', { code })} />
      )}
      <PointPlanRow pointId={point.id} />
      {panoramaId && (
        <RowGroup>
          <PointPanoramaRow point={point} />
        </RowGroup>
      )}
    </>
  );
}
