import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { OptionSheet, type Option } from '../../../components/OptionSheet';
import { DropdownChip } from '../../../components/plan/DropdownChip';
import { joinDetails } from '../../../i18n/format';
import {
  ALL_POINTS,
  OPEN_PERMITS,
  selectPlanPermitViews,
  type PlanScope,
} from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectPermit } from '../../../redux/permits/selectors';

interface PermitFilterProps {
  scope: PlanScope;
  onChange: (filter: string) => void;
}

export function PermitFilter({
  scope,
  onChange,
}: PermitFilterProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan.filter' });
  const [isOpen, setIsOpen] = useState(false);
  // Permits change with every action, so they are selected only while the sheet lists them.
  const views = useAppSelector(state =>
    isOpen ? selectPlanPermitViews(state, scope.plan) : undefined,
  );
  const permitNumber = useAppSelector(
    state => selectPermit(state, scope.filter)?.number,
  );
  const options: Option[] = [
    {
      value: OPEN_PERMITS,
      label: t('openPermits'),
      description: t('openPermitsDescription'),
      leading: <IconCircle icon="documents-outline" />,
    },
    {
      value: ALL_POINTS,
      label: t('allPoints'),
      description: t('allPointsDescription'),
      leading: <IconCircle icon="apps-outline" />,
    },
    ...(views ?? []).map(({ permit }) => ({
      value: permit.id,
      label: permit.number,
      description: joinDetails(permit.equipmentCode, permit.title),
      leading: <IconCircle icon="document-text-outline" />,
    })),
  ];
  const valueText =
    permitNumber ??
    options.find(({ value }) => value === scope.filter)?.label ??
    '';

  function selectFilter(filter: string): void {
    setIsOpen(false);
    onChange(filter);
  }

  return (
    <>
      <DropdownChip
        label={t('label', { value: valueText })}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('title')}
        options={options}
        selectedValues={[scope.filter]}
        onSelect={selectFilter}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
