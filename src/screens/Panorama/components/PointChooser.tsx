import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components/OptionSheet';
import { PointIcon } from '../../../components/PointIcon';
import { joinDetails } from '../../../i18n/format';
import { formatPointName } from '../../../i18n/formatPoint';
import {
  selectEquipment,
  selectPanorama,
} from '../../../redux/catalogue/selectors';
import { useAppStore } from '../../../redux/hooks';
import { listCandidatePoints } from '../../../redux/panoramas/selectors';
import type { Panorama } from '../../../services/api';

interface PointChooserProps {
  panorama: Panorama;
  onSelect: (pointId: string) => void;
  onClose: () => void;
}

export function PointChooser({
  panorama,
  onSelect,
  onClose,
}: PointChooserProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();

  // Read once: a site can have tens of thousands of points.
  const options = useMemo(() => {
    const state = store.getState();
    return listCandidatePoints(state, panorama).map(point => {
      const equipment = selectEquipment(state, point.equipmentId);
      const currentPanorama = selectPanorama(state, point.panoramaId);
      return {
        value: point.id,
        label: joinDetails(point.code, formatPointName(point)),
        description: joinDetails(
          equipment?.code,
          currentPanorama
            ? t('panorama.hotspots.inOtherView', { name: currentPanorama.name })
            : equipment?.name,
        ),
        leading: <PointIcon point={point} />,
      };
    });
  }, [store, panorama, t]);

  return (
    <OptionSheet
      isOpen
      title={t('panorama.hotspots.choosePoint')}
      emptyMessage={t('panorama.hotspots.noCandidates')}
      options={options}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
