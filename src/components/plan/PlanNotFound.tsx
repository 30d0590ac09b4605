import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFallback } from '../CatalogueFallback';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';

interface PlanNotFoundProps {
  /** Replaces the message that the plan was deleted. */
  emptyState?: ReactNode;
}

/** The screen of a route whose plan is not in the catalogue. */
export function PlanNotFound({ emptyState }: PlanNotFoundProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      header={
        <Header title={t('floorPlan.title')} onBack={navigation.goBack} />
      }
    >
      <CatalogueFallback
        empty={
          emptyState ?? (
            <EmptyState
              icon="map-outline"
              tone="neutral"
              title={t('floorPlan.notFound.title')}
              message={t('floorPlan.notFound.message')}
            />
          )
        }
      />
    </Screen>
  );
}
