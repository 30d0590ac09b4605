import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Field } from '../../../components/form/Field';
import { FieldBox } from '../../../components/form/FieldBox';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { formatReading } from '../../../i18n/format';
import type { PermitTest } from '../../../services/api';
import { useStyles } from '../styles';

interface ReadingFieldProps {
  test: PermitTest;
  text: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

export function ReadingField({
  test,
  text,
  errorMessage,
  onChangeText,
}: ReadingFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('pointAction.test.measuredValue');
  const hint =
    test.tolerance === 0
      ? t('pointAction.test.exactValue', {
          value: formatReading(test.expectedValue, test.unit),
        })
      : t('pointAction.test.range', {
          minimum: formatReading(test.minValue, test.unit),
          maximum: formatReading(test.maxValue, test.unit),
        });

  // The decimal keypad has no minus key on iOS.
  function toggleSign(): void {
    onChangeText(text.startsWith('-') ? text.slice(1) : `-${text}`);
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <FieldBox
        isFocused={isFocused}
        hasError={Boolean(errorMessage)}
        style={styles.readingBox}
      >
        <PressableScale
          label={t('pointAction.test.changeSign')}
          onPress={toggleSign}
          style={styles.signButton}
        >
          <Text variant="title" color="textSecondary">
            ±
          </Text>
        </PressableScale>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          keyboardType="decimal-pad"
          autoComplete="off"
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.readingInput}
        />
        <Text
          variant="heading"
          color="textSecondary"
          style={styles.readingUnit}
        >
          {test.unit}
        </Text>
      </FieldBox>
    </Field>
  );
}
