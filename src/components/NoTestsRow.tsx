import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

export function NoTestsRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('catalogue.equipment.noTests.title')}
      subtitle={t('catalogue.equipment.noTests.message')}
      leading={<IconCircle icon="speedometer-outline" tone="neutral" />}
    />
  );
}
