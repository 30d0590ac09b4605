import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../device/DependenciesContext';
import { Button } from '../Button';

export function NfcSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { tagIO } = useDependencies();

  return (
    <Button
      icon="settings-outline"
      label={t('nfc.openSettings')}
      onPress={() => tagIO.openSettings()}
    />
  );
}
