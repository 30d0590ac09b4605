import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { GroupedRow } from '../../../components/GroupedRow';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { PointIcon } from '../../../components/PointIcon';
import { ResultPanel } from '../../../components/ResultPanel';
import { Screen } from '../../../components/Screen';
import { formatPointName } from '../../../i18n/formatPoint';
import { selectPoint } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { styles } from '../styles';

interface WriteSummaryProps {
  header: ReactNode;
  pointIds: string[];
  onWritePoints: (pointIds: string[]) => void;
}

export function WriteSummary({
  header,
  pointIds,
  onWritePoints,
}: WriteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useAppSelector(
    state => pointIds.flatMap(id => selectPoint(state, id) ?? []),
    shallowEqual,
  );
  const skippedIds = points
    .filter(point => !point.tagUid)
    .map(point => point.id);
  const isComplete = skippedIds.length === 0;

  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {!isComplete && (
        <Button
          label={t('nfc.summary.writeSkipped', { count: skippedIds.length })}
          variant="secondary"
          onPress={() => onWritePoints(skippedIds)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <List
        data={points}
        keyExtractor={point => point.id}
        ListHeaderComponent={
          <View style={styles.summaryHeader}>
            <ResultPanel
              icon={isComplete ? 'checkmark' : 'radio-outline'}
              tone={isComplete ? 'success' : 'primary'}
              title={t('nfc.summary.title', {
                installedCount: points.length - skippedIds.length,
                count: points.length,
              })}
              message={t(
                isComplete ? 'nfc.summary.complete' : 'nfc.summary.incomplete',
              )}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === points.length - 1}
          >
            <ListRow
              title={item.code}
              subtitle={formatPointName(item)}
              leading={<PointIcon point={item} />}
              trailing={
                item.tagUid ? (
                  <Badge
                    tone="primary"
                    icon="radio-outline"
                    label={t('catalogue.tagInstalled')}
                  />
                ) : (
                  <Badge tone="neutral" label={t('nfc.summary.skipped')} />
                )
              }
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
