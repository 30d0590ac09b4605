import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { EnergyTypeIcon } from '../../../components/EnergyTypeIcon';
import { Notice } from '../../../components/Notice';
import { RowsSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { PublishedTree } from '../../../hooks/usePublishedTree';
import { joinDetails } from '../../../i18n/format';
import { formatPointName } from '../../../i18n/formatPoint';
import { styles } from '../styles';

const MAX_LISTED_POINT_COUNT = 8;

interface TreePreviewProps {
  tree: PublishedTree;
  /** The equipment's published tree version, if it has one. */
  version?: number;
  /** The tree version that the saved draft uses. */
  draftVersion?: number;
}

/** Lists the points that the permit receives when it is saved. */
export function TreePreview({
  tree,
  version,
  draftVersion = version,
}: TreePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { energyPoints, testCount, isLoading, errorMessage, refetch } = tree;
  const unlistedCount = energyPoints.length - MAX_LISTED_POINT_COUNT;

  if (!version) {
    return <Notice tone="warning" message={t('permitForm.errors.noTree')} />;
  }
  if (energyPoints.length === 0) {
    return errorMessage && !isLoading ? (
      <Notice
        tone="warning"
        message={errorMessage}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <RowsSkeleton count={2} />
    );
  }

  return (
    <>
      {draftVersion !== version && (
        <Notice
          tone="warning"
          title={t('permitForm.outdatedTree.title')}
          message={t('permitForm.outdatedTree.message', { version })}
        />
      )}
      <Card>
        <View>
          <Text variant="bodyStrong">
            {t('permitForm.points.summary', {
              points: t('common.pointCount', { count: energyPoints.length }),
              tests: t('common.testCount', { count: testCount }),
            })}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t('permitForm.points.source', { version })}
          </Text>
        </View>
        {energyPoints.slice(0, MAX_LISTED_POINT_COUNT).map(point => (
          <View key={point.id} style={styles.point}>
            <EnergyTypeIcon energyType={point.energyType} size={28} />
            <Text variant="detail" style={styles.pointName}>
              {joinDetails(point.code, formatPointName(point))}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && (
          <Text variant="detail" color="textSecondary">
            {t('permitForm.points.more', { count: unlistedCount })}
          </Text>
        )}
      </Card>
    </>
  );
}
