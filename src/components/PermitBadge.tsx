import type { ComponentProps, ReactElement } from 'react';

import { isPermitActive } from '../domain/permitView';
import type { PermitView } from '../domain/permitView';
import { i18n } from '../i18n';
import { useAppSelector } from '../redux/hooks';
import { selectIsPermitLive } from '../redux/live/selectors';
import type { PermitState } from '../services/api';
import type { Tone } from '../theme/colors';
import { Badge } from './Badge';

const stateTones: Record<PermitState, Tone> = {
  draft: 'neutral',
  isolating: 'warning',
  ready: 'success',
  in_progress: 'primary',
  restoring: 'warning',
  closed: 'neutral',
  cancelled: 'neutral',
};

/** Describes the permit's state, unless stopped work or a failed test takes precedence. */
export function getPermitBadgeProps(
  permit: PermitView,
  isLive: boolean,
): ComponentProps<typeof Badge> {
  if (permit.stopWorkReason) {
    return {
      tone: 'danger',
      icon: 'hand-left',
      label: i18n.t('permits.stopWork'),
    };
  }
  if (isPermitActive(permit) && permit.markerCounts.failed > 0) {
    return {
      tone: 'danger',
      icon: 'warning',
      label: i18n.t('common.markerStates.failed'),
    };
  }
  if (permit.state === 'ready' && !isLive) {
    return {
      tone: 'neutral',
      isOutlined: true,
      label: i18n.t('permits.lastSeenReady'),
    };
  }
  return {
    tone: stateTones[permit.state],
    label: i18n.t(`common.permitStates.${permit.state}`),
  };
}

interface PermitBadgeProps {
  permit: PermitView;
}

export function PermitBadge({ permit }: PermitBadgeProps): ReactElement {
  const isLive = useAppSelector(state => selectIsPermitLive(state, permit.id));
  return <Badge {...getPermitBadgeProps(permit, isLive)} />;
}
