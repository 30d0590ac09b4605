import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import type { ActionHandlers, PermitProps } from '../types';
import { useCanScan } from './useCanScan';
import { useIsTreeOutdated } from './useIsTreeOutdated';
import { useStartDisabledReason } from './useStartDisabledReason';

export interface FooterContent {
  buttons: ButtonProps[];
  /** Why a button is disabled. */
  caption?: string;
}

/** Lists the main actions for the permit's state and the user's role. */
export function useFooterButtons(
  permitProps: PermitProps,
  { runCommand, openSheet }: ActionHandlers,
): FooterContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permit, isLive } = permitProps;
  const canIssue = useHasPermission('issue_permit');
  const canScan = useCanScan(permitProps);
  const isTreeOutdated = useIsTreeOutdated(permit);
  const offlineReason = useOfflineReason();
  const startReason = useStartDisabledReason(permit, isLive);
  const params = { permitId: permit.id };

  const scan: ButtonProps = {
    label: t('permitDetail.scanTag'),
    icon: 'radio-outline',
    variant: canIssue && !startReason ? 'secondary' : 'primary',
    onPress: () => navigation.navigate('PermitScan', params),
  };
  const update: ButtonProps = {
    label: t('permitLifecycle.updateDraft'),
    icon: 'refresh',
    isDisabled: Boolean(offlineReason),
    onPress: () => navigation.navigate('PermitForm', params),
  };
  const release: ButtonProps = {
    label: t('permitLifecycle.release.action'),
    icon: 'paper-plane',
    isDisabled: Boolean(offlineReason),
    onPress: () => runCommand('release'),
  };
  const start: ButtonProps = {
    label: t('permitLifecycle.start.action'),
    icon: 'play',
    isDisabled: Boolean(startReason) || permit.state !== 'ready',
    onPress: () => openSheet('start'),
  };
  const resume: ButtonProps = {
    label: t('permitLifecycle.resume.action'),
    icon: 'play',
    isDisabled: Boolean(startReason),
    onPress: () => runCommand('resume'),
  };
  const endWork: ButtonProps = {
    label: t('permitLifecycle.end.action'),
    icon: 'stop',
    variant: permit.stopWorkReason ? 'secondary' : 'primary',
    isDisabled: Boolean(offlineReason),
    onPress: () => openSheet('endWork'),
  };

  function getIssuerFooter(): FooterContent | undefined {
    switch (permit.state) {
      case 'draft':
        return {
          buttons: [isTreeOutdated ? update : release],
          caption: offlineReason,
        };
      case 'isolating':
        // The status notice lists the start blockers.
        return { buttons: [start] };
      case 'ready':
        return { buttons: [start], caption: startReason };
      case 'in_progress':
        return permit.stopWorkReason
          ? { buttons: [endWork, resume], caption: startReason }
          : { buttons: [endWork], caption: offlineReason };
      default:
        return undefined;
    }
  }

  const { buttons = [], caption } =
    (canIssue ? getIssuerFooter() : undefined) ?? {};
  return { buttons: canScan ? [scan, ...buttons] : buttons, caption };
}
