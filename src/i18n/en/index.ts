import { account } from './account';
import { audit } from './audit';
import { catalogue } from './catalogue';
import { catalogueForms } from './catalogueForms';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { floorPlan } from './floorPlan';
import { format } from './format';
import { forms } from './forms';
import { home } from './home';
import { integrations } from './integrations';
import { media } from './media';
import { more } from './more';
import { myLocks } from './myLocks';
import { navigation } from './navigation';
import { nfc } from './nfc';
import { passwords } from './passwords';
import { people } from './people';
import { panorama } from './panorama';
import { permitDetail } from './permitDetail';
import { permitForm } from './permitForm';
import { permitHistory } from './permitHistory';
import { permitLifecycle } from './permitLifecycle';
import { permits } from './permits';
import { plant } from './plant';
import { pointAction } from './pointAction';
import { profiles } from './profiles';
import { qualifications } from './qualifications';
import { reading } from './reading';
import { scan } from './scan';
import { signIn } from './signIn';
import { sync } from './sync';
import { tree } from './tree';

export const en = {
  account,
  audit,
  catalogue,
  catalogueForms,
  common,
  components,
  errors,
  floorPlan,
  format,
  forms,
  home,
  integrations,
  media,
  more,
  myLocks,
  navigation,
  nfc,
  passwords,
  people,
  panorama,
  permitDetail,
  permitForm,
  permitHistory,
  permitLifecycle,
  permits,
  plant,
  pointAction,
  profiles,
  qualifications,
  reading,
  scan,
  signIn,
  sync,
  tree,
} as const;
