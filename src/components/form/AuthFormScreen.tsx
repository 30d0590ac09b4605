import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { Header } from '../Header';
import { Notice } from '../Notice';
import { ResultPanel } from '../ResultPanel';
import { Screen } from '../Screen';

interface AuthFormScreenProps {
  title: string;
  introduction: Omit<ComponentProps<typeof ResultPanel>, 'tone'>;
  errorMessage?: string;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** A form of a signed-out user. Its button stays enabled offline, because no sync loop detects the server's return. */
export function AuthFormScreen({
  title,
  introduction,
  errorMessage,
  submitButton,
  children,
}: AuthFormScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <Button {...submitButton} />
        </>
      }
    >
      <View style={styles.introduction}>
        <ResultPanel tone="primary" {...introduction} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.md },
});
