import { useAppState } from '@react-native-community/hooks';
import { useEffect, useState } from 'react';
import { useDependencies } from '../device/DependenciesContext';
import type { NfcAvailability } from '../device/TagIO';

export type NfcAvailabilityState = NfcAvailability | 'checking';

/** Follows the phone's NFC switch, and checks again when the app returns from the settings. */
export function useNfcAvailability(): NfcAvailabilityState {
  const { tagIO } = useDependencies();
  const appState = useAppState();
  const [availability, setAvailability] =
    useState<NfcAvailabilityState>('checking');

  useEffect(() => tagIO.addAvailabilityListener(setAvailability), [tagIO]);

  useEffect(() => {
    void tagIO.getAvailability().then(setAvailability);
  }, [tagIO, appState]);

  return availability;
}
