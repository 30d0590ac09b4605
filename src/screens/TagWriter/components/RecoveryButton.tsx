import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { NfcSettingsButton } from '../../../components/nfc/NfcSettingsButton';
import type { TagWriter } from '../hooks/useTagWriter';
import { getWriterBlocker } from '../writerStatus';

/** The next step after a failure. Renders nothing while the writer needs no input. */
export function RecoveryButton({
  writer,
}: {
  writer: TagWriter;
}): ReactElement | null {
  const { t } = useTranslation();
  const { state } = writer;
  const anotherTagButton = (
    <Button
      label={t('nfc.writer.useAnotherTag')}
      icon="radio-outline"
      onPress={writer.restart}
    />
  );

  if (getWriterBlocker(writer) === 'nfc_disabled') {
    return <NfcSettingsButton />;
  }
  if (state.status === 'bindingFailed') {
    return state.error.code === 'tag_already_bound' ? (
      anotherTagButton
    ) : (
      <Button
        label={t('nfc.writer.retryBinding')}
        icon="refresh"
        onPress={writer.retry}
      />
    );
  }
  if (state.status !== 'sessionFailed') {
    return null;
  }

  switch (state.error.code) {
    case 'cancelled':
      return (
        <Button
          label={t('nfc.writer.write')}
          icon="radio-outline"
          onPress={writer.retry}
        />
      );
    case 'bound_to_other_point':
    case 'tag_read_only':
    case 'capacity_too_small':
    case 'unsupported_tag':
    case 'not_ndef':
      return anotherTagButton;
    default:
      return (
        <Button
          label={t('nfc.tryAgain')}
          icon="refresh"
          onPress={writer.retry}
        />
      );
  }
}
