import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { LocationIcon } from '../../components/LocationIcon';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useCanEditLocations } from '../../hooks/useCanEditLocations';
import { formatLocationKind } from '../../i18n/formatLocationKind';
import type { AppScreenProps } from '../../navigation/types';
import {
  selectAllLocations,
  selectLocation,
} from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';
import { EquipmentSection } from './components/EquipmentSection';
import { LocationHeader } from './components/LocationHeader';
import { LocationPlansSection } from './components/LocationPlansSection';
import { PanoramaSection } from './components/PanoramaSection';
import { styles } from './styles';

export function LocationScreen({
  navigation,
  route,
}: AppScreenProps<'Location'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locationId } = route.params;
  const location = useAppSelector(state => selectLocation(state, locationId));
  const locations = useAppSelector(selectAllLocations);
  const canEdit = useCanEditLocations();

  if (!location) {
    return (
      <MissingRecordScreen
        headerTitle={t('plant.location.title')}
        icon="location-outline"
        title={t('plant.location.notFound.title')}
        message={t('plant.location.notFound.message')}
      />
    );
  }

  const children = locations.filter(child => child.parentId === locationId);
  const addAction = {
    label: t('common.add'),
    accessibleName: t('plant.addLocation'),
    onPress: (): void =>
      navigation.navigate('LocationForm', { parentId: locationId }),
  };
  const addRow = (
    <AddRow
      title={addAction.accessibleName}
      subtitle={t('plant.location.locationsHint')}
      onPress={addAction.onPress}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<LocationHeader location={location} canEdit={canEdit} />}
    >
      <GroupedList
        sections={[
          {
            id: 'locations',
            title: t('plant.location.locations'),
            items: children,
            action: canEdit && children.length > 0 ? addAction : undefined,
            emptyRow: canEdit ? addRow : undefined,
          },
        ]}
        renderRow={({ id, name, kind }) => (
          <ListRow
            title={name}
            subtitle={formatLocationKind(kind)}
            leading={<LocationIcon kind={kind} />}
            onPress={() => navigation.push('Location', { locationId: id })}
          />
        )}
        onRefresh={() => dispatch(syncNow())}
        ListHeaderComponent={
          <View style={styles.sections}>
            <EquipmentSection locationId={locationId} />
            <LocationPlansSection locationId={locationId} />
            <PanoramaSection locationId={locationId} />
          </View>
        }
      />
    </Screen>
  );
}
