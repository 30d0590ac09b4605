import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '../../../components/AddRow';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { PlanThumbnail } from '../../../components/plan/PlanThumbnail';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCanEditLocations } from '../../../hooks/useCanEditLocations';
import { selectAllFloorPlans } from '../../../redux/catalogue/selectors';
import { selectPlanPoints } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { FloorPlan } from '../../../services/api';

export function LocationPlansSection({
  locationId,
}: {
  locationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditLocations();
  const plans = useAppSelector(selectAllFloorPlans).filter(
    plan => plan.locationId === locationId,
  );

  function openForm(): void {
    navigation.navigate('FloorPlanForm', { locationId });
  }

  if (plans.length === 0 && !canEdit) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('floorPlan.listTitle')}
        action={
          canEdit && plans.length > 0
            ? {
                label: t('common.add'),
                accessibleName: t('floorPlan.addPlan'),
                onPress: openForm,
              }
            : undefined
        }
      />
      <RowGroup>
        {plans.map(plan => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
        {plans.length === 0 && (
          <AddRow
            title={t('floorPlan.addPlan')}
            subtitle={t('floorPlan.addPlanHint')}
            onPress={openForm}
          />
        )}
      </RowGroup>
    </>
  );
}

function PlanRow({ plan }: { plan: FloorPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(
    state => selectPlanPoints(state, plan.id).length,
  );

  return (
    <ListRow
      title={plan.name}
      subtitle={t('common.pointCount', { count })}
      leading={<PlanThumbnail plan={plan} />}
      trailing={
        plan.isReviewRequired && (
          <Badge tone="warning" label={t('floorPlan.review.badge')} />
        )
      }
      onPress={() => navigation.navigate('FloorPlan', { planId: plan.id })}
    />
  );
}
