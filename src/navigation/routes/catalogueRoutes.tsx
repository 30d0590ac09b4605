import { AppStack } from '../stacks';

export type CatalogueRouteParams = {
  EquipmentList: { locationId?: string } | undefined;
  EquipmentDetail: { equipmentId: string };
  PointDetail: { pointId: string };
};

export const catalogueRoutes = <AppStack.Group>{null}</AppStack.Group>;
