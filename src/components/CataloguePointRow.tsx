import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CataloguePoint } from '../domain/cataloguePoint';
import {
  formatEnergy,
  formatPointName,
  formatTestLimits,
} from '../i18n/formatPoint';
import type { AppNavigation } from '../navigation/types';
import { isPointArchived } from '../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectEnergyPoint,
} from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';
import { Badge } from './Badge';
import { ListRow } from './ListRow';
import { PointIcon } from './PointIcon';
import { Text } from './Text';

interface CataloguePointRowProps {
  point: CataloguePoint;
}

/** A point with the status of its tag. Opens the point's detail. */
export function CataloguePointRow({
  point,
}: CataloguePointRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const isTestPoint = 'energyPointId' in point;
  const testedPoint = useAppSelector(state =>
    isTestPoint ? selectEnergyPoint(state, point.energyPointId) : undefined,
  );
  const subtitle = testedPoint
    ? t('catalogue.testFor', { code: testedPoint.code })
    : formatPointName(point);
  const untaggedKey = testedPoint?.tagUid ? 'sharedTag' : 'noTag';
  const tagStatus = t(
    `catalogue.${point.tagUid ? 'tagInstalled' : untaggedKey}`,
  );
  const isArchived = useAppSelector(state =>
    isPointArchived(selectCatalogue(state), point),
  );
  const status = isArchived ? t('catalogue.archived') : tagStatus;

  return (
    <ListRow
      title={point.code}
      subtitle={subtitle}
      label={[point.code, subtitle, status].join(', ')}
      leading={<PointIcon point={point} />}
      trailing={
        point.tagUid && !isArchived ? (
          <Badge label={status} tone="primary" icon="radio-outline" />
        ) : (
          <Badge label={status} />
        )
      }
      onPress={() => navigation.push('PointDetail', { pointId: point.id })}
    >
      <Text variant="detail" color="textSecondary">
        {isTestPoint ? formatTestLimits(point) : formatEnergy(point)}
      </Text>
    </ListRow>
  );
}
