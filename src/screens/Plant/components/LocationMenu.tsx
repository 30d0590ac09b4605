import type { ReactElement } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { useLocationActions } from '../../../hooks/useLocationActions';
import type { Location } from '../../../services/api';

interface LocationMenuProps {
  location: Location;
  onAddContent: () => void;
  onClose: () => void;
}

export function LocationMenu({
  location,
  onAddContent,
  onClose,
}: LocationMenuProps): ReactElement {
  const actions = useLocationActions(location, { onAddContent });
  return (
    <ActionMenu
      isOpen
      onClose={onClose}
      title={location.name}
      actions={actions}
    />
  );
}
