import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { PlanSheet } from '../../../components/plan/PlanSheet';
import { useCanEditLocations } from '../../../hooks/useCanEditLocations';
import { selectAllFloorPlans } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { FloorPlan } from '../../../services/api';

interface PlanHeaderProps {
  plan: FloorPlan;
  onPlanChange: (planId: string) => void;
}

export function PlanHeader({
  plan,
  onPlanChange,
}: PlanHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditLocations();
  const plans = useAppSelector(selectAllFloorPlans);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const actions = (
    <>
      {canEdit && (
        <HeaderButton
          icon="create-outline"
          label={t('floorPlan.editPlan')}
          onPress={() =>
            navigation.navigate('FloorPlanEditor', { planId: plan.id })
          }
        />
      )}
      <HeaderButton
        icon="layers-outline"
        label={t('floorPlan.switchPlan')}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );
  const addButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('floorPlan.addPlan')}
      onPress={() => navigation.navigate('FloorPlanForm', {})}
    />
  );

  return (
    <>
      <Header title={plan.name} onBack={navigation.goBack} actions={actions} />
      {isSheetOpen && (
        <PlanSheet
          plans={plans}
          selectedId={plan.id}
          footer={canEdit ? addButton : undefined}
          onSelect={onPlanChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
