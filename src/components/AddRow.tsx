import type { ReactElement } from 'react';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

interface AddRowProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** The row that adds the first item to an empty section. */
export function AddRow(props: AddRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      label={props.title}
      titleColor="primary"
      leading={<IconCircle icon="add" />}
    />
  );
}
