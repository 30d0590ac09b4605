import { useState, type ReactElement } from 'react';

import { ActionMenu, type MenuAction } from './ActionMenu';
import { HeaderButton } from './HeaderButton';
import type { IconName } from './Icon';

interface HeaderMenuProps {
  /** The accessible name of the button. */
  label: string;
  title: string;
  icon?: IconName;
  actions: readonly MenuAction[];
}

/** A header button that opens an ActionMenu. */
export function HeaderMenu({
  label,
  icon = 'ellipsis-horizontal',
  ...menuProps
}: HeaderMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <ActionMenu
        {...menuProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
