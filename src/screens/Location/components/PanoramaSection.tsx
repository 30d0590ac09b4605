import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '../../../components/AddRow';
import { ListRow } from '../../../components/ListRow';
import { AddPanoramaSheet } from '../../../components/panorama/AddPanoramaSheet';
import { PanoramaThumbnail } from '../../../components/panorama/PanoramaThumbnail';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useHasPermission } from '../../../hooks/useHasPermission';
import type { AppNavigation } from '../../../navigation/types';
import { selectAllPanoramas } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectHotspotPoints } from '../../../redux/panoramas/selectors';
import type { Panorama } from '../../../services/api';

/** A location's 360° views. Renders nothing if it has none and the user cannot add one. */
export function PanoramaSection({
  locationId,
}: {
  locationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const canEdit = useHasPermission('manage_catalogue');
  const [isAdding, setIsAdding] = useState(false);
  const panoramas = useAppSelector(selectAllPanoramas).filter(
    panorama => panorama.locationId === locationId,
  );

  function openPanorama(panorama: Panorama): void {
    navigation.navigate('Panorama', { panoramaId: panorama.id });
  }

  if (panoramas.length === 0 && !canEdit) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('panorama.section.title')}
        action={
          canEdit && panoramas.length > 0
            ? {
                label: t('common.add'),
                accessibleName: t('panorama.section.add'),
                onPress: () => setIsAdding(true),
              }
            : undefined
        }
      />
      <RowGroup>
        {panoramas.map(panorama => (
          <PanoramaRow
            key={panorama.id}
            panorama={panorama}
            onPress={() => openPanorama(panorama)}
          />
        ))}
        {panoramas.length === 0 && (
          <AddRow
            title={t('panorama.section.add')}
            subtitle={t('panorama.section.addHint')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </RowGroup>
      {isAdding && (
        <AddPanoramaSheet
          locationId={locationId}
          onCreated={openPanorama}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

interface PanoramaRowProps {
  panorama: Panorama;
  onPress: () => void;
}

function PanoramaRow({ panorama, onPress }: PanoramaRowProps): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector(
    state => selectHotspotPoints(state, panorama.id).length,
  );
  return (
    <ListRow
      title={panorama.name}
      subtitle={t('panorama.section.hotspotCount', { count })}
      leading={<PanoramaThumbnail panorama={panorama} />}
      onPress={onPress}
    />
  );
}
