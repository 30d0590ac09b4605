import type { ReactElement } from 'react';

import type { User } from '../../services/api';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** Names the user to whom a form applies. */
export function PersonCard({ user }: { user: User }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={user.name}
        subtitle={user.profileName}
        leading={<Avatar name={user.name} />}
      />
    </RowGroup>
  );
}
