import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { RemoteImage } from '../../components/RemoteImage';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';

export function PhotoScreen({
  navigation,
  route,
}: AppScreenProps<'Photo'>): ReactElement {
  const { url, title } = route.params;
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      isScrollable={false}
    >
      <RemoteImage
        url={url}
        label={title}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </Screen>
  );
}
