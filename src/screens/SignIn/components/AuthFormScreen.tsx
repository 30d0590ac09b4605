import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';

interface AuthFormScreenProps {
  title: string;
  errorMessage?: string;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** A form of a signed-out user. Its button stays enabled offline, because no sync loop detects the server's return. */
export function AuthFormScreen({
  title,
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
      {children}
    </Screen>
  );
}
