import { EnergyPointFormScreen } from '../../screens/EnergyPointForm/EnergyPointFormScreen';
import { EquipmentDetailScreen } from '../../screens/EquipmentDetail/EquipmentDetailScreen';
import { EquipmentFormScreen } from '../../screens/EquipmentForm/EquipmentFormScreen';
import { EquipmentListScreen } from '../../screens/EquipmentList/EquipmentListScreen';
import { LocationScreen } from '../../screens/Location/LocationScreen';
import { LocationFormScreen } from '../../screens/LocationForm/LocationFormScreen';
import { PointDetailScreen } from '../../screens/PointDetail/PointDetailScreen';
import { TestPointFormScreen } from '../../screens/TestPointForm/TestPointFormScreen';
import { AppStack } from '../stacks';

export type CatalogueRouteParams = {
  Location: { locationId: string };
  /** Edits `locationId`, or adds a location under `parentId`, or adds a site. */
  LocationForm: { locationId?: string; parentId?: string };
  EquipmentList: { locationId?: string } | undefined;
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; locationId?: string };
  PointDetail: { pointId: string };
  EnergyPointForm: { equipmentId: string; pointId?: string };
  TestPointForm: {
    equipmentId: string;
    energyPointId?: string;
    pointId?: string;
  };
};

export const catalogueRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="EnergyPointForm" component={EnergyPointFormScreen} />
    <AppStack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
    <AppStack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
    <AppStack.Screen name="EquipmentList" component={EquipmentListScreen} />
    <AppStack.Screen name="Location" component={LocationScreen} />
    <AppStack.Screen name="LocationForm" component={LocationFormScreen} />
    <AppStack.Screen name="PointDetail" component={PointDetailScreen} />
    <AppStack.Screen name="TestPointForm" component={TestPointFormScreen} />
  </AppStack.Group>
);
