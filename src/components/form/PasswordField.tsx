import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: Omit<
    TextFieldProps<Values, Output>,
    'secureTextEntry' | 'trailing'
  >,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="key-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <PressableScale
          label={t(
            isVisible ? 'components.hidePassword' : 'components.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} />
        </PressableScale>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.md,
  },
});
