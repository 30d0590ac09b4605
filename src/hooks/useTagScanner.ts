import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../device/DependenciesContext';
import type { TagErrorCode } from '../device/TagError';
import { readTag } from '../device/tagOperations';
import type { ScannedTag } from '../domain/tagRecord';
import type { NfcAvailabilityState } from './useNfcAvailability';
import { useTagSession } from './useTagSession';

/** After any other error, a new session could fail at once, and so loop. */
const RESTARTABLE_ERROR_CODES: TagErrorCode[] = [
  'timeout',
  'tag_lost',
  'not_ndef',
  'unsupported_tag',
];

interface TagScannerOptions {
  onTag(tag: ScannedTag): void;
  isEnabled?: boolean;
}

export interface TagScanner {
  availability: NfcAvailabilityState;
  isScanning: boolean;
  /** The last failure. Cleared by the next tag or by `startScan`. */
  errorCode?: TagErrorCode;
  startScan: () => void;
}

/**
 * Reads tags while the screen has focus: continuously on Android, and on iOS once on mount and
 * once per `startScan`.
 */
export function useTagScanner({
  onTag,
  isEnabled = true,
}: TagScannerOptions): TagScanner {
  const { t } = useTranslation();
  const { tagIO } = useDependencies();
  const [isRequested, setIsRequested] = useState(true);
  const [errorCode, setErrorCode] = useState<TagErrorCode>();

  const { availability, isOpen } = useTagSession({
    isRequested: isRequested && isEnabled,
    promptMessage: t('nfc.sheet.scanPrompt'),
    successMessage: t('nfc.sheet.scanSuccess'),
    handleTag: readTag,
    onSuccess(tag) {
      setErrorCode(undefined);
      setIsRequested(!tagIO.hasSystemSheet);
      onTag(tag);
    },
    onFailure({ code }) {
      setErrorCode(code === 'cancelled' ? undefined : code);
      setIsRequested(
        !tagIO.hasSystemSheet && RESTARTABLE_ERROR_CODES.includes(code),
      );
    },
  });

  return {
    availability,
    isScanning: isOpen,
    errorCode,
    startScan() {
      setErrorCode(undefined);
      setIsRequested(true);
    },
  };
}
