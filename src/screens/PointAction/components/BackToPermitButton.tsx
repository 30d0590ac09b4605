import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useSheetNavigation } from '../hooks/useSheetNavigation';

export function BackToPermitButton(): ReactElement {
  const { t } = useTranslation();
  const { openPermit } = useSheetNavigation();

  return (
    <Button
      variant="secondary"
      label={t('pointAction.refusal.backToPermit')}
      onPress={openPermit}
    />
  );
}
