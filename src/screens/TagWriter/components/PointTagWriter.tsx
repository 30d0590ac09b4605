import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { TagPointRow } from '../../../components/nfc/TagPointRow';
import { TagStatusPanel } from '../../../components/nfc/TagStatusPanel';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { getErrorMessage } from '../../../services/errorMessages';
import { useTagWriter } from '../hooks/useTagWriter';
import { getWriterStatus } from '../writerStatus';
import { WriteChecklist } from './WriteChecklist';
import { WriterActions, type Batch } from './WriterActions';

interface PointTagWriterProps {
  header: ReactNode;
  point: CataloguePoint;
  /** Omitted when a single point is written. */
  batch?: Batch;
}

export function PointTagWriter({
  header,
  point,
  batch,
}: PointTagWriterProps): ReactElement {
  const { t } = useTranslation();
  const writer = useTagWriter(point);
  const { state } = writer;

  return (
    <Screen
      header={header}
      footer={
        <WriterActions writer={writer} pointId={point.id} batch={batch} />
      }
    >
      <RowGroup>
        <TagPointRow
          point={point}
          trailing={
            batch && (
              <Badge
                tone="neutral"
                label={t('nfc.writer.position', {
                  position: batch.position,
                  total: batch.total,
                })}
              />
            )
          }
        />
      </RowGroup>
      <TagStatusPanel {...getWriterStatus(writer, point)} />
      {state.status === 'bindingFailed' && (
        <Notice tone="danger" message={getErrorMessage(state.error)} />
      )}
      <WriteChecklist writer={writer} />
    </Screen>
  );
}
