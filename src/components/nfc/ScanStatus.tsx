import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScanFlow } from '../../hooks/useScanFlow';
import { spacing } from '../../theme/tokens';
import { Notice } from '../Notice';
import { ResultPanel } from '../ResultPanel';
import { Text } from '../Text';
import { ScanPulse } from './ScanPulse';
import { TagFailurePanel } from './TagFailurePanel';
import { getErrorStatus, isNfcUnavailable } from './tagStatus';

/** The last tag's failure, the reason that NFC is unavailable, or the prompt to scan. */
export function ScanStatus({ flow }: { flow: ScanFlow }): ReactElement {
  const { t } = useTranslation();
  const { failure, scanner } = flow;
  const { availability, isScanning, errorCode } = scanner;

  if (isNfcUnavailable(availability)) {
    return (
      <View style={styles.status}>
        <ResultPanel {...getErrorStatus(`nfc_${availability}`)} />
        <Notice tone="primary" message={t('scan.manualHint')} />
      </View>
    );
  }

  if (failure && failure.outcome !== 'not_in_permit') {
    return (
      <View style={styles.status}>
        <TagFailurePanel failure={failure} onSync={flow.syncAndRetry} />
      </View>
    );
  }

  if (errorCode && !isScanning) {
    return (
      <View style={styles.status}>
        <ResultPanel {...getErrorStatus(errorCode)} />
      </View>
    );
  }

  const prompt =
    isScanning || availability === 'checking' ? 'listening' : 'idle';
  return (
    <View style={styles.status}>
      <ScanPulse isActive={isScanning} />
      <View style={styles.promptText}>
        <Text role="heading" variant="title" isCentered>
          {t(`scan.${prompt}.title`)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(`scan.${prompt}.message`)}
        </Text>
      </View>
      {errorCode && (
        <Notice
          tone="warning"
          title={t(`nfc.errors.${errorCode}.title`)}
          message={t(`nfc.errors.${errorCode}.message`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  promptText: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
