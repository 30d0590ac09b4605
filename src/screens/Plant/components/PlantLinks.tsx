import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { styles } from '../styles';

export function PlantLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="cube-outline"
          label={t('plant.equipmentList')}
          onPress={() => navigation.navigate('EquipmentList')}
        />
        <Button
          variant="secondary"
          icon="map-outline"
          label={t('plant.floorPlans')}
          onPress={() => navigation.navigate('FloorPlan')}
        />
      </ButtonRow>
    </View>
  );
}
