import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/form/Field';
import { SelectField } from '../../../components/form/SelectField';
import { PointIcon } from '../../../components/PointIcon';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/format';
import { formatEnergy, formatPointName } from '../../../i18n/formatPoint';
import { selectEquipmentEnergyPoints } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { TestPointForm } from '../useTestPointForm';

interface EnergyPointFieldProps extends Pick<TestPointForm, 'form' | 'record'> {
  equipmentId: string;
}

/** The energy point that a test proves. It is read-only once the test is saved. */
export function EnergyPointField({
  form,
  record,
  equipmentId,
}: EnergyPointFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('catalogueForms.testPoint.fields.energyPointId');
  const options = useAppSelector(state =>
    selectEquipmentEnergyPoints(state, equipmentId),
  )
    .filter(point => !point.archived)
    .map(point => ({
      value: point.id,
      label: joinDetails(point.code, formatPointName(point)),
      description: formatEnergy(point),
      leading: <PointIcon point={point} />,
    }));

  if (record) {
    return (
      <Field label={label}>
        <Text>
          {options.find(({ value }) => value === record.energyPointId)?.label}
        </Text>
      </Field>
    );
  }
  return (
    <SelectField
      control={form.control}
      name="energyPointId"
      icon="lock-closed-outline"
      label={label}
      placeholder={t('catalogueForms.testPoint.energyPointPlaceholder')}
      options={options}
    />
  );
}
