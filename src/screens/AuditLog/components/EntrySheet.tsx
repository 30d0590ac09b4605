import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDate, formatTime } from '../../../i18n/format';
import type { AuditChange, AuditEntry } from '../../../services/api';
import {
  describeEntry,
  formatAuthor,
  formatSubject,
  formatValues,
} from '../auditText';
import { ChangeRow } from './ChangeRow';

interface EntrySheetProps {
  entry: AuditEntry;
  onClose: () => void;
}

export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const title = describeEntry(entry);

  function renderChange(change: AuditChange): ReactElement {
    const { field, valueType, oldValues, newValues } = change;
    return entry.action === 'updated' ? (
      <ChangeRow key={field} change={change} />
    ) : (
      <DetailRow
        key={field}
        label={t(`audit.fields.${field}`)}
        value={formatValues(
          valueType,
          entry.action === 'created' ? newValues : oldValues,
        )}
      />
    );
  }

  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    >
      <View>
        <Text variant="bodyStrong">{formatSubject(entry)}</Text>
        <Text variant="detail" color="textSecondary">
          {t('audit.attribution', {
            author: formatAuthor(entry),
            date: formatDate(entry.at),
            time: formatTime(entry.at),
          })}
        </Text>
      </View>
      <RowGroup>{entry.changes.map(renderChange)}</RowGroup>
    </Sheet>
  );
}
