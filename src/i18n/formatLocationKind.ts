import { capitalizeText } from './format';
import { i18n } from './index';

/** "Area". The API accepts any kind, so one without a translation is only capitalised. */
export function formatLocationKind(kind: string): string {
  return i18n.t(`plant.kinds.${kind}`, {
    defaultValue: capitalizeText(kind),
  });
}
