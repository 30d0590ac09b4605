import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** For a user who cannot read every permit, and so cannot see every lock. */
export function HiddenLocksNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title={t('catalogue.hiddenLocks.title')}
      message={t('catalogue.hiddenLocks.message')}
    />
  );
}
