import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import type { AuditChange } from '../../../services/api';
import { formatValues } from '../auditText';
import { useStyles } from '../styles';

/** A field's old and new value, side by side if both fit. */
export function ChangeRow({ change }: { change: AuditChange }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldLabel = t(`audit.fields.${change.field}`);

  function renderValues(
    side: 'before' | 'after',
    values: string[],
  ): ReactElement {
    const imageUrl = change.valueType === 'image' ? values[0] : undefined;
    return (
      <View accessible style={[styles.value, styles[side]]}>
        <Text
          variant="captionStrong"
          color={side === 'before' ? 'neutral' : 'primary'}
        >
          {t(`audit.${side}`)}
        </Text>
        {imageUrl ? (
          <RemoteImage
            url={imageUrl}
            label={fieldLabel}
            rendition="thumbnail"
            style={styles.image}
          />
        ) : (
          <Text>{formatValues(change.valueType, values)}</Text>
        )}
      </View>
    );
  }

  return (
    <View style={styles.change}>
      <Text variant="label">{fieldLabel}</Text>
      <View style={styles.values}>
        {renderValues('before', change.oldValues)}
        {renderValues('after', change.newValues)}
      </View>
    </View>
  );
}
