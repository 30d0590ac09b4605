import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CatalogueFallback } from './CatalogueFallback';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import type { IconName } from './Icon';
import { Screen } from './Screen';

interface MissingRecordScreenProps {
  headerTitle: string;
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the detail screen of a catalogue record that is not in the cache. */
export function MissingRecordScreen({
  headerTitle,
  ...emptyStateProps
}: MissingRecordScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={headerTitle} onBack={navigation.goBack} />}>
      <CatalogueFallback
        empty={<EmptyState tone="neutral" {...emptyStateProps} />}
      />
    </Screen>
  );
}
