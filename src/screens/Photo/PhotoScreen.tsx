import type { ReactElement } from 'react';

import { Header } from '../../components/Header';
import { ImagePlaceholder } from '../../components/ImagePlaceholder';
import { Screen } from '../../components/Screen';
import { useCachedImage } from '../../hooks/useCachedImage';
import type { AppScreenProps } from '../../navigation/types';
import { PhotoCanvas } from './components/PhotoCanvas';

export function PhotoScreen({
  navigation,
  route,
}: AppScreenProps<'Photo'>): ReactElement {
  const { url, title } = route.params;
  const image = useCachedImage(url, 'display');
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      isScrollable={false}
    >
      {image.uri ? (
        <PhotoCanvas uri={image.uri} label={title} />
      ) : (
        <ImagePlaceholder image={image} />
      )}
    </Screen>
  );
}
