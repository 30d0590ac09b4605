import type { TagErrorCode } from '../../device/TagError';
import type { TagSessionStage } from '../../device/tagOperations';
import type { NfcAvailabilityState } from '../../hooks/useNfcAvailability';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

/** What TagStatusPanel displays. */
export interface TagStatus {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
  isActive?: boolean;
}

const ERROR_APPEARANCES: Record<TagErrorCode, { tone: Tone; icon: IconName }> =
  {
    nfc_unsupported: { tone: 'warning', icon: 'phone-portrait-outline' },
    nfc_disabled: { tone: 'warning', icon: 'power' },
    cancelled: { tone: 'neutral', icon: 'radio-outline' },
    timeout: { tone: 'neutral', icon: 'search' },
    system_busy: { tone: 'warning', icon: 'hourglass-outline' },
    configuration_error: { tone: 'danger', icon: 'construct-outline' },
    unknown: { tone: 'danger', icon: 'alert' },
    tag_lost: { tone: 'danger', icon: 'move' },
    not_ndef: { tone: 'danger', icon: 'help' },
    unsupported_tag: { tone: 'danger', icon: 'ban' },
    tag_read_only: { tone: 'danger', icon: 'ban' },
    capacity_too_small: { tone: 'danger', icon: 'contract' },
    write_failed: { tone: 'danger', icon: 'alert' },
    read_back_mismatch: { tone: 'danger', icon: 'git-compare-outline' },
    protection_failed: { tone: 'danger', icon: 'alert' },
    bound_to_other_point: { tone: 'danger', icon: 'hand-left' },
    other_point_content: { tone: 'warning', icon: 'document-text-outline' },
    foreign_content: { tone: 'warning', icon: 'document-text-outline' },
    wrong_tag: { tone: 'danger', icon: 'swap-horizontal' },
  };

export const LISTENING_APPEARANCE = {
  tone: 'primary',
  icon: 'radio-outline',
  isActive: true,
} as const;

export function getErrorStatus(code: TagErrorCode, pointCode = ''): TagStatus {
  return {
    ...ERROR_APPEARANCES[code],
    title: i18n.t(`nfc.errors.${code}.title`, { pointCode }),
    message: i18n.t(`nfc.errors.${code}.message`, { pointCode }),
  };
}

export function isNfcUnavailable(
  availability: NfcAvailabilityState,
): availability is 'disabled' | 'unsupported' {
  return availability === 'disabled' || availability === 'unsupported';
}

export function getListeningStatus(stage: TagSessionStage): TagStatus {
  return {
    ...LISTENING_APPEARANCE,
    ...i18n.t(stage === 'waiting' ? 'nfc.holdPhone' : 'nfc.keepStill', {
      returnObjects: true,
    }),
  };
}
