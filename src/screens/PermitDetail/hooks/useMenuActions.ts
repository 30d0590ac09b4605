import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionMenu';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useShowOnPlan } from '../../../hooks/useShowOnPlan';
import { useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import type { Permit, PermitState } from '../../../services/api';
import type { ActionHandlers } from '../types';

/** Lists the issuer's secondary actions for the permit's state. */
export function useMenuActions(
  permit: Permit,
  { runCommand, openSheet }: ActionHandlers,
): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canIssue = useHasPermission('issue_permit');
  const isOwnPermit = useAppSelector(selectUserId) === permit.issuerId;
  const offlineReason = useOfflineReason();
  const showOnPlan = useShowOnPlan(permit.id);

  if (!canIssue) {
    return [];
  }

  const edit: MenuAction = {
    label: t('permitLifecycle.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('PermitForm', { permitId: permit.id }),
  };
  const reassign: MenuAction = {
    label: t('permitLifecycle.reassign.action'),
    icon: 'people-outline',
    onPress: () => openSheet('reassign'),
  };
  const extend: MenuAction = {
    label: t('permitLifecycle.extend.action'),
    icon: 'time-outline',
    onPress: () => openSheet('extend'),
  };
  const withdraw: MenuAction = {
    label: t('permitLifecycle.withdraw.action'),
    icon: 'arrow-undo-outline',
    isDestructive: true,
    onPress: () => runCommand('withdraw'),
  };
  const cancel: MenuAction = {
    label: t('permitLifecycle.cancel.action'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => runCommand('cancel'),
  };
  const deleteDraft: MenuAction = {
    label: t('permitLifecycle.delete.action'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => runCommand('delete'),
  };

  const actionsByState: Partial<Record<PermitState, MenuAction[]>> = {
    draft: isOwnPermit ? [edit, cancel, deleteDraft] : [edit, cancel],
    isolating: [reassign, extend, cancel],
    ready: [
      reassign,
      extend,
      withdraw,
      { ...cancel, disabledReason: t('permitLifecycle.cancel.withdrawFirst') },
    ],
    in_progress: [reassign, extend],
  };
  const actions =
    actionsByState[permit.state]?.map(action => ({
      disabledReason: offlineReason,
      ...action,
    })) ?? [];
  return showOnPlan && actions.length > 0 ? [showOnPlan, ...actions] : actions;
}
