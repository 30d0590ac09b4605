import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { formatTestLimits } from '../../../i18n/formatPoint';
import { styles } from '../styles';

export function PointProcedure({
  point,
}: {
  point: CataloguePoint;
}): ReactElement {
  const { t } = useTranslation();
  const method = (
    <Text variant="bodyStrong" style={styles.method}>
      {point.method}
    </Text>
  );

  if ('energyPointId' in point) {
    return (
      <>
        <SectionHeader title={t('catalogue.point.test')} />
        <RowGroup>
          {method}
          <DetailRow
            label={t('catalogue.point.expected')}
            value={formatTestLimits(point)}
          />
          <DetailRow
            label={t('catalogue.point.instrument')}
            value={point.instrument}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader title={t('catalogue.point.isolation')} />
      <RowGroup>
        {method}
        <DetailRow label={t('catalogue.point.device')} value={point.device} />
        <DetailRow
          label={t('catalogue.point.normalState')}
          value={point.normalState}
        />
        <DetailRow
          label={t('catalogue.point.isolatedState')}
          value={point.isolatedState}
        />
      </RowGroup>
    </>
  );
}
