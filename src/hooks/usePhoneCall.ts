import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export function usePhoneCall(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async function callPhone(phone) {
    // In "+44 (0)20 …", the bracketed trunk prefix is not dialled.
    const dialString = phone
      .replace(/^(\+\d+\s*)\(0\)/, '$1')
      .replace(/[^\d+]/g, '');
    try {
      await Linking.openURL(`tel:${dialString}`);
    } catch {
      showToast({
        message: t('permits.callFailed', { phone }),
        tone: 'neutral',
      });
    }
  };
}
