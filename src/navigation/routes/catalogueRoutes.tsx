import { EquipmentDetailScreen } from '../../screens/EquipmentDetail/EquipmentDetailScreen';
import { EquipmentListScreen } from '../../screens/EquipmentList/EquipmentListScreen';
import { PointDetailScreen } from '../../screens/PointDetail/PointDetailScreen';
import { AppStack } from '../stacks';

export type CatalogueRouteParams = {
  EquipmentList: { locationId?: string } | undefined;
  EquipmentDetail: { equipmentId: string };
  PointDetail: { pointId: string };
};

export const catalogueRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
    <AppStack.Screen name="EquipmentList" component={EquipmentListScreen} />
    <AppStack.Screen name="PointDetail" component={PointDetailScreen} />
  </AppStack.Group>
);
