import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView } from '../../components/KeyboardAwareScrollView';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../redux/hooks';
import { selectServerUrl } from '../../redux/session/selectors';
import { spacing } from '../../theme/tokens';
import { BrandPanel } from './components/BrandPanel';
import { CredentialsForm } from './components/CredentialsForm';
import { ServerRow } from './components/ServerRow';
import { ServerSheet } from './components/ServerSheet';
import { useStyles } from './styles';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const serverUrl = useAppSelector(selectServerUrl);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(!serverUrl);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.backdrop, { paddingTop: insets.top }]}>
        <KeyboardAwareScrollView
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <BrandPanel />
          <View
            style={[styles.card, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <Text role="heading" variant="title">
              {t('signIn.title')}
            </Text>
            <CredentialsForm
              onServerMissing={() => setIsServerSheetOpen(true)}
            />
            <ServerRow
              serverUrl={serverUrl}
              onChange={() => setIsServerSheetOpen(true)}
            />
          </View>
        </KeyboardAwareScrollView>
      </View>
      {isServerSheetOpen && (
        <ServerSheet
          serverUrl={serverUrl}
          onClose={() => setIsServerSheetOpen(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
