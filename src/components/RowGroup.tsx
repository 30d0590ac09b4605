import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { DetailRow, type DetailRowProps } from './DetailRow';
import { GroupedRow } from './GroupedRow';

/** A card with a divider between its children. A DetailRow without a value takes no row. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children)
    .filter(child => isValidElement<Partial<DetailRowProps>>(child))
    .filter(child => child.type !== DetailRow || child.props.value);

  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
