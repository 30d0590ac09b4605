import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatList } from '../i18n/format';
import { Notice } from './Notice';

export function ReenergiseWarning({
  permitNumbers,
}: {
  permitNumbers: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (permitNumbers.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="layers"
      title={t('pointAction.otherPermits.removeTitle')}
      message={t('pointAction.otherPermits.removeMessage', {
        permitNumbers: formatList(permitNumbers),
      })}
    />
  );
}
