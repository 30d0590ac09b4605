import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  type ControlledFieldProps,
} from '../../../components/form/Field';
import { PickerField } from '../../../components/form/PickerField';
import { Notice } from '../../../components/Notice';
import { PlanSheet } from '../../../components/plan/PlanSheet';
import { Sheet } from '../../../components/Sheet';
import { toVector } from '../../../domain/planPosition';
import { formatPosition } from '../../../i18n/formatPosition';
import { selectEquipmentPlans } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { PlanPosition } from '../../../services/api';
import { PositionPicker } from './PositionPicker';

interface PlanPositionFieldProps<
  Values extends FieldValues,
  Output,
> extends Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'> {
  equipmentId: string;
  /** The point being edited, if it exists already. */
  pointId?: string;
}

/** A field whose value is a PlanPosition or null. */
export function PlanPositionField<Values extends FieldValues, Output>({
  control,
  name,
  equipmentId,
  pointId,
}: PlanPositionFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan.field' });
  const { field, fieldState } = useController({ control, name });
  const plans = useAppSelector(state =>
    selectEquipmentPlans(state, equipmentId),
  );
  const [pickerPlanId, setPickerPlanId] = useState<string>();
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const position: PlanPosition | null = field.value;
  const plan = plans.find(({ id }) => id === position?.planId);
  const pickerPlan = plans.find(({ id }) => id === pickerPlanId);

  function changePosition(newPosition: PlanPosition | null): void {
    field.onChange(newPosition);
    setPickerPlanId(undefined);
  }

  if (plans.length === 0) {
    return (
      <Field label={t('label')} errorMessage={fieldState.error?.message}>
        <Notice tone="neutral" icon="map-outline" message={t('noPlans')} />
      </Field>
    );
  }
  return (
    <>
      <PickerField
        icon="map-outline"
        label={t('label')}
        placeholder={t('placeholder')}
        valueText={plan?.name}
        hint={position ? formatPosition(toVector(position)) : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => setPickerPlanId((plan ?? plans[0])?.id)}
      />
      {pickerPlan && (
        <Sheet
          isOpen
          isScrollable={false}
          label={t('label')}
          title={t('label')}
          onClose={() => setPickerPlanId(undefined)}
        >
          <PositionPicker
            key={pickerPlan.id}
            plan={pickerPlan}
            position={position}
            pointId={pointId}
            onChoosePlan={() => setIsPlanSheetOpen(true)}
            onChange={changePosition}
            onCancel={() => setPickerPlanId(undefined)}
          />
        </Sheet>
      )}
      {pickerPlan && isPlanSheetOpen && (
        <PlanSheet
          plans={plans}
          selectedId={pickerPlan.id}
          onSelect={setPickerPlanId}
          onClose={() => setIsPlanSheetOpen(false)}
        />
      )}
    </>
  );
}
