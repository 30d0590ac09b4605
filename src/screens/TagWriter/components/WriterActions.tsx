import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { TagErrorCode } from '../../../device/TagError';
import type { TagWriter } from '../hooks/useTagWriter';
import { RecoveryButton } from './RecoveryButton';

const CONFIRMABLE_ERROR_CODES: TagErrorCode[] = [
  'foreign_content',
  'other_point_content',
];

export interface Batch {
  /** One-based. */
  position: number;
  total: number;
  onNext: () => void;
  onFinish: () => void;
}

interface WriterActionsProps {
  writer: TagWriter;
  pointId: string;
  batch?: Batch;
}

export function WriterActions({
  writer,
  pointId,
  batch,
}: WriterActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state } = writer;

  if (state.status === 'installed') {
    return (
      <ButtonRow>
        <Button
          label={t('nfc.section.protect')}
          variant="secondary"
          onPress={() => navigation.navigate('TagProtection', { pointId })}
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
  }

  if (
    state.status === 'sessionFailed' &&
    CONFIRMABLE_ERROR_CODES.includes(state.error.code)
  ) {
    return (
      <>
        <Button
          label={t('nfc.writer.overwrite')}
          variant="danger"
          onPress={writer.confirmOverwrite}
        />
        <Button
          label={t('nfc.writer.useAnotherTag')}
          variant="secondary"
          onPress={writer.restart}
        />
      </>
    );
  }

  const exitButtonProps = {
    variant: 'secondary',
    isDisabled: state.status === 'binding',
  } as const;
  return (
    <>
      <RecoveryButton writer={writer} />
      {batch ? (
        <ButtonRow>
          <Button
            {...exitButtonProps}
            label={t('nfc.writer.finish')}
            onPress={batch.onFinish}
          />
          <Button
            {...exitButtonProps}
            label={t('nfc.writer.skip')}
            onPress={batch.onNext}
          />
        </ButtonRow>
      ) : (
        <Button
          {...exitButtonProps}
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
      )}
    </>
  );
}
