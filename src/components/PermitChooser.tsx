import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../i18n/format';
import type { Permit } from '../services/api';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface PermitChooserProps {
  pointCode: string;
  permits: readonly Permit[];
  onSelect: (permitId: string) => void;
  onClose: () => void;
}

export function PermitChooser({
  pointCode,
  permits,
  onSelect,
  onClose,
}: PermitChooserProps): ReactElement {
  const { t } = useTranslation();
  const title = t('scan.chooser.title');

  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
      }
    >
      <Text color="textSecondary">
        {t('scan.chooser.message', {
          code: pointCode,
          count: permits.length,
        })}
      </Text>
      <RowGroup>
        {permits.map(permit => (
          <ListRow
            key={permit.id}
            title={permit.title}
            subtitle={joinDetails(permit.number, permit.equipmentCode)}
            leading={<IconCircle icon="document-text-outline" />}
            onPress={() => onSelect(permit.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
