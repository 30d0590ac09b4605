import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useDependencies } from '../../device/DependenciesContext';
import type { ImageSource, PickFailure } from '../../device/ImagePicker';
import type { MediaKind } from '../../services/api';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Circle } from '../Circle';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';

const appearances = {
  camera: { icon: 'camera', labelKey: 'media.takePhoto' },
  gallery: { icon: 'images', labelKey: 'media.chooseFromGallery' },
} as const;

interface ImageSourcePickerProps {
  kind: MediaKind;
  failure?: PickFailure;
  /** Resolves when the system's picker closes. */
  onSelect: (source: ImageSource) => Promise<void>;
}

export function ImageSourcePicker({
  kind,
  failure,
  onSelect,
}: ImageSourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { imagePicker } = useDependencies();
  const [openSource, setOpenSource] = useState<ImageSource>();
  // A phone's own camera cannot take a 360° image.
  const sources: ImageSource[] =
    kind === 'panorama' ? ['gallery'] : ['camera', 'gallery'];
  const settingsAction = {
    label: t('media.openSettings'),
    onPress: () => imagePicker.openSettings(),
  };

  async function selectSource(source: ImageSource): Promise<void> {
    setOpenSource(source);
    await onSelect(source);
    setOpenSource(undefined);
  }

  return (
    <>
      <View style={styles.row}>
        {sources.map(source => {
          const { icon, labelKey } = appearances[source];
          return (
            <PressableScale
              key={source}
              label={t(labelKey)}
              disabled={openSource !== undefined}
              onPress={() => selectSource(source)}
              style={styles.tile}
            >
              <Circle size={44} fill={colors.primaryContainer}>
                {openSource === source ? (
                  <ActivityIndicator aria-hidden color={colors.primary} />
                ) : (
                  <Icon name={icon} size={22} color="primary" />
                )}
              </Circle>
              <Text variant="label" color="primary" isCentered>
                {t(labelKey)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
      {failure && (
        <Notice
          tone="warning"
          title={t(`media.pickFailures.${failure}.title`)}
          message={t(`media.pickFailures.${failure}.message`)}
          action={failure === 'camera_denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
