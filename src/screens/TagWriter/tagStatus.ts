import type { IconName } from '../../components/Icon';
import type { TagErrorCode } from '../../device/TagError';
import type { TagSessionStage } from '../../device/tagOperations';
import type { NfcAvailabilityState } from '../../hooks/useNfcAvailability';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';
import type { TagWriter } from './hooks/useTagWriter';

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
    nfc_unsupported: { tone: 'neutral', icon: 'phone-portrait-outline' },
    nfc_disabled: { tone: 'neutral', icon: 'power' },
    cancelled: { tone: 'neutral', icon: 'radio-outline' },
    timeout: { tone: 'neutral', icon: 'search' },
    system_busy: { tone: 'neutral', icon: 'hourglass-outline' },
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

const LISTENING = {
  tone: 'primary',
  icon: 'radio-outline',
  isActive: true,
} as const;
const WITH_MESSAGE = { returnObjects: true } as const;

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
    ...LISTENING,
    ...i18n.t(
      stage === 'waiting' ? 'nfc.holdPhone' : 'nfc.keepStill',
      WITH_MESSAGE,
    ),
  };
}

/** Returns what prevents the writer from opening its next session, if it needs one. */
export function getWriterBlocker({
  state,
  availability,
  isOnline,
}: TagWriter): 'nfc_disabled' | 'nfc_unsupported' | 'offline' | undefined {
  if (state.status !== 'writing' && state.status !== 'verifying') {
    return undefined;
  }
  if (isNfcUnavailable(availability)) {
    return `nfc_${availability}`;
  }
  return state.status === 'writing' && !isOnline ? 'offline' : undefined;
}

export function getWriterStatus(
  writer: TagWriter,
  point: { code: string; tagUid?: string },
): TagStatus {
  const blocker = getWriterBlocker(writer);
  if (blocker === 'offline') {
    return {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      ...i18n.t('nfc.writer.offline', WITH_MESSAGE),
    };
  }
  if (blocker) {
    return getErrorStatus(blocker);
  }

  const { state } = writer;
  switch (state.status) {
    case 'writing':
      return point.tagUid && writer.stage === 'waiting'
        ? { ...LISTENING, ...i18n.t('nfc.writer.replace', WITH_MESSAGE) }
        : getListeningStatus(writer.stage);
    case 'verifying':
      return { ...LISTENING, ...i18n.t('nfc.writer.secondTap', WITH_MESSAGE) };
    case 'sessionFailed':
      return state.error.code === 'cancelled'
        ? {
            ...LISTENING,
            isActive: false,
            ...i18n.t('nfc.writer.paused', WITH_MESSAGE),
          }
        : getErrorStatus(state.error.code, state.error.pointCode);
    case 'binding':
      return {
        ...LISTENING,
        icon: 'cloud-upload-outline',
        ...i18n.t('nfc.writer.binding', WITH_MESSAGE),
      };
    case 'bindingFailed':
      return state.error.code === 'tag_already_bound'
        ? {
            tone: 'danger',
            icon: 'hand-left',
            ...i18n.t('nfc.writer.alreadyBound', WITH_MESSAGE),
          }
        : {
            tone: 'danger',
            icon: 'cloud-offline-outline',
            ...i18n.t('nfc.writer.bindingFailed', WITH_MESSAGE),
          };
    case 'installed':
      return {
        tone: 'success',
        icon: 'checkmark',
        title: i18n.t('nfc.writer.installed.title', { pointCode: point.code }),
        message: i18n.t('nfc.writer.installed.message'),
      };
  }
}
