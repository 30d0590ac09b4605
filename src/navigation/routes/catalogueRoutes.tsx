import { EquipmentDetailScreen } from '../../screens/EquipmentDetail/EquipmentDetailScreen';
import { EquipmentListScreen } from '../../screens/EquipmentList/EquipmentListScreen';
import { PointDetailScreen } from '../../screens/PointDetail/PointDetailScreen';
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
    <AppStack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
    <AppStack.Screen name="EquipmentList" component={EquipmentListScreen} />
    <AppStack.Screen name="PointDetail" component={PointDetailScreen} />
  </AppStack.Group>
);
