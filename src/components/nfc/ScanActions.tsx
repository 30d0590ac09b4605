import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFlow } from '../../hooks/useScanFlow';
import { Button } from '../Button';
import { NfcSettingsButton } from './NfcSettingsButton';

interface ScanActionsProps {
  flow: ScanFlow;
  onChooseManually: () => void;
}

export function ScanActions({
  flow,
  onChooseManually,
}: ScanActionsProps): ReactElement {
  const { t } = useTranslation();
  const { availability, isScanning } = flow.scanner;

  return (
    <>
      {availability === 'enabled' && (flow.failure || !isScanning) && (
        <Button
          icon="radio-outline"
          label={t(flow.failure ? 'scan.scanAgain' : 'scan.scanTag')}
          onPress={flow.restartScan}
        />
      )}
      {availability === 'disabled' && <NfcSettingsButton />}
      <Button
        variant={availability === 'unsupported' ? 'primary' : 'secondary'}
        label={t('scan.chooseManually')}
        onPress={onChooseManually}
      />
    </>
  );
}
