import { TagProtectionScreen } from '../../screens/TagProtection/TagProtectionScreen';
import { TagWriterScreen } from '../../screens/TagWriter/TagWriterScreen';
import { AppStack } from '../stacks';

export type NfcRouteParams = {
  TagWriter: { pointIds: string[] };
  TagProtection: { pointId: string };
};

export const nfcRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="TagWriter" component={TagWriterScreen} />
    <AppStack.Screen name="TagProtection" component={TagProtectionScreen} />
  </AppStack.Group>
);
