import type { Preset } from '../../components/form/PresetField';
import type { TestPointValues } from '../../domain/catalogueSchemas';
import { i18n } from '../../i18n';

/** Lists the common tests. None sets a tolerance, which the planner must decide. */
export function listTestPresets(): Preset<TestPointValues>[] {
  const presets = i18n.t('catalogueForms.testPoint.presets', {
    returnObjects: true,
  });
  return Object.values(presets).map(({ label, ...values }) => ({
    label,
    values:
      'unit' in values
        ? { ...values, kind: 'measurement' }
        : { ...values, kind: 'pass_fail', instrument: '' },
  }));
}
