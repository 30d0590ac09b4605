import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { joinDetails } from '../../i18n/format';
import type { Equipment, LotoTree } from '../../services/api';
import { Badge } from '../Badge';
import { Header } from '../Header';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { useStyles } from './styles';
import type { StepItems } from './useStepItems';

const MIN_SEARCHABLE_STEP_COUNT = 16;

// With larger text, the equipment's name would displace the steps.
const MAX_NAME_FONT_SCALE = 1.4;

interface TreeHeaderProps {
  equipment?: Equipment;
  tree?: Pick<LotoTree, 'status' | 'version'>;
  steps?: StepItems;
  actions?: ReactNode;
}

function isSearchable({ items, query }: StepItems): boolean {
  return items.length >= MIN_SEARCHABLE_STEP_COUNT || query !== '';
}

export function TreeHeader({
  equipment,
  tree,
  steps,
  actions,
}: TreeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const name = fontScale > MAX_NAME_FONT_SCALE ? undefined : equipment?.name;

  return (
    <Header
      title={t('tree.title')}
      onBack={navigation.goBack}
      actions={actions}
    >
      <View style={styles.headerLine}>
        <Text color="onHeaderSecondary" style={styles.equipmentName}>
          {joinDetails(equipment?.code, name)}
        </Text>
        {tree && (
          <Badge
            label={t(`tree.statuses.${tree.status}`, { version: tree.version })}
            tone={tree.status === 'published' ? 'primary' : 'neutral'}
          />
        )}
      </View>
      {steps && isSearchable(steps) && (
        <SearchField
          isOnHeader
          label={t('tree.searchLabel')}
          placeholder={t('tree.searchPlaceholder')}
          value={steps.query}
          onChangeText={steps.setQuery}
        />
      )}
    </Header>
  );
}
