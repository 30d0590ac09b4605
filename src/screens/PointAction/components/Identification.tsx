import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistRow } from '../../../components/ChecklistRow';
import { Notice } from '../../../components/Notice';
import type { PointView } from '../../../domain/permitView';
import { useSheetNavigation } from '../hooks/useSheetNavigation';
import { useStepTagUid } from '../hooks/useStepTagUid';

interface IdentificationProps {
  step: PointView;
  scannedLabel?: string;
}

/** Says how the point was identified: by its tag, by its label, or not yet. */
export function Identification({
  step,
  scannedLabel,
}: IdentificationProps): ReactElement {
  const { t } = useTranslation();
  const { openScan } = useSheetNavigation();
  const tagUid = useStepTagUid(step);

  if (tagUid) {
    return (
      <ChecklistRow
        status="done"
        label={scannedLabel ?? t('pointAction.identification.scanned')}
      />
    );
  }
  if (!step.isScanRequired) {
    return (
      <ChecklistRow
        status="warning"
        label={t('pointAction.identification.untagged', { code: step.code })}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="radio-outline"
      title={t('pointAction.identification.notScannedTitle')}
      message={t('pointAction.identification.notScannedMessage')}
      action={{
        label: t('pointAction.identification.scan'),
        onPress: () => openScan(step),
      }}
    />
  );
}
