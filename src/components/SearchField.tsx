import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { maxFontScales } from '../theme/MaxFontScaleContext';
import { radius, sizes, spacing, typography } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isOnHeader?: boolean;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
  isOnHeader = false,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const textColor = isOnHeader ? colors.onHeader : colors.text;
  const secondaryColor = isOnHeader ? 'onHeaderSecondary' : 'textSecondary';

  return (
    <View style={[styles.field, isOnHeader && styles.headerField]}>
      <Icon name="search" size={18} color={secondaryColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors[secondaryColor]}
        cursorColor={textColor}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.header}
        enterKeyHint="search"
        style={[styles.input, { color: textColor }]}
      />
      {value !== '' && (
        <PressableScale
          label={t('components.clearText')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color={secondaryColor} />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.neutralContainer,
  },
  headerField: { backgroundColor: colors.headerControl },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    fontSize: typography.body.fontSize,
  },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
}));
