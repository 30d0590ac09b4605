import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { formatServerUrl } from '../../../domain/serverUrl';
import { useStyles } from '../styles';

interface ServerRowProps {
  serverUrl?: string;
  onChange: () => void;
}

export function ServerRow({
  serverUrl,
  onChange,
}: ServerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.serverRow}>
      <Text variant="detail" color="textSecondary" style={styles.serverAddress}>
        {serverUrl
          ? t('signIn.server.current', { address: formatServerUrl(serverUrl) })
          : t('signIn.server.missing')}
      </Text>
      <TextLink
        label={t(serverUrl ? 'signIn.server.change' : 'signIn.server.set')}
        onPress={onChange}
      />
    </View>
  );
}
