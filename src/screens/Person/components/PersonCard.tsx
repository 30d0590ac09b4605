import type { ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { User } from '../../../services/api';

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
