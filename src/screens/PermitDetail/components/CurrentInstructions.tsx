import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextCard } from '../../../components/TextCard';
import type { Permit } from '../../../services/api';
import { isRemovingLocks } from '../pointGroups';

export function isShutdownDue({ state, lockCount }: Permit): boolean {
  return state === 'isolating' && lockCount === 0;
}

/** The tree's instructions that apply now: before the first lock, or during restoration. */
export function CurrentInstructions({
  permit,
}: {
  permit: Permit;
}): ReactElement | null {
  const { t } = useTranslation();

  if (isShutdownDue(permit)) {
    return (
      <TextCard
        icon="power"
        title={t('permitDetail.about.shutdownFirst')}
        text={permit.shutdownInstructions}
      />
    );
  }
  if (isRemovingLocks(permit)) {
    return (
      <TextCard
        icon="refresh"
        title={t('permitDetail.about.restore')}
        text={permit.restoreInstructions}
      />
    );
  }
  return null;
}
