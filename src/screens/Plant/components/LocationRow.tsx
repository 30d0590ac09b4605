import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { hasContents, type LocationNode } from '../../../domain/locationTree';
import { joinDetails } from '../../../i18n/format';
import { formatLocationKind } from '../../../i18n/formatLocationKind';
import { styles } from '../styles';

interface LocationRowProps {
  node: LocationNode;
  isExpanded: boolean;
  onToggle: () => void;
  onOpenMenu?: () => void;
}

export function LocationRow({
  node,
  isExpanded,
  onToggle,
  onOpenMenu,
}: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, kind, parentId } = node.location;
  const summary = joinDetails(
    formatLocationKind(kind),
    t('plant.itemCount', { count: node.equipmentCount }),
  );

  return (
    <>
      {hasContents(node) ? (
        <PressableScale
          label={t(isExpanded ? 'plant.collapse' : 'plant.expand', { name })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.iconButton}
        >
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-forward'}
            color="primary"
          />
        </PressableScale>
      ) : (
        <View style={styles.iconButton}>
          <Icon name="ellipse" size={6} color="textSecondary" />
        </View>
      )}
      <PressableScale
        label={`${name}, ${summary}`}
        onPress={() => navigation.navigate('Location', { locationId: id })}
        style={styles.location}
      >
        <Text variant={parentId ? 'bodyStrong' : 'section'}>{name}</Text>
        <Text variant="detail" color="textSecondary">
          {summary}
        </Text>
      </PressableScale>
      {onOpenMenu && (
        <PressableScale
          label={t('catalogue.actionsFor', { name })}
          onPress={onOpenMenu}
          style={styles.iconButton}
        >
          <Icon name="ellipsis-horizontal" color="textSecondary" />
        </PressableScale>
      )}
    </>
  );
}
