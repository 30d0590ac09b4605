import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ElementType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OverlayProvider } from '../src/components/OverlayProvider';
import { DependenciesContext } from '../src/device/DependenciesContext';
import '../src/i18n';
import { createTestStore, type TestStoreOptions } from './createTestStore';
import { flushPromises } from './flushPromises';

interface RenderScreenOptions extends TestStoreOptions {
  params?: object;
}

/** Sends navigation to any route to the `Destination` placeholder. */
function createPlaceholderRouter(options) {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const { name, params } = action.payload ?? {};
      const payload = {
        name: 'Destination',
        params: { route: { name, params } },
      };
      return router.getStateForAction(
        state,
        name ? { ...action, payload } : action,
        config,
      );
    },
  };
}

/** A stack without native views, in which the screen under test stays visible. */
function TestNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    createPlaceholderRouter,
    props,
  );
  const route = state.routes.find(({ name }) => name === 'Subject');
  return (
    <NavigationContent>
      {route && descriptors[route.key].render()}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(TestNavigator)();

function Placeholder() {
  return null;
}

/** Renders one screen with a real store and fake clients and devices. */
export async function renderScreen(
  Screen: ElementType,
  { params, ...storeOptions }: RenderScreenOptions = {},
) {
  const fixture = await createTestStore(storeOptions);
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Previous' }, { name: 'Subject', params }];

  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependenciesContext value={fixture.dependencies}>
          <Provider store={fixture.store}>
            <NavigationContainer ref={navigation} initialState={{ routes }}>
              <OverlayProvider>
                <Stack.Navigator>
                  <Stack.Screen name="Previous" component={Placeholder} />
                  <Stack.Screen name="Subject" component={Screen} />
                  <Stack.Screen name="Destination" component={Placeholder} />
                </Stack.Navigator>
              </OverlayProvider>
            </NavigationContainer>
          </Provider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await act(flushPromises);

  /** The last route navigated to; `Subject` at first, `Previous` after going back. */
  function getCurrentRoute() {
    const route = navigation.getCurrentRoute();
    return route.name === 'Destination'
      ? route.params.route
      : { name: route.name, params: route.params };
  }
  return { ...fixture, navigation, getCurrentRoute };
}
