import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import { parseReading } from '../../../domain/parseReading';
import { formatTestLimits } from '../../../i18n/formatPoint';
import { styles } from '../styles';
import type { TestPointForm } from '../useTestPointForm';

const MIN_COLUMN_WIDTH = 120;

// The decimal pad of iOS has no minus sign.
const signedKeyboardType =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function LimitFields({
  form: { control },
}: Pick<TestPointForm, 'form'>): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const text = t('catalogueForms.testPoint', { returnObjects: true });
  const [expectedText, toleranceText, unit] = useWatch({
    control,
    name: ['expectedValue', 'tolerance', 'unit'],
  });
  const expectedValue = parseReading(expectedText).value;
  const tolerance = parseReading(toleranceText).value;
  const limits =
    expectedValue !== undefined && tolerance !== undefined && tolerance >= 0
      ? formatTestLimits({
          kind: 'measurement',
          expectedValue,
          tolerance,
          unit,
        })
      : undefined;

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.column, { flexBasis }]}>
          <TextField
            control={control}
            name="expectedValue"
            label={text.fields.expectedValue}
            keyboardType={signedKeyboardType}
          />
        </View>
        <View style={[styles.column, { flexBasis }]}>
          <TextField
            control={control}
            name="unit"
            label={text.fields.unit}
            placeholder={text.unitPlaceholder}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      </View>
      <TextField
        control={control}
        name="tolerance"
        label={text.fields.tolerance}
        hint={
          limits
            ? t('catalogueForms.testPoint.limits', { limits })
            : text.toleranceHint
        }
        keyboardType="decimal-pad"
      />
    </>
  );
}
