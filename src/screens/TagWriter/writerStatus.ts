import {
  getErrorStatus,
  getListeningStatus,
  isNfcUnavailable,
  LISTENING_APPEARANCE,
} from '../../components/nfc/tagStatus';
import type { TagStatus } from '../../components/nfc/tagStatus';
import { i18n } from '../../i18n';
import type { TagWriter } from './hooks/useTagWriter';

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
      ...i18n.t('nfc.writer.offline', { returnObjects: true }),
    };
  }
  if (blocker) {
    return getErrorStatus(blocker);
  }

  const { state } = writer;
  switch (state.status) {
    case 'writing':
      return point.tagUid && writer.stage === 'waiting'
        ? {
            ...LISTENING_APPEARANCE,
            ...i18n.t('nfc.writer.replace', { returnObjects: true }),
          }
        : getListeningStatus(writer.stage);
    case 'verifying':
      return {
        ...LISTENING_APPEARANCE,
        ...i18n.t('nfc.writer.secondTap', { returnObjects: true }),
      };
    case 'sessionFailed':
      return state.error.code === 'cancelled'
        ? {
            ...LISTENING_APPEARANCE,
            isActive: false,
            ...i18n.t('nfc.writer.paused', { returnObjects: true }),
          }
        : getErrorStatus(state.error.code, state.error.pointCode);
    case 'binding':
      return {
        ...LISTENING_APPEARANCE,
        icon: 'cloud-upload-outline',
        ...i18n.t('nfc.writer.binding', { returnObjects: true }),
      };
    case 'bindingFailed':
      return state.error.code === 'tag_already_bound'
        ? {
            tone: 'danger',
            icon: 'hand-left',
            ...i18n.t('nfc.writer.alreadyBound', { returnObjects: true }),
          }
        : {
            tone: 'danger',
            icon: 'cloud-offline-outline',
            ...i18n.t('nfc.writer.bindingFailed', { returnObjects: true }),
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
