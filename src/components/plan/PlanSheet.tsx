import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCatalogue } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { FloorPlan } from '../../services/api';
import { OptionSheet } from '../OptionSheet';
import { PlanThumbnail } from './PlanThumbnail';

interface PlanSheetProps {
  plans: readonly FloorPlan[];
  selectedId: string;
  footer?: ReactNode;
  onSelect: (planId: string) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function PlanSheet({
  plans,
  selectedId,
  footer,
  onSelect,
  onClose,
}: PlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locations } = useAppSelector(selectCatalogue);

  return (
    <OptionSheet
      isOpen
      title={t('floorPlan.listTitle')}
      options={plans.map(plan => ({
        value: plan.id,
        label: plan.name,
        description: locations[plan.locationId]?.path,
        leading: <PlanThumbnail plan={plan} />,
      }))}
      selectedValues={[selectedId]}
      footer={footer}
      onSelect={planId => {
        onClose();
        onSelect(planId);
      }}
      onClose={onClose}
    />
  );
}
