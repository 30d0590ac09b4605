import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { energyTypeIcons } from '../../../components/EnergyTypeIcon';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { ENERGY_TYPES } from '../../../domain/energyTypes';
import type { EnergyPointForm } from '../useEnergyPointForm';

export function SourceFields({
  form: { control, setFocus },
}: Pick<EnergyPointForm, 'form'>): ReactElement {
  const { t } = useTranslation();
  const text = t('catalogueForms.energyPoint', { returnObjects: true });

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={text.fields.code}
        placeholder={text.codePlaceholder}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <TextField
        control={control}
        name="name"
        label={t('catalogueForms.optional', { label: text.fields.name })}
        placeholder={text.namePlaceholder}
      />
      <ChoiceField
        control={control}
        name="energyType"
        label={text.fields.energyType}
        hint={text.energyTypeHint}
        options={ENERGY_TYPES.map(value => ({
          value,
          label: t(`common.energyTypes.${value}`),
          icon: energyTypeIcons[value],
        }))}
      />
      <TextField
        control={control}
        name="energyMagnitude"
        label={t('catalogueForms.optional', {
          label: text.fields.energyMagnitude,
        })}
        placeholder={text.magnitudePlaceholder}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
