import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../Button';
import { FormScreen } from './FormScreen';

interface RecordFormScreenProps {
  title: string;
  eyebrow?: string;
  formState: Pick<
    FormState<FieldValues>,
    'errors' | 'isSubmitted' | 'isSubmitting'
  >;
  onSave: () => Promise<void>;
  /** Saves and continues to another form. It makes Save the secondary button. */
  continueButton?: Pick<ButtonProps, 'label' | 'onPress'>;
  disabledReason?: string;
  children: ReactNode;
}

/** The screen around the fields of a form from useRecordForm. */
export function RecordFormScreen({
  formState: { errors, isSubmitted, isSubmitting },
  onSave,
  continueButton,
  disabledReason,
  ...screenProps
}: RecordFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const saveButton = { label: t('common.save'), onPress: onSave };

  return (
    <FormScreen
      {...screenProps}
      errors={isSubmitted ? errors : {}}
      submitButton={{
        ...(continueButton ?? saveButton),
        isLoading: isSubmitting,
        disabledReason,
      }}
      secondaryButton={continueButton && saveButton}
    />
  );
}
