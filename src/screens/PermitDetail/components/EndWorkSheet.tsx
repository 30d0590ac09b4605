import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxRow } from '../../../components/CheckboxRow';
import { MutationSheet } from '../../../components/MutationSheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../hooks/useToast';
import { useEndWorkMutation, type Permit } from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';

const CONFIRMATIONS = [
  'arePeopleClear',
  'areToolsRemoved',
  'areGuardsFitted',
  'areControlsOff',
] as const;

interface EndWorkSheetProps {
  permit: Permit;
  onClose: () => void;
}

export function EndWorkSheet({
  permit,
  onClose,
}: EndWorkSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'permitLifecycle.end' });
  const showToast = useToast();
  const [endWork, { error }] = useEndWorkMutation();
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const isAreaClear = CONFIRMATIONS.every(name => answers[name]);

  async function submitEnd(): Promise<void> {
    const result = await endWork({
      id: permit.id,
      endWorkInput: { isAreaClear },
    });
    if (!result.error) {
      showToast({ message: t('done', { number: permit.number }) });
      onClose();
    }
  }

  return (
    <MutationSheet
      title={t('title', { equipmentCode: permit.equipmentCode })}
      submitButton={{
        icon: 'stop',
        label: t('action'),
        onPress: submitEnd,
        disabledReason: isAreaClear ? undefined : t('confirmFirst'),
      }}
      errorMessage={error && getErrorMessage(error)}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('message')}</Text>
      <View>
        {CONFIRMATIONS.map(name => (
          <CheckboxRow
            key={name}
            label={t(name)}
            isChecked={answers[name] ?? false}
            onChange={isChecked =>
              setAnswers(previous => ({ ...previous, [name]: isChecked }))
            }
          />
        ))}
      </View>
    </MutationSheet>
  );
}
