import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { useStyles } from '../styles';

interface AttentionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** What happened. */
  message?: string;
  /** What the user must do about it. */
  instruction: string;
  disabledReason?: string;
  onAcknowledge: () => Promise<void>;
}

export function AttentionCard({
  icon,
  title,
  subtitle,
  message,
  instruction,
  disabledReason,
  onAcknowledge,
}: AttentionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card tone="danger">
      <View style={styles.alertHeading}>
        <IconCircle icon={icon} tone="danger" />
        <View style={styles.alertTitles}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <Text variant="detail">{message}</Text>
      <Text variant="label">{instruction}</Text>
      <Button
        variant="secondary"
        label={t('home.acknowledge')}
        disabledReason={disabledReason}
        onPress={onAcknowledge}
      />
    </Card>
  );
}
