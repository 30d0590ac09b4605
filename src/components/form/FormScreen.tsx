import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useOfflineReason';
import { Button, type ButtonProps } from '../Button';
import { Header } from '../Header';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

interface FormScreenProps {
  title: string;
  errors: FieldErrors;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** The screen of an online-only form. Its footer reports errors, because the invalid field may be out of view. */
export function FormScreen({
  title,
  errors,
  submitButton,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();

  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Notice
              tone="danger"
              message={errors.root?.server?.message ?? t('forms.checkFields')}
            />
          )}
          <Button
            {...submitButton}
            disabledReason={offlineReason ?? submitButton.disabledReason}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
