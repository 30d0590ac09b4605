import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { ControlledFieldProps } from '../../../components/form/Field';
import { PickerField } from '../../../components/form/PickerField';
import { OptionSheet } from '../../../components/OptionSheet';
import { AddPanoramaSheet } from '../../../components/panorama/AddPanoramaSheet';
import { PanoramaThumbnail } from '../../../components/panorama/PanoramaThumbnail';
import { getHotspotDirection } from '../../../domain/hotspot';
import { formatDirection } from '../../../i18n/formatDirection';
import {
  selectCatalogue,
  selectEquipment,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectSitePanoramas } from '../../../redux/panoramas/selectors';
import type { Hotspot, Panorama } from '../../../services/api';
import { AimSheet } from './AimSheet';

interface HotspotFieldProps<Values extends FieldValues, Output> extends Pick<
  ControlledFieldProps<Values, Output>,
  'control' | 'name'
> {
  equipmentId: string;
  pointId?: string;
}

type Step = { type: 'choose' | 'add' } | { type: 'aim'; panorama: Panorama };

/** Picks a 360° view at the equipment's site and a direction in it. The value is a Hotspot or null. */
export function HotspotField<Values extends FieldValues, Output>({
  control,
  name,
  equipmentId,
  pointId,
}: HotspotFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [step, setStep] = useState<Step>();
  const { locations } = useAppSelector(selectCatalogue);
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const panoramas = useAppSelector(state =>
    selectSitePanoramas(state, equipment?.siteId),
  );
  const hotspot: Hotspot | null = field.value;

  function findPanorama(panoramaId?: string): Panorama | undefined {
    return panoramas.find(({ id }) => id === panoramaId);
  }

  function startAiming(panorama?: Panorama): void {
    setStep(panorama && { type: 'aim', panorama });
  }

  function closeSheet(): void {
    setStep(undefined);
  }

  function changeValue(value: Hotspot | null): void {
    field.onChange(value);
    closeSheet();
  }

  return (
    <>
      <PickerField
        label={t('panorama.title')}
        icon="globe-outline"
        placeholder={t('panorama.field.placeholder')}
        valueText={findPanorama(hotspot?.panoramaId)?.name}
        hint={
          hotspot ? formatDirection(getHotspotDirection(hotspot)) : undefined
        }
        errorMessage={fieldState.error?.message}
        onPress={() => setStep({ type: 'choose' })}
      />
      <OptionSheet
        isOpen={step?.type === 'choose'}
        title={t('panorama.field.chooseView')}
        emptyMessage={t('panorama.field.noViews')}
        options={panoramas.map(panorama => ({
          value: panorama.id,
          label: panorama.name,
          description: locations[panorama.locationId]?.path,
          leading: <PanoramaThumbnail panorama={panorama} />,
        }))}
        selectedValues={hotspot ? [hotspot.panoramaId] : []}
        onSelect={panoramaId => startAiming(findPanorama(panoramaId))}
        onClose={closeSheet}
        footer={
          <>
            <Button
              label={t('panorama.section.add')}
              icon="add"
              variant="secondary"
              onPress={() => setStep({ type: 'add' })}
            />
            {hotspot && (
              <Button
                label={t('panorama.hotspots.remove')}
                variant="text"
                onPress={() => changeValue(null)}
              />
            )}
          </>
        }
      />
      {step?.type === 'add' && equipment && (
        <AddPanoramaSheet
          locationId={equipment.locationId}
          onCreated={startAiming}
          onClose={closeSheet}
        />
      )}
      {step?.type === 'aim' && (
        <AimSheet
          panorama={step.panorama}
          pointId={pointId}
          initialHotspot={hotspot}
          onConfirm={changeValue}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
