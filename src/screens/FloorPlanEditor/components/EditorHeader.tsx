import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionMenu';
import { Header } from '../../../components/Header';
import { HeaderMenu } from '../../../components/HeaderMenu';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { selectPlanPoints } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import {
  useDeleteFloorPlanMutation,
  type FloorPlan,
} from '../../../services/api';

export function EditorHeader({
  plan: { id, name },
}: {
  plan: FloorPlan;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMutation = useConfirmedMutation();
  const offlineReason = useOfflineReason();
  const [deleteFloorPlan] = useDeleteFloorPlanMutation();
  const pointCount = useAppSelector(
    state => selectPlanPoints(state, id).length,
  );

  async function deletePlan(): Promise<void> {
    const isDeleted = await runMutation({
      title: t('catalogue.commands.delete.title', { name }),
      message: t('floorPlan.deletion.message', { count: pointCount }),
      confirmLabel: t('floorPlan.deletion.action'),
      sendRequest: () => deleteFloorPlan({ id }),
      successMessage: t('catalogue.commands.delete.done', { name }),
    });
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const actions: MenuAction[] = [
    {
      label: t('floorPlan.editor.rename'),
      icon: 'image-outline',
      disabledReason: offlineReason,
      onPress: () => navigation.navigate('FloorPlanForm', { planId: id }),
    },
    {
      label: t('floorPlan.deletion.action'),
      icon: 'trash-outline',
      isDestructive: true,
      disabledReason: offlineReason,
      onPress: deletePlan,
    },
  ];

  return (
    <Header
      eyebrow={t('floorPlan.editor.eyebrow')}
      title={name}
      onBack={navigation.goBack}
      actions={
        <HeaderMenu
          label={t('floorPlan.editor.actions')}
          title={name}
          actions={actions}
        />
      }
    />
  );
}
