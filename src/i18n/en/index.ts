import { catalogue } from './catalogue';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { format } from './format';
import { more } from './more';
import { home } from './home';
import { media } from './media';
import { myLocks } from './myLocks';
import { navigation } from './navigation';
import { nfc } from './nfc';
import { permitDetail } from './permitDetail';
import { permitForm } from './permitForm';
import { permitHistory } from './permitHistory';
import { permitLifecycle } from './permitLifecycle';
import { permits } from './permits';
import { pointAction } from './pointAction';
import { reading } from './reading';
import { scan } from './scan';
import { signIn } from './signIn';
import { sync } from './sync';
import { tree } from './tree';

export const en = {
  catalogue,
  common,
  components,
  errors,
  format,
  more,
  home,
  media,
  myLocks,
  navigation,
  nfc,
  permitDetail,
  permitForm,
  permitHistory,
  permitLifecycle,
  permits,
  pointAction,
  reading,
  scan,
  signIn,
  sync,
  tree,
} as const;
