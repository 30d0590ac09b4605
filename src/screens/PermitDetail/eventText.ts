import { i18n } from '../../i18n';
import {
  formatDateTime,
  formatList,
  formatReading,
  formatTimePhrase,
  joinDetails,
} from '../../i18n/format';
import type { PermitEvent } from '../../services/api';

/** "Ana Souza locked Q-101" */
export function describeEvent({
  type,
  userName,
  payload,
}: PermitEvent): string {
  return i18n.t(`permitHistory.events.${type}`, {
    name: userName,
    code: payload.pointCode ?? '',
    owner: payload.lockOwnerName ?? '',
  });
}

/** "Today 09:12 · Lock 0417 · Tag scanned" */
export function describeEventDetails({
  at,
  deviceTime,
  apiKeyName,
  payload,
}: PermitEvent): string {
  const {
    lockNumber,
    measuredValue,
    isScanned,
    addedUserNames = [],
    removedUserNames = [],
    otherPermitNumbers = [],
  } = payload;

  return joinDetails(
    formatDateTime(at),
    lockNumber && i18n.t('common.numberedLock', { lockNumber }),
    measuredValue !== undefined &&
      payload.testKind !== 'pass_fail' &&
      formatReading(measuredValue, payload.unit),
    isScanned !== undefined &&
      i18n.t(
        isScanned
          ? 'permitHistory.details.scanned'
          : 'permitHistory.details.notScanned',
      ),
    payload.isRecordedOffline &&
      deviceTime &&
      i18n.t('permitHistory.details.recordedOffline', {
        time: formatTimePhrase(deviceTime),
      }),
    payload.isCrewContacted && i18n.t('permitHistory.details.crewContacted'),
    payload.isAreaClear && i18n.t('permitHistory.details.areaClear'),
    payload.sourcePermitNumber &&
      i18n.t('permitHistory.details.sourcePermit', {
        number: payload.sourcePermitNumber,
      }),
    otherPermitNumbers.length > 0 &&
      i18n.t('permitHistory.details.otherPermits', {
        numbers: formatList(otherPermitNumbers),
      }),
    addedUserNames.length > 0 &&
      i18n.t('permitHistory.details.added', {
        names: formatList(addedUserNames),
      }),
    removedUserNames.length > 0 &&
      i18n.t('permitHistory.details.removed', {
        names: formatList(removedUserNames),
      }),
    payload.plannedEnd &&
      i18n.t('permitHistory.details.plannedEnd', {
        time: formatTimePhrase(payload.plannedEnd),
      }),
    apiKeyName && i18n.t('permitHistory.details.apiKey', { name: apiKeyName }),
  );
}
