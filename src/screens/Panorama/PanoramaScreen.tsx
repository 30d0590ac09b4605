import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import type { AppScreenProps } from '../../navigation/types';
import { selectPanorama } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { PanoramaViewer } from './components/PanoramaViewer';

export function PanoramaScreen({
  route,
}: AppScreenProps<'Panorama'>): ReactElement {
  const { t } = useTranslation();
  const { panoramaId, pointId } = route.params;
  const panorama = useAppSelector(state => selectPanorama(state, panoramaId));

  if (panorama) {
    return (
      <PanoramaViewer
        key={panoramaId}
        panorama={panorama}
        initialPointId={pointId}
      />
    );
  }
  return (
    <MissingRecordScreen
      headerTitle={t('panorama.title')}
      icon="globe-outline"
      title={t('panorama.notFound.title')}
      message={t('panorama.notFound.message')}
    />
  );
}
