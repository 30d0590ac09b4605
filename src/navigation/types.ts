import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ScannedTag } from '../domain/tagRecord';
import type { AccountRouteParams } from './routes/accountRoutes';
import type { AdministrationRouteParams } from './routes/administrationRoutes';
import type { AuthRouteParams } from './routes/authRoutes';
import type { CatalogueRouteParams } from './routes/catalogueRoutes';
import type { FloorPlanRouteParams } from './routes/floorPlanRoutes';
import type { HomeRouteParams } from './routes/homeRoutes';
import type { NfcRouteParams } from './routes/nfcRoutes';
import type { PanoramaRouteParams } from './routes/panoramaRoutes';
import type { PermitRouteParams } from './routes/permitRoutes';
import type { PhotoRouteParams } from './routes/photoRoutes';
import type { PointActionRouteParams } from './routes/pointActionRoutes';
import type { ScanRouteParams } from './routes/scanRoutes';
import type { TreeRouteParams } from './routes/treeRoutes';

export type TabParams = {
  Home: undefined;
  Permits: undefined;
  /** `tag` is the tag that launched the app. */
  Scan: { tag: ScannedTag } | undefined;
  Plant: undefined;
  More: undefined;
};

export type AuthStackParams = AuthRouteParams;

export type AppStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  AdministrationRouteParams &
  CatalogueRouteParams &
  FloorPlanRouteParams &
  HomeRouteParams &
  NfcRouteParams &
  PanoramaRouteParams &
  PermitRouteParams &
  PhotoRouteParams &
  PointActionRouteParams &
  ScanRouteParams &
  TreeRouteParams;

export type AppNavigation = NativeStackNavigationProp<AppStackParams>;

export type AppScreenProps<Name extends keyof AppStackParams> =
  NativeStackScreenProps<AppStackParams, Name>;

export type AuthScreenProps<Name extends keyof AuthStackParams> =
  NativeStackScreenProps<AuthStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  AppScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppStackParams {}
  }
}
