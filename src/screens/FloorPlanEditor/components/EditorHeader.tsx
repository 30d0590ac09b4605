import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components/ActionMenu';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import { selectPlanPoints } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import {
  useDeleteFloorPlanMutation,
  type FloorPlan,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';

export function EditorHeader({
  plan: { id, name },
}: {
  plan: FloorPlan;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan' });
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [deleteFloorPlan] = useDeleteFloorPlanMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const pointCount = useAppSelector(
    state => selectPlanPoints(state, id).length,
  );

  async function deletePlan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name }),
      message: t('deletion.message', { count: pointCount }),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteFloorPlan({ id });
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      return;
    }
    showToast({ message: t('deletion.done', { name }) });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Header
        eyebrow={t('editor.eyebrow')}
        title={name}
        onBack={navigation.goBack}
        actions={
          <HeaderButton
            icon="ellipsis-horizontal"
            label={t('editor.actions')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title={name}
        actions={[
          {
            label: t('editor.rename'),
            icon: 'image-outline',
            disabledReason: offlineReason,
            onPress: () => navigation.navigate('FloorPlanForm', { planId: id }),
          },
          {
            label: t('deletion.action'),
            icon: 'trash-outline',
            isDestructive: true,
            disabledReason: offlineReason,
            onPress: deletePlan,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
