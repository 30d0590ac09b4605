import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { UploadState } from '../../hooks/useImageUpload';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

export const previewStyle = {
  width: '100%',
  aspectRatio: 16 / 9,
  borderRadius: radius.field,
} as const;

interface PendingUploadProps {
  state: Extract<UploadState, { status: 'uploading' | 'failed' }>;
  onRetry: () => void;
  onDiscard: () => void;
}

/** A picked image that the server does not have yet. */
export function PendingUpload({
  state,
  onRetry,
  onDiscard,
}: PendingUploadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Image
        aria-hidden
        source={{ uri: state.image.uri }}
        resizeMode="contain"
        // Android decodes the file at the view's size instead of its own.
        resizeMethod="resize"
        style={[previewStyle, styles.preview]}
      />
      {state.status === 'uploading' ? (
        <UploadProgress fraction={state.progress} onCancel={onDiscard} />
      ) : (
        <>
          <Notice
            tone="danger"
            title={t('media.uploadFailed')}
            message={state.message}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('media.discard')}
              onPress={onDiscard}
            />
            <Button label={t('media.retryUpload')} onPress={onRetry} />
          </ButtonRow>
        </>
      )}
    </>
  );
}

interface UploadProgressProps {
  fraction: number;
  onCancel: () => void;
}

function UploadProgress({
  fraction,
  onCancel,
}: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  const label =
    percent < 100 ? t('media.uploading', { percent }) : t('media.processing');
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <View style={styles.statusRow}>
        <Text variant="detail" color="textSecondary" style={styles.status}>
          {label}
        </Text>
        <TextLink label={t('media.cancelUpload')} onPress={onCancel} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: { opacity: 0.6, backgroundColor: colors.neutralContainer },
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  status: { flexGrow: 1 },
}));
