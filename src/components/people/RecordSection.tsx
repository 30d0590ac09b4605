import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/format';
import { Badge } from '../Badge';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { TextLink, type LinkAction } from '../TextLink';
import type { QualificationRecord } from './qualificationRecords';
import { getValidityBadge } from './validityBadge';

const icons = { health: 'medkit-outline', training: 'school-outline' } as const;

interface RecordSectionProps {
  kind: keyof typeof icons;
  records: QualificationRecord[];
  addAction?: LinkAction;
  onSelect: (record: QualificationRecord) => void;
}

export function RecordSection({
  kind,
  records,
  addAction,
  onSelect,
}: RecordSectionProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'qualifications' });
  const [isExpanded, setIsExpanded] = useState(false);
  const currentRecords = records.filter(
    record => record.validity.status !== 'superseded',
  );
  const earlierRecords = records.filter(
    record => record.validity.status === 'superseded',
  );

  function renderRecord(record: QualificationRecord): ReactElement {
    const badge = getValidityBadge(record.validity);
    return (
      <ListRow
        key={record.id}
        title={record.title}
        subtitle={record.subtitle}
        label={joinDetails(record.title, record.subtitle, badge.label)}
        leading={<IconCircle icon={icons[kind]} />}
        trailing={<Badge {...badge} />}
        onPress={() => onSelect(record)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t(`${kind}.title`)} action={addAction} />
      <RowGroup>
        {records.length === 0 && (
          <ListRow
            title={t(`${kind}.emptyTitle`)}
            subtitle={t(`${kind}.emptyMessage`)}
            leading={<IconCircle icon={icons[kind]} tone="neutral" />}
            onPress={addAction?.onPress}
          />
        )}
        {currentRecords.map(renderRecord)}
        {isExpanded && earlierRecords.map(renderRecord)}
      </RowGroup>
      {earlierRecords.length > 0 && (
        <TextLink
          label={
            isExpanded
              ? t('hideEarlier')
              : t('showEarlier', { count: earlierRecords.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
