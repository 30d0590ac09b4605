import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Direction } from '../../domain/direction';
import { formatDirection } from '../../i18n/formatDirection';
import { Text } from '../Text';

/** How to aim the crosshair, and where it points. */
export function AimSummary({
  direction,
}: {
  direction?: Direction;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="detail" color="textSecondary">
        {t('panorama.hotspots.aimHint')}
      </Text>
      {direction && (
        <Text variant="label" color="primary">
          {formatDirection(direction)}
        </Text>
      )}
    </>
  );
}
