export type TreeRouteParams = {
  Tree: { equipmentId: string };
  TreeEditor: { equipmentId: string };
};
