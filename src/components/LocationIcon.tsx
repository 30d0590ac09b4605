import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

const iconsByKind = new Map<string, IconName>([
  ['site', 'business-outline'],
  ['area', 'grid-outline'],
  ['building', 'home-outline'],
  ['line', 'git-commit-outline'],
]);

interface LocationIconProps {
  kind: string;
  size?: number;
}

export function LocationIcon({ kind, size }: LocationIconProps): ReactElement {
  return (
    <IconCircle
      icon={iconsByKind.get(kind) ?? 'location-outline'}
      tone="neutral"
      size={size}
    />
  );
}
