import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useColors } from '../theme/useColors';

const PLATE_COLOR = '#E5372B';
const HOLE_CENTERS = [37, 48, 59].flatMap(y => [11, 25].map(x => ({ x, y })));

interface HaspMarkProps {
  /** Height in dp. The mark is half as wide. */
  size?: number;
}

/** The logo, for use on the `header` colour. */
export function HaspMark({ size = 72 }: HaspMarkProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size / 2} height={size} viewBox="0 0 36 72">
      <Circle
        cx={18}
        cy={17}
        r={14}
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={5.5}
      />
      <Rect y={26} width={36} height={45} rx={9} fill={PLATE_COLOR} />
      {HOLE_CENTERS.map(({ x, y }) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={4} fill={colors.header} />
      ))}
    </Svg>
  );
}
