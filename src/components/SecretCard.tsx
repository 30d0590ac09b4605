import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../device/DependenciesContext';
import { useToast } from '../hooks/useToast';
import { spacing, type TextVariant } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface SecretCardProps {
  secret: string;
  variant: TextVariant;
  copyLabel: string;
  onCopied?: () => void;
}

/** Displays a value that the server returns only once, with a button that copies it. */
export function SecretCard({
  secret,
  variant,
  copyLabel,
  onCopied,
}: SecretCardProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showToast = useToast();

  async function copySecret(): Promise<void> {
    await clipboard.writeText(secret);
    showToast({ message: t('forms.copied') });
    onCopied?.();
  }

  return (
    <Card tone="primary">
      <Text selectable isCentered variant={variant} style={styles.secret}>
        {secret}
      </Text>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={copyLabel}
        onPress={copySecret}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  secret: { letterSpacing: 1, paddingVertical: spacing.sm },
});
