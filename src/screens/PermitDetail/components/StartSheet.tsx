import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useDependencies } from '../../../device/DependenciesContext';
import { useOmittedPointCodes } from '../../../hooks/useOmittedPointCodes';
import { useToast } from '../../../hooks/useToast';
import { formatList } from '../../../i18n/format';
import { describeStartBlockers } from '../../../i18n/permitText';
import { useNameList } from '../hooks/useNameList';
import { useStartDisabledReason } from '../hooks/useStartDisabledReason';
import { useStartRequest } from '../hooks/useStartRequest';
import { listUntaggedPoints } from '../pointGroups';
import type { PermitProps } from '../types';
import { StartChecklist } from './StartChecklist';
import { UnknownStartNotice } from './UnknownStartNotice';

interface StartSheetProps extends PermitProps {
  refetch: () => unknown;
  onClose: () => void;
}

export function StartSheet({
  permit,
  points,
  isLive,
  refetch,
  onClose,
}: StartSheetProps): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'permitLifecycle.start',
  });
  const { haptics } = useDependencies();
  const showToast = useToast();
  const { sendStart, isSending, isOutcomeUnknown, refusalMessage } =
    useStartRequest(permit);
  const disabledReason = useStartDisabledReason(permit, isLive);
  const crewNames = useNameList(permit.assignedUserIds) || t('unnamedCrew');
  const [isCrewContacted, setIsCrewContacted] = useState(false);
  const [areUntaggedAccepted, setAreUntaggedAccepted] = useState(false);
  const [acceptedOmittedCodes, setAcceptedOmittedCodes] = useState('');

  const untaggedCodes = listUntaggedPoints(points).map(point => point.code);
  const omittedCodes = formatList(
    useOmittedPointCodes(permit.equipmentId, points),
  );
  // Compared by value, because a sync can add a point after the issuer has accepted the others.
  const areOmittedAccepted =
    omittedCodes === '' || omittedCodes === acceptedOmittedCodes;
  const isConfirmed =
    isCrewContacted &&
    areOmittedAccepted &&
    (areUntaggedAccepted || untaggedCodes.length === 0);
  const title = t('title', { equipmentCode: permit.equipmentCode });
  const sheetProps = { isOpen: true, onClose, label: title, title };

  async function startWork(): Promise<void> {
    const hasStarted = await sendStart();
    haptics.play(hasStarted ? 'success' : 'error');
    if (hasStarted) {
      showToast({ message: t('done', { number: permit.number }) });
      onClose();
    } else {
      refetch();
    }
  }

  if (permit.state !== 'ready') {
    return (
      <Sheet
        {...sheetProps}
        footer={
          <Button variant="secondary" label={t('back')} onPress={onClose} />
        }
      >
        <Notice
          tone="danger"
          icon="hand-left"
          title={t('noLongerReady')}
          message={describeStartBlockers(permit)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {isOutcomeUnknown && <UnknownStartNotice />}
          {refusalMessage ? (
            <Notice
              tone="danger"
              title={t('refused')}
              message={refusalMessage}
            />
          ) : null}
          <Button
            icon="play"
            label={t('action')}
            onPress={startWork}
            isLoading={isSending}
            disabledReason={
              disabledReason ?? (isConfirmed ? undefined : t('confirmFirst'))
            }
          />
        </>
      }
    >
      <StartChecklist permit={permit} points={points} />
      {omittedCodes !== '' && (
        <CheckboxRow
          label={t('acceptOmitted', { codes: omittedCodes })}
          description={t('omittedReason')}
          isChecked={areOmittedAccepted}
          onChange={isChecked =>
            setAcceptedOmittedCodes(isChecked ? omittedCodes : '')
          }
        />
      )}
      {untaggedCodes.length > 0 && (
        <CheckboxRow
          label={t('acceptUntagged', { count: untaggedCodes.length })}
          description={t('untaggedCodes', { codes: formatList(untaggedCodes) })}
          isChecked={areUntaggedAccepted}
          onChange={setAreUntaggedAccepted}
        />
      )}
      <CheckboxRow
        label={t('crewContacted', { names: crewNames })}
        description={t('crewContactedReason')}
        isChecked={isCrewContacted}
        onChange={setIsCrewContacted}
      />
    </Sheet>
  );
}
