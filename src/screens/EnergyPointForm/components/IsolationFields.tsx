import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PresetField, type Preset } from '../../../components/form/PresetField';
import { TextField } from '../../../components/form/TextField';
import type { EnergyPointValues } from '../../../domain/catalogueSchemas';
import type { catalogueForms } from '../../../i18n/en/catalogueForms';
import type { EnergyPointForm } from '../useEnergyPointForm';

type Devices = typeof catalogueForms.energyPoint.presets;

const deviceNamesByEnergyType: Record<
  EnergyPointValues['energyType'],
  (keyof Devices)[]
> = {
  '': ['breaker', 'gateValve'],
  electrical: ['breaker', 'isolator'],
  pneumatic: ['ballValve', 'gateValve'],
  hydraulic: ['ballValve', 'gateValve'],
  thermal: ['ballValve', 'gateValve'],
  chemical: ['ballValve', 'gateValve'],
  mechanical: ['pin', 'block'],
  gravitational: ['block', 'pin'],
  other: ['isolator', 'ballValve'],
};

function toPreset(values: Devices[keyof Devices]): Preset<EnergyPointValues> {
  return { label: values.device, values };
}

export function IsolationFields({
  form,
  record,
}: Pick<EnergyPointForm, 'form' | 'record'>): ReactElement {
  const { t } = useTranslation();
  const text = t('catalogueForms.energyPoint', { returnObjects: true });
  const { control } = form;
  const energyType = useWatch({ control, name: 'energyType' });

  return (
    <>
      {!record && (
        <PresetField
          form={form}
          presets={deviceNamesByEnergyType[energyType].map(name =>
            toPreset(text.presets[name]),
          )}
          allPresets={Object.values(text.presets).map(toPreset)}
        />
      )}
      <TextField
        control={control}
        name="device"
        label={text.fields.device}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('method')}
      />
      <TextField
        control={control}
        name="method"
        label={text.fields.method}
        placeholder={text.methodPlaceholder}
        multiline
      />
      <TextField
        control={control}
        name="normalState"
        label={t('catalogueForms.optional', { label: text.fields.normalState })}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('isolatedState')}
      />
      <TextField
        control={control}
        name="isolatedState"
        label={t('catalogueForms.optional', {
          label: text.fields.isolatedState,
        })}
      />
    </>
  );
}
