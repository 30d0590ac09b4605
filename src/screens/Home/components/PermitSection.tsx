import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermitCard } from '../../../components/PermitCard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { PermitView } from '../../../domain/permitView';

const MAX_CARD_COUNT = 5;

interface PermitSectionProps {
  permits: PermitView[];
  isOverview: boolean;
}

/** Lower comes first, so that `MAX_CARD_COUNT` hides the least urgent permits. */
function getPriority(permit: PermitView): number {
  if (permit.stopWorkReason || permit.markerCounts.failed > 0) {
    return 0;
  }
  return permit.isOpen ? 1 : 2;
}

export function PermitSection({
  permits,
  isOverview,
}: PermitSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visiblePermits = [...permits]
    .sort((a, b) => getPriority(a) - getPriority(b))
    .slice(0, MAX_CARD_COUNT);

  return (
    <>
      <SectionHeader
        title={t(isOverview ? 'home.permits.plant' : 'home.permits.own')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Permits' }),
        }}
      />
      {visiblePermits.map(permit => (
        <PermitCard key={permit.id} permit={permit} />
      ))}
    </>
  );
}
