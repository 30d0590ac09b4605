import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function CheckboxIcon({
  isChecked,
}: {
  isChecked: boolean;
}): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={28}
      color={isChecked ? 'primary' : 'textSecondary'}
    />
  );
}
