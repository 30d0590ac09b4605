import { PhotoScreen } from '../../screens/Photo/PhotoScreen';
import { AppStack } from '../stacks';

export type PhotoRouteParams = {
  Photo: { url: string; title: string };
};

export const photoRoutes = (
  <AppStack.Screen
    name="Photo"
    component={PhotoScreen}
    // It opens from the action sheet, and on iOS only a modal can cover a modal.
    options={{ presentation: 'containedModal', animation: 'fade' }}
  />
);
