import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../components/ActionMenu';
import { formatList } from '../i18n/format';
import { useAppSelector } from '../redux/hooks';
import { selectUserId } from '../redux/session/selectors';
import type { Permit } from '../services/api';
import { useConfirmedMutation } from './useConfirmedMutation';
import { useHasPermission } from './useHasPermission';
import { useOfflineReason } from './useOfflineReason';
import { useOutcomeToast } from './useOutcomeToast';

type RecordMutation = (argument: {
  id: string;
}) => Promise<{ error?: unknown }>;

interface RecordActionOptions {
  type: 'equipment' | 'energyPoint' | 'testPoint';
  record: { id: string; code: string; archived: boolean; createdBy: string };
  mutations: Record<'archive' | 'restore' | 'delete', RecordMutation>;
  openPermits: readonly Permit[];
  /** Whether the record is known to be in a published tree, which prevents deletion. */
  isPublished: boolean;
}

/** The archive or restore action, and the delete action, of a record's detail screen. */
export function useRecordActions({
  type,
  record: { id, code: name, archived, createdBy },
  mutations,
  openPermits,
  isPublished,
}: RecordActionOptions): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const runMutation = useConfirmedMutation();
  const showOutcome = useOutcomeToast();
  const isCreator = useAppSelector(selectUserId) === createdBy;
  const isAdministrator = useHasPermission('manage_users');
  const permitNumbers = formatList(openPermits.map(permit => permit.number));

  async function restoreRecord(): Promise<void> {
    const { error } = await mutations.restore({ id });
    showOutcome(error, t('catalogue.commands.restore.done', { name }));
  }

  async function archiveRecord(): Promise<void> {
    await runMutation({
      title: t('catalogue.commands.archive.title', { name }),
      message: t(`catalogue.commands.archive.${type}`),
      confirmLabel: t('catalogue.commands.archive.action'),
      isDestructive: false,
      sendRequest: () => mutations.archive({ id }),
      successMessage: t('catalogue.commands.archive.done', { name }),
    });
  }

  async function deleteRecord(): Promise<void> {
    const isDeleted = await runMutation({
      title: t('catalogue.commands.delete.title', { name }),
      message: t(`catalogue.commands.delete.${type}`),
      confirmLabel: t('common.delete'),
      sendRequest: () => mutations.delete({ id }),
      successMessage: t('catalogue.commands.delete.done', { name }),
    });
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const restoreAction: MenuAction = {
    label: t('catalogue.commands.restore.action'),
    icon: 'arrow-undo-outline',
    disabledReason: offlineReason,
    onPress: restoreRecord,
  };
  const archiveAction: MenuAction = {
    label: t('catalogue.commands.archive.action'),
    icon: 'archive-outline',
    disabledReason: permitNumbers
      ? t('catalogue.commands.archive.inUse', { permitNumbers })
      : offlineReason,
    onPress: archiveRecord,
  };
  const deleteAction: MenuAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    disabledReason: isPublished
      ? t('catalogue.commands.delete.published')
      : offlineReason,
    onPress: deleteRecord,
  };

  return [
    archived ? restoreAction : archiveAction,
    ...(isCreator || isAdministrator ? [deleteAction] : []),
  ];
}
