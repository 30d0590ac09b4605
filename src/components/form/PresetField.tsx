import type { ReactElement } from 'react';
import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGrid } from '../Chip';
import { Field } from './Field';

export interface Preset<Values> {
  label: string;
  values: Partial<Record<Path<Values>, string>>;
}

interface PresetFieldProps<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setValue' | 'clearErrors'>;
  /** The presets to offer. */
  presets: readonly Preset<Values>[];
  /** Every preset that may have filled the form, if `presets` varies. */
  allPresets?: readonly Preset<Values>[];
}

/** Buttons that each fill several fields. They never replace text that the user typed. */
export function PresetField<Values extends FieldValues>({
  form,
  presets,
  allPresets = presets,
}: PresetFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function isReplaceable(name: Path<Values>): boolean {
    const value = form.getValues(name);
    return !value || allPresets.some(({ values }) => values[name] === value);
  }

  function applyPreset({ values }: Preset<Values>): void {
    const names = (Object.keys(values) as Path<Values>[]).filter(isReplaceable);
    for (const name of names) {
      form.setValue(name, values[name] as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
      form.clearErrors(name);
    }
  }

  return (
    <Field label={t('catalogueForms.presets')}>
      <ChipGrid>
        {presets.map(preset => (
          <Chip
            key={preset.label}
            icon="add"
            label={preset.label}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
