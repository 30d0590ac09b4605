import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

export function UnknownStartNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t('permitLifecycle.start.unknownTitle')}
      message={t('permitLifecycle.start.unknownMessage')}
    />
  );
}
