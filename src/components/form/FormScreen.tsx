import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOfflineReason } from '../../hooks/useOfflineReason';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { Header } from '../Header';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

interface FormScreenProps {
  title: string;
  eyebrow?: string;
  errors: FieldErrors;
  submitButton: ButtonProps;
  /** Another way to submit. It is disabled whenever `submitButton` is disabled or loading. */
  secondaryButton?: Pick<ButtonProps, 'label' | 'onPress'>;
  children: ReactNode;
}

/** The screen of an online-only form. Its footer reports errors, because the invalid field may be out of view. */
export function FormScreen({
  title,
  eyebrow,
  errors,
  submitButton,
  secondaryButton,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useOfflineReason() ?? submitButton.disabledReason;
  const { conflict, server } = errors.root ?? {};

  return (
    <Screen
      header={
        <Header title={title} eyebrow={eyebrow} onBack={navigation.goBack} />
      }
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Notice
              tone="danger"
              title={conflict && t('catalogueForms.conflict.title')}
              message={(conflict ?? server)?.message ?? t('forms.checkFields')}
            />
          )}
          <View style={styles.buttons}>
            {secondaryButton && (
              <View style={styles.secondaryColumn}>
                <Button
                  {...secondaryButton}
                  variant="secondary"
                  isDisabled={Boolean(disabledReason) || submitButton.isLoading}
                />
              </View>
            )}
            <View style={styles.submitColumn}>
              <Button {...submitButton} disabledReason={disabledReason} />
            </View>
          </View>
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  secondaryColumn: { minWidth: '30%' },
  submitColumn: { flex: 1 },
});
