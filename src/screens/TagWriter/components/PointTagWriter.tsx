import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import type { EnergyPoint, TestPoint } from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import { useTagWriter } from '../hooks/useTagWriter';
import { getWriterStatus } from '../tagStatus';
import { RecoveryActions } from './RecoveryActions';
import { TagPointRow } from './TagPointRow';
import { TagStatusPanel } from './TagStatusPanel';
import { WriteChecklist } from './WriteChecklist';

interface Batch {
  /** One-based. */
  position: number;
  total: number;
  onNext: () => void;
  onFinish: () => void;
}

interface PointTagWriterProps {
  header: ReactNode;
  point: EnergyPoint | TestPoint;
  /** Omitted when a single point is written. */
  batch?: Batch;
}

export function PointTagWriter({
  header,
  point,
  batch,
}: PointTagWriterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writer = useTagWriter(point);
  const { state } = writer;

  const installedFooter = (
    <ButtonRow>
      <Button
        label={t('nfc.section.protect')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('TagProtection', { pointId: point.id })
        }
      />
      {batch ? (
        <Button
          label={t(
            batch.position < batch.total
              ? 'nfc.writer.next'
              : 'nfc.writer.finish',
          )}
          onPress={batch.onNext}
        />
      ) : (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );

  const pendingFooter = (
    <>
      <RecoveryActions writer={writer} />
      {batch ? (
        <ButtonRow>
          <Button
            label={t('nfc.writer.finish')}
            variant="secondary"
            isDisabled={state.status === 'binding'}
            onPress={batch.onFinish}
          />
          <Button
            label={t('nfc.writer.skip')}
            variant="secondary"
            isDisabled={state.status === 'binding'}
            onPress={batch.onNext}
          />
        </ButtonRow>
      ) : (
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={state.status === 'binding'}
          onPress={navigation.goBack}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={state.status === 'installed' ? installedFooter : pendingFooter}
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
      <TagStatusPanel {...getWriterStatus(writer, point.code)} />
      {state.status === 'bindingFailed' && (
        <Notice tone="danger" message={getErrorMessage(state.error)} />
      )}
      {state.status === 'writing' && point.tagUid !== undefined && (
        <Notice tone="warning" message={t('nfc.writer.replaceNotice')} />
      )}
      <WriteChecklist writer={writer} />
    </Screen>
  );
}
