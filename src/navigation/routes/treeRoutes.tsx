import { TreeScreen } from '../../screens/Tree/TreeScreen';
import { TreeEditorScreen } from '../../screens/TreeEditor/TreeEditorScreen';
import { AppStack } from '../stacks';

export type TreeRouteParams = {
  Tree: { equipmentId: string };
  TreeEditor: { equipmentId: string };
};

export const treeRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="Tree" component={TreeScreen} />
    <AppStack.Screen
      name="TreeEditor"
      component={TreeEditorScreen}
      // From iOS 26, a right swipe anywhere goes back by default, which conflicts with nesting a step.
      options={{ fullScreenGestureEnabled: false }}
    />
  </AppStack.Group>
);
