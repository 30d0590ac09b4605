import type { ReactElement } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import type { Location } from '../../../services/api';
import { useLocationActions } from '../../Location/useLocationActions';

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
