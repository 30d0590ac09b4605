import { useState, type ReactElement } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { Screen } from '../../../components/Screen';
import { useFooterButtons } from '../hooks/useFooterButtons';
import { useMenuActions } from '../hooks/useMenuActions';
import { usePermitCommands } from '../hooks/usePermitCommands';
import type { PermitProps, SheetName } from '../types';
import { EndWorkSheet } from './EndWorkSheet';
import { ExtendSheet } from './ExtendSheet';
import { PermitFooter } from './PermitFooter';
import { PermitHeader } from './PermitHeader';
import { PermitSections } from './PermitSections';
import { ReassignSheet } from './ReassignSheet';
import { StartSheet } from './StartSheet';

interface PermitContentProps extends PermitProps {
  /** Displayed until the points have been downloaded. */
  pointsPlaceholder: ReactElement;
  refetch: () => unknown;
}

export function PermitContent({
  pointsPlaceholder,
  refetch,
  ...permitProps
}: PermitContentProps): ReactElement {
  const { permit, points, isLive } = permitProps;
  const [sheetName, openSheet] = useState<SheetName>();
  const { runCommand, isRunning } = usePermitCommands(permit);
  const menuActions = useMenuActions(permit, { runCommand, openSheet });
  const footer = useFooterButtons(permitProps, { runCommand, openSheet });
  const isBeforeStart =
    permit.state === 'ready' || permit.state === 'isolating';

  function closeSheet(): void {
    openSheet(undefined);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <PermitHeader
          permit={permit}
          isLive={isLive}
          isBusy={isRunning}
          onOpenMenu={
            menuActions.length > 0 ? () => openSheet('menu') : undefined
          }
        />
      }
      footer={footer.buttons.length > 0 && <PermitFooter {...footer} />}
    >
      <PermitSections
        {...permitProps}
        pointsPlaceholder={pointsPlaceholder}
        refetch={refetch}
      />
      <ActionMenu
        isOpen={sheetName === 'menu'}
        onClose={closeSheet}
        title={permit.number}
        actions={menuActions}
      />
      {sheetName === 'start' && isBeforeStart && (
        // The key clears the issuer's confirmations when the isolation or the crew changes.
        <StartSheet
          key={[permit.stateChangedAt, ...permit.assignedUserIds].join()}
          {...permitProps}
          refetch={refetch}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'endWork' && (
        <EndWorkSheet permit={permit} onClose={closeSheet} />
      )}
      {sheetName === 'reassign' && (
        <ReassignSheet permit={permit} points={points} onClose={closeSheet} />
      )}
      {sheetName === 'extend' && (
        <ExtendSheet permit={permit} onClose={closeSheet} />
      )}
    </Screen>
  );
}
