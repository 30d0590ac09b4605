import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { PanoramaThumbnail } from '../../../components/panorama/PanoramaThumbnail';
import type { AppNavigation } from '../../../navigation/types';
import { selectPanorama } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint } from '../../../services/api';

/** Opens the point's 360° view, facing its hotspot. Renders nothing if it has none. */
export function PointPanoramaRow({
  point,
}: {
  point: EnergyPoint;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const panorama = useAppSelector(state =>
    selectPanorama(state, point.panoramaId),
  );

  if (!panorama) {
    return null;
  }
  return (
    <ListRow
      title={t('panorama.showPoint')}
      subtitle={panorama.name}
      leading={<PanoramaThumbnail panorama={panorama} />}
      onPress={() =>
        navigation.navigate('Panorama', {
          panoramaId: panorama.id,
          pointId: point.id,
        })
      }
    />
  );
}
